import fs from 'node:fs';
import path from 'node:path';
import {findCaptures, listFiles, listViolations, readJson, readText, readXml} from './projectFiles';
import {readInfoPlist, readXcodeProject} from './xcodeProject';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const REQUEST_HANDLER_CLASS = 'AppRequestHandler';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function checkXcodeProject(projectRoot: string): string[] {
  const {filePaths, resourceNames, targetSettings} = readXcodeProject(projectRoot);
  const missingPaths = filePaths.filter(filePath => !fs.existsSync(filePath));
  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: 'app.bitbell',
    MARKETING_VERSION: readJson<{version: string}>(projectRoot, 'package.json').version,
    IPHONEOS_DEPLOYMENT_TARGET: /:ios, '(.+)'/.exec(readText(projectRoot, 'ios/Podfile'))?.[1],
  };

  return listViolations([
    [missingPaths.length === 0, `Xcode file references do not exist: ${missingPaths.join()}`],
    [resourceNames.includes('PrivacyInfo.xcprivacy'), 'PrivacyInfo.xcprivacy is not a resource'],
    ...Object.entries(expectedSettings).map(([key, expected]): [boolean, string] => [
      targetSettings.every(settings => String(settings[key]) === expected),
      `Xcode setting ${key} is not ${expected} in every configuration`,
    ]),
  ]);
}

function checkInfoPlist(projectRoot: string): string[] {
  const info = readInfoPlist(projectRoot);
  const swift = readText(projectRoot, 'ios/Bitbell/AppDelegate.swift');
  const {name} = readJson<{name: string}>(projectRoot, 'app.json');
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]);
  const sceneManifest = JSON.stringify(info.UIApplicationSceneManifest ?? {});
  const sceneClass = /\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(sceneManifest)?.[1];

  return listViolations([
    [
      usageKeys.sort().join() === USAGE_DESCRIPTION_KEYS.join(),
      `Usage descriptions are [${usageKeys.join()}], expected [${USAGE_DESCRIPTION_KEYS.join()}]`,
    ],
    [
      swift.includes(`class ${sceneClass}:`),
      `UIApplicationSceneManifest names the class ${sceneClass}, which AppDelegate.swift lacks`,
    ],
    [swift.includes(`withModuleName: "${name}"`), `AppDelegate does not start the module ${name}`],
    [
      Boolean(
        info.UIBackgroundModes?.includes('fetch') &&
        info.BGTaskSchedulerPermittedIdentifiers?.includes('com.transistorsoft.fetch'),
      ),
      'Background fetch needs the mode fetch and the task identifier com.transistorsoft.fetch',
    ],
    [!info.NSAppTransportSecurity?.NSAllowsArbitraryLoads, 'NSAllowsArbitraryLoads is true'],
  ]);
}

/** React Native skips a handler that it cannot find, and then follows redirects. */
function checkRequestHandler(projectRoot: string): string[] {
  const swift = readText(projectRoot, 'ios/Bitbell/AppDelegate.swift');
  const {sourceNames} = readXcodeProject(projectRoot);

  return listViolations([
    [
      sourceNames.includes(`${REQUEST_HANDLER_CLASS}.m`),
      `${REQUEST_HANDLER_CLASS}.m is not compiled`,
    ],
    [
      swift.includes(`"${REQUEST_HANDLER_CLASS}"`) && swift.includes('= AppDependencyProvider()'),
      `AppDelegate does not register ${REQUEST_HANDLER_CLASS}`,
    ],
  ]);
}

function checkAssetCatalog(projectRoot: string): string[] {
  const catalog = path.join(projectRoot, 'ios/Bitbell/Images.xcassets');
  const storyboard = readText(projectRoot, 'ios/Bitbell/LaunchScreen.storyboard');
  const imagePaths = listFiles(catalog, /Contents\.json$/).flatMap(contentsPath => {
    const {images = []} = readJson<{images?: {filename: string}[]}>(contentsPath);
    return images.map(({filename}) => path.join(contentsPath, '..', filename));
  });
  const storyboardAssetPaths = [
    ...findCaptures(storyboard, / image="(\w+)"/g).map(name => `${name}.imageset`),
    ...findCaptures(storyboard, /<color [^>]*name="(\w+)"/g).map(name => `${name}.colorset`),
  ].map(name => path.join(catalog, name));
  const missingPaths = [...imagePaths, ...storyboardAssetPaths].filter(
    assetPath => !fs.existsSync(assetPath),
  );
  const icon = fs.readFileSync(path.join(catalog, 'AppIcon.appiconset/AppIcon.png'));

  return listViolations([
    [missingPaths.length === 0, `iOS assets do not exist: ${missingPaths.join()}`],
    [
      icon[PNG_COLOR_TYPE_OFFSET] === PNG_COLOR_TYPE_RGB,
      'AppIcon.png is not an RGB image without alpha, which the App Store requires',
    ],
  ]);
}

export function checkIosProject(projectRoot: string): string[] {
  const xmlPattern = /\.(plist|xcprivacy|entitlements|storyboard|svg)$/;
  listFiles(path.join(projectRoot, 'ios/Bitbell'), xmlPattern).forEach(readXml);
  return [checkXcodeProject, checkInfoPlist, checkRequestHandler, checkAssetCatalog].flatMap(
    check => check(projectRoot),
  );
}
