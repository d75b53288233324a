import {
  appendFile,
  copyFile,
  exists,
  getFSInfo,
  moveFile,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileStore, StoragePath} from '../../shared/platform';
import {
  createParentDirectory,
  deleteIfExists,
  prepareDestination,
  resolveAbsolutePath,
  resolveFileUri,
} from './storagePaths';

const FILE_SCHEME = 'file://';

/** The library removes the `file://` scheme but does not decode the path. It reads `content://`. */
function getSourcePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** On iOS, /var is a link to /private/var, and the pickers return both forms. */
function isTemporaryFile(absolutePath: string): boolean {
  const removePrivatePrefix = (path: string) => path.replace(/^\/private\//, '/');
  return removePrivatePrefix(absolutePath).startsWith(removePrivatePrefix(TemporaryDirectoryPath));
}

/** Checks the source first, so that a missing source leaves an existing destination intact. */
async function transferStoredFile(
  transferFile: typeof copyFile | typeof moveFile,
  sourcePath: StoragePath,
  destinationPath: StoragePath,
): Promise<void> {
  const source = resolveAbsolutePath(sourcePath);
  if (!(await exists(source))) throw new Error(`File does not exist: sourcePath=${sourcePath}`);
  await transferFile(source, await prepareDestination(destinationPath));
}

export const fileStore: FileStore = {
  resolveUri: path => Promise.resolve(path).then(resolveFileUri),

  async importFile(sourceUri, destinationPath) {
    const sourcePath = getSourcePath(sourceUri);
    // Any other source is the user's original file.
    const transferFile = isTemporaryFile(sourcePath) ? moveFile : copyFile;
    await transferFile(sourcePath, await prepareDestination(destinationPath));
  },

  copyFile: (sourcePath, destinationPath) =>
    transferStoredFile(copyFile, sourcePath, destinationPath),

  moveFile: (sourcePath, destinationPath) =>
    transferStoredFile(moveFile, sourcePath, destinationPath),

  deletePath: async path => deleteIfExists(resolveAbsolutePath(path)),

  async getFileSize(path) {
    const absolutePath = resolveAbsolutePath(path);
    return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
  },

  async listDirectory(path) {
    const absolutePath = resolveAbsolutePath(path);
    const entries = (await exists(absolutePath)) ? await readDir(absolutePath) : [];
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
    }));
  },

  readText: async path => readFile(resolveAbsolutePath(path)),

  // The library decodes 'ascii' as Latin-1.
  readByteString: async path => readFile(resolveAbsolutePath(path), 'ascii'),

  writeText: async (path, text) => writeFile(await prepareDestination(path), text),

  async appendText(path, text) {
    const absolutePath = resolveAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await appendFile(absolutePath, text);
  },

  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
