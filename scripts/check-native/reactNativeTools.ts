import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import type {AutolinkingConfig} from './checkAutolinking';
import type {ReleaseBundle} from './checkBundle';
import {readJson} from './projectFiles';

const OUTPUT_DIRECTORY = 'build/native';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. Throws with the standard error when the command fails. */
function runCommand(projectRoot: string, executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runCli(projectRoot: string, command: string, options: Record<string, string> = {}) {
  return runCommand(projectRoot, process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
}

export function readAutolinkingConfig(projectRoot: string): AutolinkingConfig {
  return JSON.parse(runCli(projectRoot, 'config')) as AutolinkingConfig;
}

export function runCodegen(projectRoot: string): void {
  runCli(projectRoot, 'codegen', {platform: 'all', outputPath: `${OUTPUT_DIRECTORY}/codegen`});
}

/** Bundles index.js and compiles it to bytecode, as the Gradle and Xcode release builds do. */
export function buildReleaseBundle(projectRoot: string, platform: string): ReleaseBundle {
  const outputPath = path.join(projectRoot, OUTPUT_DIRECTORY, platform);
  fs.mkdirSync(outputPath, {recursive: true});
  runCli(projectRoot, 'bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${outputPath}.js`,
    'sourcemap-output': `${outputPath}.js.map`,
    'assets-dest': outputPath,
  });

  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  const hermesc = path.join(projectRoot, 'node_modules/hermes-compiler/hermesc', hermescPath);
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(projectRoot, hermesc, [...flags, '-out', `${outputPath}.hbc`, `${outputPath}.js`]);

  return {
    modulePaths: readJson<{sources: string[]}>(`${outputPath}.js.map`).sources,
    bytecodeBytes: fs.statSync(`${outputPath}.hbc`).size,
  };
}
