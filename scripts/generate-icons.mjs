// Writes iconPaths.json from iconNames.json, so that the bundle holds only the listed icons.
import {readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const iconDirectory = new URL('../src/shared/ui/icon/', import.meta.url);
const namesByIconSet = JSON.parse(readFileSync(new URL('iconNames.json', iconDirectory), 'utf8'));

const iconPaths = {};
for (const [iconSetName, sourceNames] of Object.entries(namesByIconSet)) {
  const iconSet = require(`@iconify-json/${iconSetName}/icons.json`);
  for (const [name, sourceName] of Object.entries(sourceNames)) {
    const icon = iconSet.icons[sourceName];
    if (!icon) throw new Error(`Icon set "${iconSetName}" has no icon "${sourceName}".`);
    if (name in iconPaths) throw new Error(`Icon name "${name}" is listed twice.`);
    const paths = [...icon.body.matchAll(/ d="([^"]+)"/g)].map(match => match[1]);
    iconPaths[name] = {gridSize: iconSet.width, paths};
  }
}
writeFileSync(new URL('iconPaths.json', iconDirectory), `${JSON.stringify(iconPaths, null, 2)}\n`);
