import {insertCompletions, type Completion} from '../../../entities/completion';
import {
  buildReminder,
  insertReminders,
  selectReminders,
  type Reminder,
} from '../../../entities/reminder';
import {
  buildSyncOperation,
  insertSyncOperations,
  selectSyncOperations,
} from '../../../entities/sync-operation';
import type {RemoteTask} from '../../../shared/api';
import {buildPlaceholders, type SqlExecutor} from '../../../shared/db';
import {isSameJson} from '../../../shared/lib';
import {unlinkReminders} from '../api/linkRepository';
import {replaceProjects} from '../api/projectRepository';
import {decodeTask} from '../lib/decodeTask';
import {adoptTasks} from './adoptTasks';
import {
  buildRemoteCompletion,
  getAccessFields,
  mergeIntoReminder,
  type QueuedReminder,
} from './mergeIntoReminder';
import type {SyncContext} from './syncContext';
import {buildTaskSnapshot, getLinkFields, isSameTask, parseBaseSnapshot} from './taskSnapshot';

export async function refreshProjects(context: SyncContext): Promise<void> {
  const remoteProjects = await context.request(client => client.listProjects());
  const projects = new Map(remoteProjects.map(project => [project.id, project]));
  await context.commit(transaction => replaceProjects(transaction, projects.values()));
  context.projects = projects;
}

function buildPulledReminder(context: SyncContext, task: RemoteTask, timeZone: string) {
  const snapshot = buildTaskSnapshot(task, null, timeZone);
  const {title, notes, schedule, isDone} = decodeTask(snapshot, timeZone);
  const access = getAccessFields(context, task);
  const reminder = buildReminder({
    title,
    notes,
    ...schedule,
    ...getLinkFields(snapshot),
    ...access,
    createdAt: task.createdAt,
    updatedAt: task.updatedAt,
    syncState: snapshot.correctedDueAt === null || access.isReadOnly ? 'synced' : 'pending',
  });
  if (!isDone) return {reminder, completion: null};

  const times = {dueAt: schedule.dueAt, completedAt: task.doneAt ?? task.updatedAt};
  const completion = buildRemoteCompletion(context, reminder.id, times);
  const {completedAt, onTime: completedOnTime} = completion;
  return {
    reminder: {...reminder, state: 'done' as const, completedAt, completedOnTime},
    completion,
  };
}

async function insertTasks(context: SyncContext, transaction: SqlExecutor, tasks: RemoteTask[]) {
  const {now, timeZone} = context.services.getTimeContext();
  const reminders: Reminder[] = [];
  const completions: Completion[] = [];
  for (const task of tasks) {
    // The server also lists the favorites of archived projects.
    if (!getAccessFields(context, task).isAccessible) continue;
    const {reminder, completion} = buildPulledReminder(context, task, timeZone);
    reminders.push(reminder);
    if (completion) completions.push(completion);
  }
  const corrections = reminders
    .filter(({syncState}) => syncState === 'pending')
    .map(({id}) => buildSyncOperation({reminderId: id, kind: 'update', createdAt: now}));
  await insertReminders(transaction, reminders);
  await insertCompletions(transaction, completions);
  await insertSyncOperations(transaction, corrections);
}

async function listByRemoteIds(transaction: SqlExecutor, remoteIds: number[]) {
  const condition = `remote_id IN (${buildPlaceholders(remoteIds.length)})`;
  const reminders = await selectReminders(transaction, `WHERE ${condition}`, remoteIds);
  if (reminders.length === 0) return [];
  const operations = await selectSyncOperations(
    transaction,
    `WHERE reminder_id IN (SELECT id FROM reminders WHERE ${condition})`,
    remoteIds,
  );
  return reminders.map(reminder => ({
    reminder,
    operation: operations.find(({reminderId}) => reminderId === reminder.id) ?? null,
  }));
}

function isUpToDate(context: SyncContext, {reminder, operation}: QueuedReminder, task: RemoteTask) {
  const {isAccessible, isReadOnly} = getAccessFields(context, task);
  return (
    !operation?.changes.isRestored &&
    reminder.isAccessible === isAccessible &&
    reminder.isReadOnly === isReadOnly &&
    isSameJson(parseBaseSnapshot(reminder)?.task, task)
  );
}

/** Applies one page of tasks in one transaction. Applying a page twice writes nothing. */
export async function applyRemoteTasks(
  context: SyncContext,
  tasks: RemoteTask[],
  commit = context.commit,
): Promise<void> {
  if (tasks.length === 0) return;
  await commit(async transaction => {
    const unseenTasks = new Map(tasks.map(task => [task.id, task]));
    const reusedIds: string[] = [];
    for (const queued of await listByRemoteIds(transaction, [...unseenTasks.keys()])) {
      const task = tasks.find(candidate => isSameTask(queued.reminder, candidate));
      if (task === undefined) {
        reusedIds.push(queued.reminder.id);
        continue;
      }
      unseenTasks.delete(task.id);
      context.memory.hasSeenRollback ||= task.updatedAt < (queued.reminder.remoteUpdatedAt ?? 0);
      if (isUpToDate(context, queued, task)) continue;
      await mergeIntoReminder(context, transaction, queued, task);
    }
    await unlinkReminders(transaction, reusedIds, context.services.getTimeContext().now);
    const newTasks = await adoptTasks(context, transaction, [...unseenTasks.values()]);
    await insertTasks(context, transaction, newTasks);
  });
}

/** Applies a page of a list. It skips the favorites that stay listed after access has ended. */
export async function applyListedTasks(
  context: SyncContext,
  tasks: RemoteTask[],
  commit = context.commit,
): Promise<void> {
  const hasKnownProject = ({projectId}: RemoteTask) => context.projects.has(projectId);
  if (!tasks.every(hasKnownProject)) await refreshProjects(context);
  await applyRemoteTasks(context, tasks.filter(hasKnownProject), commit);
}
