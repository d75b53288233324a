import path from 'node:path';
import {listViolations} from './projectFiles';

export const MAX_BYTECODE_BYTES = 6_000_000;

/** Anything else, such as dev/ and test/, must not reach a phone. */
const RELEASE_MODULE_PATTERN =
  /^(node_modules\/|src\/(?!.*__tests__)|(index\.js|app\.json|package\.json|__prelude__)$)/;

export interface ReleaseBundle {
  /** The `sources` of the bundle's source map. */
  modulePaths: string[];
  bytecodeBytes: number;
}

export function checkBundle(projectRoot: string, bundle: ReleaseBundle): string[] {
  const unexpectedPaths = bundle.modulePaths
    .map(modulePath => path.relative(projectRoot, path.resolve(projectRoot, modulePath)))
    .map(modulePath => modulePath.replaceAll(path.sep, '/'))
    .filter(modulePath => !RELEASE_MODULE_PATTERN.test(modulePath));

  return listViolations([
    [unexpectedPaths.length === 0, `The release bundle holds ${unexpectedPaths.join(', ')}`],
    [
      bundle.bytecodeBytes <= MAX_BYTECODE_BYTES,
      `The bytecode has ${bundle.bytecodeBytes} bytes, over the limit of ${MAX_BYTECODE_BYTES}`,
    ],
  ]);
}
