import {
  ATTACHMENT_DIRECTORY,
  deleteAttachmentFiles,
  deleteAttachmentRows,
  listAttachmentPaths,
  selectAttachments,
  type DraftAttachment,
} from '../../../entities/attachment';
import type {AppServices} from '../../../shared/services';

/** Attachments never reach the server, so the change needs no sync. */
export async function removeAttachment(
  services: AppServices,
  attachment: DraftAttachment,
): Promise<void> {
  await services.commitChange(
    transaction => deleteAttachmentRows(transaction, [attachment]),
    'system',
  );
  await deleteAttachmentFiles(services.platform.fileStore, [attachment]);
}

/** Deletes the file unless its row was saved. The query waits for a save that is in progress. */
export async function discardDraftAttachment(
  {database, platform}: AppServices,
  attachment: DraftAttachment,
): Promise<void> {
  const rows = await selectAttachments(database, 'WHERE id = ?', [attachment.id]);
  if (rows.length === 0) await deleteAttachmentFiles(platform.fileStore, [attachment]);
}

/** Deletes the files that no row refers to. It must finish before an editor or a restore starts. */
export async function deleteOrphanFiles({database, platform}: AppServices): Promise<void> {
  const entries = await platform.fileStore.listDirectory(ATTACHMENT_DIRECTORY);
  if (entries.length === 0) return;
  const referencedPaths = new Set(await listAttachmentPaths(database));
  const orphans = entries
    .filter(entry => !entry.isDirectory)
    .map(entry => ({localUri: `${ATTACHMENT_DIRECTORY}/${entry.name}`}))
    .filter(({localUri}) => !referencedPaths.has(localUri));
  await deleteAttachmentFiles(platform.fileStore, orphans);
}
