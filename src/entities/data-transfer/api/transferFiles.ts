import {createUuid, logError} from '../../../shared/lib';
import type {FileStore, StoragePath} from '../../../shared/platform';
import {TransferRefusalError} from '../model/transferRefusal';

const TRANSFER_DIRECTORY = 'transfer';

/** Returns an unused path. The first write creates the directory. */
export function createTransferDirectoryPath(): StoragePath {
  return `${TRANSFER_DIRECTORY}/${createUuid()}`;
}

/** Deletes every transfer's directory by default. After a failure, the next start tries again. */
export function deleteTransferDirectory(fileStore: FileStore, directory = TRANSFER_DIRECTORY) {
  return fileStore.deletePath(directory).catch(error => logError(`Deleting ${directory}`, error));
}

export async function runInTransferDirectory<Result>(
  fileStore: FileStore,
  work: (directory: StoragePath) => Promise<Result>,
): Promise<Result> {
  const directory = createTransferDirectoryPath();
  try {
    return await work(directory);
  } finally {
    await deleteTransferDirectory(fileStore, directory);
  }
}

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes - (await fileStore.getFreeBytes());
  if (missingBytes > 0) throw new TransferRefusalError({reason: 'insufficientSpace', missingBytes});
}
