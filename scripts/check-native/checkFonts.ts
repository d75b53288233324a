import {create, type Font} from 'fontkit';
import fs from 'node:fs';
import path from 'node:path';
import {findCaptures, listFiles, listViolations, readAppSource} from './projectFiles';
import {readInfoPlist, readXcodeProject} from './xcodeProject';

const FONT_FAMILY_PATTERN = /'([A-Z]\w+-(?:Light|Regular|Medium|SemiBold|Bold|Italic))'/g;

/** Android finds a font by its file name and iOS by its PostScript name, so the two must match. */
export function checkFonts(projectRoot: string): string[] {
  const fontPaths = listFiles(path.join(projectRoot, 'assets/fonts'), /\.ttf$/);
  const {UIAppFonts = []} = readInfoPlist(projectRoot);
  const {resourceNames} = readXcodeProject(projectRoot);

  const fileViolations = fontPaths.flatMap(fontPath => {
    const {base: fileName, name} = path.parse(fontPath);
    const {postscriptName} = create(fs.readFileSync(fontPath)) as Font;
    return listViolations([
      [postscriptName === name, `${fileName} has the PostScript name ${postscriptName}`],
      [UIAppFonts.includes(fileName), `${fileName} is not in UIAppFonts`],
      [resourceNames.includes(fileName), `${fileName} is not a resource of the Xcode target`],
    ]);
  });
  const familyViolations = findCaptures(readAppSource(projectRoot), FONT_FAMILY_PATTERN)
    .filter(family => !fontPaths.some(fontPath => path.parse(fontPath).name === family))
    .map(family => `src names the font ${family}, which assets/fonts lacks`);
  return [...fileViolations, ...familyViolations];
}
