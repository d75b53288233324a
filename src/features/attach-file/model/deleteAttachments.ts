import {
  ATTACHMENT_DIRECTORY,
  deleteAttachmentFiles,
  deleteAttachmentRows,
  listAttachmentPaths,
  readAttachmentTotals,
  selectAttachments,
  type DraftAttachment,
} from '../../../entities/attachment';
import {sumBytes} from '../../../shared/lib';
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

/**
 * Deletes the files that no row refers to. Call it before an editor or a restore can start. They
 * need not wait for it, because their files have new names, which its listing does not hold.
 */
export async function deleteOrphanFiles({database, platform}: AppServices): Promise<void> {
  const entries = await platform.fileStore.listDirectory(ATTACHMENT_DIRECTORY);
  const files = entries.filter(entry => !entry.isDirectory);
  if (files.length === 0) return;

  // An orphan is rare, so the paths are read only when the directory differs from the rows.
  const totals = await readAttachmentTotals(database);
  if (totals?.fileCount === files.length && totals.sizeBytes === sumBytes(files)) return;

  const referencedPaths = new Set(await listAttachmentPaths(database));
  const orphans = files
    .map(file => ({localUri: `${ATTACHMENT_DIRECTORY}/${file.name}`}))
    .filter(({localUri}) => !referencedPaths.has(localUri));
  await deleteAttachmentFiles(platform.fileStore, orphans);
}
