import type {RemoteTask, TaskServerClient} from '../../../shared/api';
import type {SqlExecutor} from '../../../shared/db';
import {countReminders, listLinks, unlinkReminders, type ReminderLink} from '../api/linkRepository';
import type {SyncContext} from './syncContext';

/** True when the server has any of the linked tasks. `links` must be in `remoteId` order. */
async function hasLinkedTask(request: SyncContext['request'], links: ReminderLink[]) {
  const [firstLink] = links;
  if (!firstLink) return false;
  const identities = new Set(links.map(link => `${link.remoteId}@${link.remoteCreatedAt}`));
  const isLinked = (task: RemoteTask) => identities.has(`${task.id}@${task.createdAt}`);

  const maxId = links.at(-1)?.remoteId;
  let nextAfterId: number | null = firstLink.remoteId - 1;
  while (nextAfterId !== null) {
    const afterId: number = nextAfterId;
    const page = await request(client => client.listTasks({afterId, maxId}));
    if (page.tasks.some(isLinked)) return true;
    nextAfterId = page.nextAfterId;
  }

  // Lists leave out archived projects, so one task of each project is read by its id.
  for (const {remoteId} of new Map(links.map(link => [link.projectId, link])).values()) {
    const lookup = await request(client => client.getTask(remoteId));
    if (lookup.status === 'found' && isLinked(lookup.task)) return true;
  }
  return false;
}

/** Unlinks every reminder unless the connected server is the one that they are linked to. */
export async function verifyServerIdentity(context: SyncContext): Promise<void> {
  const links = await listLinks(context.services.database);
  if (await hasLinkedTask(context.request, links)) return;
  const ids = links.map(({id}) => id);
  const {now} = context.services.getTimeContext();
  await context.commit(transaction => unlinkReminders(transaction, ids, now));
}

/** Returns the number of reminders that connecting to the server of `client` would upload. */
export async function countRemindersToUpload(database: SqlExecutor, client: TaskServerClient) {
  const request: SyncContext['request'] = async send => (await send(client)).data;
  const isSameServer = await hasLinkedTask(request, await listLinks(database));
  // An unlinked reminder is `synced` when the user has discarded its upload.
  const isQueuedCreate = "remote_id IS NULL AND sync_state <> 'synced'";
  const condition = isSameServer ? isQueuedCreate : `remote_id IS NOT NULL OR ${isQueuedCreate}`;
  return countReminders(database, `state <> 'deleted' AND (${condition})`);
}
