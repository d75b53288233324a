import fs from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  listFiles,
  listViolations,
  readAppSource,
  readJson,
  readText,
  readXml,
} from './projectFiles';

export const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/bitbell';

/** The permissions that PRIVACY.md lists. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

/** `mergeRule` is the manifest merger's `tools:node` attribute. */
export function readPermissions(manifestPath: string): {name: string; mergeRule: string | null}[] {
  return [...readXml(manifestPath).getElementsByTagName('uses-permission')].map(element => ({
    name: (element.getAttribute('android:name') ?? '').replace('android.permission.', ''),
    mergeRule: element.getAttribute('tools:node'),
  }));
}

/** Returns `type/name` for each file resource, and for each entry of a `values` file. */
function listDefinedResources(resourceDirectory: string): string[] {
  return listFiles(resourceDirectory, /\.(xml|png)$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') return [`${type}/${path.parse(filePath).name}`];
    const entries = readXml(filePath).documentElement?.children ?? [];
    return [...entries].map(entry => `${entry.tagName}/${entry.getAttribute('name')}`);
  });
}

function checkResources(projectRoot: string): string[] {
  const mainDirectory = path.join(projectRoot, 'android/app/src/main');
  const xml = listFiles(mainDirectory, /\.xml$/).map(filePath => readXml(filePath).toString());
  const kotlin = listFiles(mainDirectory, /\.kt$/).map(filePath => readText(filePath));
  const references = [
    // AppCompat defines the resources that start with abc_.
    ...findCaptures(xml.join('\n'), /[">]@(\w+\/(?!abc_)\w+)/g),
    ...findCaptures(kotlin.join('\n'), /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ...findCaptures(readAppSource(projectRoot), /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];
  const definitions = listDefinedResources(path.join(mainDirectory, 'res'));
  return [...new Set(references)]
    .filter(reference => !definitions.includes(reference))
    .map(reference => `Android resource ${reference} is referenced but not defined`);
}

function checkManifest(projectRoot: string): string[] {
  const manifestPath = path.join(projectRoot, APP_MANIFEST_PATH);
  const permissions = readPermissions(manifestPath).filter(({mergeRule}) => mergeRule !== 'remove');
  const names = permissions.map(({name}) => name).sort();
  const exactAlarms = permissions.find(({name}) => name === 'SCHEDULE_EXACT_ALARM');
  const application = readXml(manifestPath).getElementsByTagName('application').item(0);
  const missingClasses = findCaptures(readText(manifestPath), /android:name="\.(\w+)"/g).filter(
    name => !fs.existsSync(path.join(projectRoot, KOTLIN_DIRECTORY, `${name}.kt`)),
  );

  return listViolations([
    [
      names.join() === EXPECTED_PERMISSIONS.join(),
      `Manifest permissions are [${names.join()}], expected [${EXPECTED_PERMISSIONS.join()}]`,
    ],
    [
      exactAlarms?.mergeRule === 'replace',
      'SCHEDULE_EXACT_ALARM needs tools:node="replace", or a library\'s maxSdkVersion is merged in',
    ],
    [
      application?.getAttribute('android:allowBackup') === 'false' &&
        application.hasAttribute('android:dataExtractionRules'),
      'The manifest needs allowBackup="false" and dataExtractionRules',
    ],
    [missingClasses.length === 0, `Manifest classes have no source: ${missingClasses.join()}`],
  ]);
}

function checkBuildConfiguration(projectRoot: string): string[] {
  const gradle = readText(projectRoot, 'android/app/build.gradle');
  const activity = readText(projectRoot, KOTLIN_DIRECTORY, 'MainActivity.kt');
  const application = readText(projectRoot, KOTLIN_DIRECTORY, 'MainApplication.kt');
  const {name} = readJson<{name: string}>(projectRoot, 'app.json');
  const releaseSigning = /release \{\s*signingConfig signingConfigs\.(\w+)/.exec(gradle)?.[1];

  return listViolations([
    [gradle.includes('applicationId "app.bitbell"'), 'applicationId is not app.bitbell'],
    [
      releaseSigning === 'release',
      `The release build type uses signingConfigs.${releaseSigning}, expected signingConfigs.release`,
    ],
    [activity.includes(`"${name}"`), `MainActivity does not start the component ${name}`],
    [
      application.includes('applyHttpClientPolicy('),
      'MainApplication does not call applyHttpClientPolicy',
    ],
  ]);
}

export function checkAndroidProject(projectRoot: string): string[] {
  return [checkResources, checkManifest, checkBuildConfiguration].flatMap(check =>
    check(projectRoot),
  );
}
