import {DocumentDirectoryPath, exists, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import type {StoragePath} from '../../shared/platform';

/** Never store the result: the iOS container path changes when the app is updated. */
export function resolveAbsolutePath(path: StoragePath): string {
  if (path.split('/').includes('..')) {
    throw new Error(`Storage path leaves the storage directory: path=${path}`);
  }
  return `${DocumentDirectoryPath}/storage/${path}`;
}

export function resolveFileUri(path: StoragePath): string {
  return `file://${resolveAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

/** Creates the directory with its parents, and excludes its content from iCloud backup. */
export function createDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath, {NSURLIsExcludedFromBackupKey: true});
}

export function createParentDirectory(absolutePath: string): Promise<void> {
  return createDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

/**
 * Returns the absolute path of `path`, with a parent directory and without an existing file. iOS
 * refuses to copy or move onto a file, and Android appends to an existing archive.
 */
export async function prepareDestination(path: StoragePath): Promise<string> {
  const absolutePath = resolveAbsolutePath(path);
  await createParentDirectory(absolutePath);
  await deleteIfExists(absolutePath);
  return absolutePath;
}
