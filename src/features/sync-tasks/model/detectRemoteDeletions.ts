import {deleteAttachmentFiles} from '../../../entities/attachment';
import {selectSyncOperations} from '../../../entities/sync-operation';
import type {SqlExecutor} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';
import {
  listLinks,
  listMissingReminderIds,
  markAccessLost,
  purgeReminders,
  replaceMissingReminders,
  type ReminderLink,
} from '../api/linkRepository';
import {applyRemoteTasks} from './applyRemoteTasks';
import {MAX_PARALLEL_REQUESTS} from './listTaskPages';
import type {SyncContext} from './syncContext';

const MIN_MASS_DELETION_COUNT = 3;

function isMassDeletion(deletedCount: number, linkedCount: number): boolean {
  return deletedCount >= MIN_MASS_DELETION_COUNT && deletedCount > linkedCount / 2;
}

/** True for a hidden reminder whose absence from the list is already explained. */
function isKnownToBeUnlisted({projects}: SyncContext, {isAccessible, projectId}: ReminderLink) {
  return !isAccessible && (projectId === null || projects.get(projectId)?.isArchived === true);
}

/** Reads each task, applies those that exist, and returns the ids of the deleted ones' reminders. */
async function confirmDeletions(context: SyncContext, links: ReminderLink[]): Promise<Set<string>> {
  const deletedIds = new Set<string>();
  for (const batch of splitIntoChunks(links, MAX_PARALLEL_REQUESTS)) {
    const lookups = await Promise.all(
      batch.map(async ({id, remoteId}) => ({
        id,
        ...(await context.request(client => client.getTask(remoteId))),
      })),
    );
    const getIds = (status: string) =>
      lookups.filter(lookup => lookup.status === status).map(({id}) => id);
    const tasks = lookups.flatMap(lookup => (lookup.status === 'found' ? lookup.task : []));
    await applyRemoteTasks(context, tasks);
    await context.commit(transaction => markAccessLost(transaction, getIds('forbidden')));
    getIds('deleted').forEach(id => deletedIds.add(id));
  }
  return deletedIds;
}

/** Returns the reminders that the user must decide about before they are deleted. */
async function listProtectedIds(transaction: SqlExecutor, deletedIds: Set<string>) {
  const linkedIds = (await listLinks(transaction))
    .filter(link => !link.isDeleted)
    .map(({id}) => id);
  const ids = linkedIds.filter(id => deletedIds.has(id));
  if (isMassDeletion(ids.length, linkedIds.length)) return ids;

  const restoredIds = (await selectSyncOperations(transaction, ''))
    .filter(({changes}) => changes.isRestored)
    .map(({reminderId}) => reminderId);
  const undecidedIds = new Set([...(await listMissingReminderIds(transaction)), ...restoredIds]);
  return ids.filter(id => undecidedIds.has(id));
}

/** Checks each linked reminder whose task is not in `listedIds`, which is a complete listing. */
export async function detectRemoteDeletions(
  context: SyncContext,
  listedIds: ReadonlySet<number>,
): Promise<void> {
  const {database, platform} = context.services;
  const unlistedLinks = (await listLinks(database)).filter(
    link => !listedIds.has(link.remoteId) && !isKnownToBeUnlisted(context, link),
  );
  const deletedIds = await confirmDeletions(context, unlistedLinks);

  const attachments = await context.commit(async transaction => {
    const protectedIds = deletedIds.size > 0 ? await listProtectedIds(transaction, deletedIds) : [];
    await replaceMissingReminders(transaction, protectedIds);
    protectedIds.forEach(id => deletedIds.delete(id));
    return purgeReminders(transaction, [...deletedIds]);
  });
  await deleteAttachmentFiles(platform.fileStore, attachments);
}
