import {parse} from '@bacons/xcode/json';
import path from 'node:path';
import plist from 'plist';
import {readText, readXml} from './projectFiles';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string | number | undefined>;
}

interface XcodeProject {
  /** The absolute path of each file in the project's groups, without those that CocoaPods writes. */
  filePaths: string[];
  /** The names of the files that are copied into the app bundle. */
  resourceNames: string[];
  /** The names of the files that are compiled. */
  sourceNames: string[];
  /** The settings of each configuration of the app target. */
  targetSettings: NonNullable<XcodeObject['buildSettings']>[];
}

/** Throws when the file does not parse, or refers to an object id that it does not define. */
export function readXcodeProject(projectRoot: string): XcodeProject {
  const text = readText(projectRoot, 'ios/Bitbell.xcodeproj/project.pbxproj');
  const {objects, rootObject} = parse(text) as unknown as {
    objects: Record<string, XcodeObject>;
    rootObject: string;
  };

  function getObject(id = ''): XcodeObject {
    const object = objects[id];
    if (!object) throw new Error(`project.pbxproj does not define the object ${id}`);
    return object;
  }

  function listFilePaths(object: XcodeObject, parentPath: string): string[] {
    if (object.sourceTree !== '<group>' || object.path === 'Pods') return [];
    const objectPath = path.join(parentPath, object.path ?? '');
    return object.children?.flatMap(id => listFilePaths(getObject(id), objectPath)) ?? [objectPath];
  }

  const allObjects = Object.values(objects);

  function listPhaseFileNames(phaseType: string): string[] {
    return allObjects
      .flatMap(({isa, files = []}) => (isa === phaseType ? files : []))
      .map(id => path.basename(getObject(getObject(id).fileRef).path ?? ''));
  }

  const mainGroup = getObject(getObject(rootObject).mainGroup);
  return {
    filePaths: listFilePaths(mainGroup, path.join(projectRoot, 'ios')),
    resourceNames: listPhaseFileNames('PBXResourcesBuildPhase'),
    sourceNames: listPhaseFileNames('PBXSourcesBuildPhase'),
    targetSettings: allObjects.flatMap(({buildSettings}) =>
      buildSettings?.INFOPLIST_FILE ? [buildSettings] : [],
    ),
  };
}

interface InfoPlist {
  [key: string]: unknown;
  UIAppFonts?: string[];
  UIBackgroundModes?: string[];
  BGTaskSchedulerPermittedIdentifiers?: string[];
  NSAppTransportSecurity?: {NSAllowsArbitraryLoads?: boolean};
}

export function readInfoPlist(projectRoot: string): InfoPlist {
  const xml = readXml(path.join(projectRoot, 'ios/Bitbell/Info.plist'));
  return plist.parse(xml.toString()) as InfoPlist;
}
