import {DOMParser, onWarningStopParsing, type Document} from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';

export function readText(...segments: string[]): string {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

export function readJson<Content>(...segments: string[]): Content {
  return JSON.parse(readText(...segments)) as Content;
}

/** Throws when the file is not well-formed XML. */
export function readXml(filePath: string): Document {
  const parser = new DOMParser({onError: onWarningStopParsing});
  try {
    return parser.parseFromString(readText(filePath), 'text/xml');
  } catch (cause) {
    throw new Error(`${filePath} is not well-formed XML`, {cause});
  }
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));
}

/** Returns the text of the app's TypeScript source, without tests. */
export function readAppSource(projectRoot: string): string {
  return listFiles(path.join(projectRoot, 'src'), /^(?!.*__tests__).*\.tsx?$/)
    .map(filePath => readText(filePath))
    .join('\n');
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

/** Returns the message of each rule that does not hold. */
export function listViolations(rules: [isSatisfied: boolean, message: string][]): string[] {
  return rules.filter(([isSatisfied]) => !isSatisfied).map(([, message]) => message);
}
