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
import type {PullState} from './syncMemory';

const MIN_MASS_DELETION_COUNT = 3;

function isMassDeletion(deletedCount: number, linkedCount: number): boolean {
  return deletedCount >= MIN_MASS_DELETION_COUNT && deletedCount > linkedCount / 2;
}

/** True for a hidden reminder whose absence from the list is already explained. */
function isKnownToBeUnlisted({projects}: SyncContext, {isAccessible, projectId}: ReminderLink) {
  return !isAccessible && (projectId === null || projects.get(projectId)?.isArchived === true);
}

/** Reads each task, applies those that exist, and adds the others' reminders to `deletedIds`. */
async function confirmDeletions(
  context: SyncContext,
  links: ReminderLink[],
  deletedIds: Set<string>,
) {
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
}

/** Returns the reminders that the user must decide about before they are deleted. */
async function listProtectedIds(
  {memory}: SyncContext,
  transaction: SqlExecutor,
  links: ReminderLink[],
  deletedIds: Set<string>,
) {
  const linkedIds = links.filter(link => !link.isDeleted).map(({id}) => id);
  const ids = linkedIds.filter(id => deletedIds.has(id));
  if (ids.length === 0 || memory.hasSeenRollback || isMassDeletion(ids.length, linkedIds.length))
    return ids;

  const restoredIds = (await selectSyncOperations(transaction, ''))
    .filter(({changes}) => changes.isRestored)
    .map(({reminderId}) => reminderId);
  const undecidedIds = new Set([...(await listMissingReminderIds(transaction)), ...restoredIds]);
  return ids.filter(id => undecidedIds.has(id));
}

/** Checks each linked reminder whose task is not in the complete listing of `pull`. */
export async function detectRemoteDeletions(
  context: SyncContext,
  {listedProjectIds, deletedIds}: PullState,
): Promise<void> {
  const {database, platform} = context.services;
  const isListed = ({remoteId}: ReminderLink) =>
    context.projects.has(listedProjectIds.get(remoteId) ?? 0);
  const unconfirmedLinks = (await listLinks(database)).filter(
    link => !isListed(link) && !isKnownToBeUnlisted(context, link) && !deletedIds.has(link.id),
  );
  await confirmDeletions(context, unconfirmedLinks, deletedIds);

  const attachments = await context.commit(async transaction => {
    // The user may have kept some of them meanwhile, which unlinks them.
    const links = deletedIds.size > 0 ? await listLinks(transaction) : [];
    const protectedIds = new Set(await listProtectedIds(context, transaction, links, deletedIds));
    await replaceMissingReminders(transaction, [...protectedIds]);
    const purgedLinks = links.filter(({id}) => deletedIds.has(id) && !protectedIds.has(id));
    return purgeReminders(
      transaction,
      purgedLinks.map(({id}) => id),
    );
  });
  context.memory.hasSeenRollback = false;
  await deleteAttachmentFiles(platform.fileStore, attachments);
}
