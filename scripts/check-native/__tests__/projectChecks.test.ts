import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {checkAndroidProject} from '../checkAndroidProject';
import {checkAutolinking} from '../checkAutolinking';
import {checkFonts} from '../checkFonts';
import {checkIosProject} from '../checkIosProject';

const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'app.json',
  'assets',
  'ios/Bitbell',
  'ios/Bitbell.xcodeproj',
  'ios/Podfile',
  'package.json',
  'src/app/native/notifications',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MAIN_APPLICATION = 'android/app/src/main/java/app/bitbell/MainApplication.kt';
const APP_DELEGATE = 'ios/Bitbell/AppDelegate.swift';
const INFO_PLIST = 'ios/Bitbell/Info.plist';
const PBXPROJ = 'ios/Bitbell.xcodeproj/project.pbxproj';

let projectRoot;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'bitbell-project-'));
  for (const copiedPath of COPIED_PATHS) {
    const sourcePath = path.join(__dirname, '../../..', copiedPath);
    fs.cpSync(sourcePath, path.join(projectRoot, copiedPath), {recursive: true});
  }
});
afterEach(() => fs.rmSync(projectRoot, {recursive: true}));

function writeFile(filePath, content) {
  fs.mkdirSync(path.join(projectRoot, filePath, '..'), {recursive: true});
  fs.writeFileSync(path.join(projectRoot, filePath), content);
}

function replaceText(filePath, searchText, replacement) {
  const text = fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
  writeFile(filePath, text.replace(searchText, replacement));
}

const deleteFile = filePath => fs.rmSync(path.join(projectRoot, filePath));
const runChecks = () =>
  [checkAndroidProject, checkIosProject, checkFonts].flatMap(check => check(projectRoot));

it('accepts the committed projects', () => {
  expect(runChecks()).toEqual([]);
});

it.each([
  [MANIFEST, 'permission.VIBRATE', 'permission.CAMERA', 'Manifest permissions'],
  [MANIFEST, 'tools:node="replace"', '', 'SCHEDULE_EXACT_ALARM'],
  [MANIFEST, 'allowBackup="false"', 'allowBackup="true"', 'allowBackup'],
  [MANIFEST, '@style/LaunchTheme', '@style/Missing', 'style/Missing'],
  [MANIFEST, '.MainActivity', '.Missing', 'classes have no source'],
  ['android/app/build.gradle', 'signingConfigs.release', 'signingConfigs.debug', 'release build'],
  [MAIN_APPLICATION, 'applyHttpClientPolicy', 'other', 'applyHttpClientPolicy'],
  [APP_DELEGATE, '= AppDependencyProvider', '= RCTAppDependencyProvider', 'does not register'],
  [PBXPROJ, /^.*RequestHandler\.m in Sources \*\/,$/m, '', 'is not compiled'],
  [INFO_PLIST, 'NSCameraUsageDescription', 'Other', 'Usage descriptions'],
  [INFO_PLIST, 'UIApplicationSceneManifest', 'Other', 'UIApplicationSceneManifest'],
  [INFO_PLIST, 'com.transistorsoft.fetch', 'other', 'Background fetch'],
  [INFO_PLIST, 'PressStart2P-Regular.ttf', 'Other.ttf', 'UIAppFonts'],
  [PBXPROJ, /MARKETING_VERSION = .*;/, 'MARKETING_VERSION = 0.0.1;', 'MARKETING_VERSION'],
  ['ios/Podfile', "'15.5'", "'16.1'", 'IPHONEOS_DEPLOYMENT_TARGET'],
])('in %s, reports %s changed to "%s"', (filePath, searchText, replacement, expected) => {
  replaceText(filePath, searchText, replacement);

  expect(runChecks()).toEqual([expect.stringContaining(expected)]);
});

it.each([
  ['android/app/src/main/res/drawable/ic_notification.xml', 'drawable/ic_notification'],
  ['ios/Bitbell/Bitbell.entitlements', 'Xcode file references'],
  ['ios/Bitbell/Images.xcassets/LaunchLogo.imageset/LaunchLogo.svg', 'iOS assets'],
])('reports that %s is missing', (filePath, expected) => {
  deleteFile(filePath);

  expect(runChecks()).toEqual([expect.stringContaining(expected)]);
});

it.each([
  ['android/app/src/main/res/xml/network_security_config.xml', '</base-config>'],
  ['ios/Bitbell/PrivacyInfo.xcprivacy', '</array>'],
])('throws when %s is not well-formed', (filePath, closingTag) => {
  replaceText(filePath, closingTag, '');

  expect(runChecks).toThrow('is not well-formed XML');
});

it('throws when the Xcode project refers to an undefined object', () => {
  replaceText(PBXPROJ, /^.*Images\.xcassets in Resources \*\/ = .*$/m, '');

  expect(runChecks).toThrow('does not define the object');
});

it('reports a font whose PostScript name differs from its file name', () => {
  const otherFont = fs.readFileSync(`${projectRoot}/assets/fonts/JetBrainsMono-Medium.ttf`);
  writeFile('assets/fonts/JetBrainsMono-Regular.ttf', otherFont);

  expect(runChecks()).toEqual([expect.stringContaining('PostScript name JetBrainsMono-Medium')]);
});

it('reports a font family without a file', () => {
  writeFile('src/style.ts', "export const fontFamily = 'JetBrainsMono-Bold';");

  expect(runChecks()).toEqual([expect.stringContaining('JetBrainsMono-Bold')]);
});

describe('autolinking', () => {
  function checkLibrary({gradle = '', permission = 'INTERNET', ios = {}}) {
    writeFile('package.json', JSON.stringify({dependencies: {library: '1.0.0'}}));
    writeFile('node_modules/library/library.podspec', '');
    writeFile('node_modules/library/android/build.gradle', gradle);
    writeFile(
      'node_modules/library/android/src/main/AndroidManifest.xml',
      `<manifest xmlns:android="android">
         <uses-permission android:name="android.permission.${permission}" />
       </manifest>`,
    );
    const android = {sourceDir: path.join(projectRoot, 'node_modules/library/android')};
    return checkAutolinking(projectRoot, {dependencies: {library: {platforms: {android, ios}}}});
  }

  it('accepts a linked library', () => {
    expect(checkLibrary({})).toEqual([]);
  });

  it.each([
    [{ios: null}, 'not autolinked'],
    [{permission: 'CAMERA'}, 'merges CAMERA'],
    [{gradle: 'jcenter()'}, 'jcenter()'],
  ])('reports a library with %j', (library, expected) => {
    expect(checkLibrary(library)).toEqual([expect.stringContaining(expected)]);
  });
});
