import fsd from '@feature-sliced/steiger-plugin';
import {defineConfig} from 'steiger';

export default defineConfig([
  ...fsd.configs.recommended,
  {ignores: ['**/__tests__/**']},
  // A use case is a feature slice even when a single page calls it.
  {rules: {'fsd/insignificant-slice': 'off'}},
  // `settings` names one entity, which the rule takes for a plural.
  {files: ['./src/entities', './src/entities/**'], rules: {'fsd/inconsistent-naming': 'off'}},
  // This segment holds the AppServices type and its contexts, and no collection of services.
  {files: ['./src/shared/services/**'], rules: {'fsd/segments-by-purpose': 'off'}},
]);
