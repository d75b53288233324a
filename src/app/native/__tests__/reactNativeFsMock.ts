import fs from 'node:fs';
import os from 'node:os';

/**
 * @dr.pogodin/react-native-fs on a real directory, with the stricter behavior of its two platforms:
 * paths are not percent-decoded, parents are not created, and a destination is not replaced.
 */
export const containerPath = fs.mkdtempSync(`${os.tmpdir()}/bitbell-fs-`);
export const DocumentDirectoryPath = `${containerPath}/My Documents`;
export const TemporaryDirectoryPath = `${containerPath}/tmp/`;
export const backupExclusions = new Set();

/** Maps the `content://` URIs that Android reads through its content resolver to paths. */
export const contentUris = new Map();

export const exists = async path => fs.existsSync(path);
export const stat = async path => ({size: fs.statSync(path).size});
export const unlink = async path => fs.rmSync(path, {recursive: true});
export const readFile = async (path, encoding) =>
  fs.readFileSync(path, encoding === 'ascii' ? 'latin1' : 'utf8');
export const writeFile = async (path, text) => fs.writeFileSync(path, text);
export const appendFile = async (path, text) => fs.appendFileSync(path, text);
export const getFSInfo = async () => ({freeSpace: 123, totalSpace: 456});

export async function mkdir(path, options) {
  fs.mkdirSync(path, {recursive: true});
  if (options?.NSURLIsExcludedFromBackupKey) backupExclusions.add(path);
}

export async function copyFile(source, destination) {
  fs.copyFileSync(contentUris.get(source) ?? source, destination, fs.constants.COPYFILE_EXCL);
}

export async function moveFile(source, destination) {
  await copyFile(source, destination);
  fs.rmSync(source);
}

export async function readDir(path) {
  return fs.readdirSync(path).map(name => {
    const stats = fs.statSync(`${path}/${name}`);
    return {name, size: stats.size, isDirectory: () => stats.isDirectory()};
  });
}

afterEach(() => fs.rmSync(containerPath, {recursive: true, force: true}));
