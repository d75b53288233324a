import fs from 'node:fs';
import path from 'node:path';
import {APP_MANIFEST_PATH, readPermissions} from './checkAndroidProject';
import {listFiles, listViolations, readJson, readText} from './projectFiles';

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: {android: {sourceDir: string} | null; ios: object | null}} | undefined
  >;
}

function listNativePackages(projectRoot: string): string[] {
  const {dependencies} = readJson<{dependencies: object}>(projectRoot, 'package.json');
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(path.join(projectRoot, 'node_modules', name))
        .some(fileName => fileName.endsWith('.podspec')),
  );
}

function checkAndroidLibrary(projectRoot: string, name: string, sourceDirectory: string): string[] {
  const appPermissions = readPermissions(path.join(projectRoot, APP_MANIFEST_PATH));
  const unhandledPermissions = listFiles(sourceDirectory, /^src.main.AndroidManifest\w*\.xml$/)
    .flatMap(readPermissions)
    .map(permission => permission.name)
    .filter(permission => !appPermissions.some(declared => declared.name === permission));
  const buildScripts = listFiles(sourceDirectory, /^build\.gradle(\.kts)?$/);

  return listViolations([
    [
      unhandledPermissions.length === 0,
      `${name} merges ${unhandledPermissions.join()}, which the manifest neither lists nor removes`,
    ],
    [
      !buildScripts.some(scriptPath => readText(scriptPath).includes('jcenter()')),
      `${name} calls jcenter(), which Gradle 9 removed`,
    ],
  ]);
}

export function checkAutolinking(projectRoot: string, config: AutolinkingConfig): string[] {
  return listNativePackages(projectRoot).flatMap(name => {
    const {android, ios} = config.dependencies[name]?.platforms ?? {};
    return android && ios
      ? checkAndroidLibrary(projectRoot, name, android.sourceDir)
      : [`${name} is not autolinked on both platforms`];
  });
}
