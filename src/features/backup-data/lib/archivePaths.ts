import {TransferRefusalError} from '../../../entities/data-transfer';
import type {StoragePath} from '../../../shared/platform';

/** Windows separators count too: some unzip libraries convert them. */
export function assertInsideArchive(entryPath: string): void {
  const isAbsolute = /^([/\\]|[a-z]:[/\\])/i.test(entryPath);
  if (isAbsolute || entryPath.split(/[/\\]/).includes('..')) {
    throw new TransferRefusalError({reason: 'unsafePath'});
  }
}

/** Returns where `entryPath` is after extraction into `directory`. */
export function resolveEntryPath(directory: StoragePath, entryPath: string): StoragePath {
  assertInsideArchive(entryPath);
  const segments = entryPath.split('/').filter(segment => segment !== '' && segment !== '.');
  return [directory, ...segments].join('/');
}

/** Returns ".png" for "a/b.png". iOS plays a media file only when it has its extension. */
export function getFileExtension(path: string): string {
  return /\.\w{1,10}$/.exec(path)?.[0] ?? '';
}
