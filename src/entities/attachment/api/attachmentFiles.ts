import {logError} from '../../../shared/lib';
import type {FileStore} from '../../../shared/platform';
import type {Attachment} from '../model/attachment';

/** Call it after the rows' commit. A file that fails to delete is an orphan for the next start. */
export async function deleteAttachmentFiles(
  fileStore: FileStore,
  attachments: readonly Pick<Attachment, 'localUri'>[],
): Promise<void> {
  for (const {localUri} of attachments) {
    await fileStore.deletePath(localUri).catch(error => logError(`Deleting ${localUri}`, error));
  }
}
