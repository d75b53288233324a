import fsd from '@feature-sliced/steiger-plugin';
import {defineConfig} from 'steiger';

export default defineConfig([
  ...fsd.configs.recommended,
  {ignores: ['**/__tests__/**']},
  // A use case is a feature slice even when a single page calls it.
  {rules: {'fsd/insignificant-slice': 'off'}},
]);
