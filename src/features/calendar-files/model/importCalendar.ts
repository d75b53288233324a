import {insertCompletions} from '../../../entities/completion';
import {
  assertFreeSpace,
  DATABASE_SIZE_FACTOR,
  insertInPages,
  MAX_CALENDAR_BYTES,
  reportProgress,
  selectIds,
  TransferRefusalError,
  type TransferOptions,
} from '../../../entities/data-transfer';
import {insertReminders, type Reminder} from '../../../entities/reminder';
import {readSettings} from '../../../entities/settings';
import {enqueueCreatedReminders} from '../../../entities/sync-operation';
import type {SqlExecutor} from '../../../shared/db';
import type {StoragePath} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';
import {decodeCalendar, type DecodedCalendar} from '../lib/decodeCalendar';
import type {DecodedTodo} from '../lib/decodeTodo';
import {CALENDAR_ISSUE_KINDS, type CalendarIssue} from './calendarIssue';

export interface CalendarPreview {
  /** The to-dos that are not on this phone yet. */
  newTodos: DecodedTodo[];
  activeCount: number;
  completedCount: number;
  existingCount: number;
  issues: CalendarIssue[];
}

type ContentFields = Pick<Reminder, 'title' | 'state' | 'dueAt'>;

function getContentKey({title, state, dueAt}: ContentFields): string {
  return `${state} ${dueAt} ${title}`;
}

/** A task that came from the server has an id of this phone's own, so it is matched by content. */
async function filterNewTodos(executor: SqlExecutor, todos: DecodedTodo[]): Promise<DecodedTodo[]> {
  const existingIds = await selectIds(executor, 'reminders');
  const fileIds = new Set(todos.map(({reminder}) => reminder.id));
  const linkedReminders = await executor.query<ContentFields & {id: string}>(
    'SELECT id, title, state, due_at AS dueAt FROM reminders WHERE remote_id IS NOT NULL',
  );
  const linkedKeys = new Set(linkedReminders.filter(({id}) => !fileIds.has(id)).map(getContentKey));
  return todos.filter(
    ({reminder}) => !existingIds.has(reminder.id) && !linkedKeys.has(getContentKey(reminder)),
  );
}

function listIssues({todos, skippedItems}: DecodedCalendar): CalendarIssue[] {
  return CALENDAR_ISSUE_KINDS.map(kind => ({
    kind,
    titles: [
      ...skippedItems.filter(item => item.kind === kind).map(({title}) => title),
      ...todos.filter(({issueKinds}) => issueKinds.has(kind)).map(({reminder}) => reminder.title),
    ],
  })).filter(({titles}) => titles.length > 0);
}

/** Reads the file at `path` and changes nothing. Rejects with TransferRefusalError. */
export async function previewCalendar(
  services: AppServices,
  path: StoragePath,
  options: TransferOptions = {},
): Promise<CalendarPreview> {
  const {fileStore, keyValueStore} = services.platform;
  const sizeBytes = (await fileStore.getFileSize(path)) ?? 0;
  if (sizeBytes > MAX_CALENDAR_BYTES) throw new TransferRefusalError({reason: 'calendarTooLarge'});

  const context = {...services.getTimeContext(), settings: await readSettings(keyValueStore)};
  const calendar = await decodeCalendar(await fileStore.readByteString(path), context, options);
  await assertFreeSpace(fileStore, sizeBytes * DATABASE_SIZE_FACTOR);
  const newTodos = await filterNewTodos(services.database, calendar.todos);
  const completedCount = newTodos.filter(({reminder}) => reminder.state === 'done').length;
  return {
    newTodos,
    activeCount: newTodos.length - completedCount,
    completedCount,
    existingCount: calendar.todos.length - newTodos.length,
    issues: listIssues({...calendar, todos: newTodos}),
  };
}

/** Adds the new to-dos in one transaction, and returns their number. */
export function importCalendar(
  services: AppServices,
  preview: CalendarPreview,
  options: TransferOptions = {},
): Promise<number> {
  return services.commitChange(async transaction => {
    // A sync can have added reminders since the preview.
    const todos = await filterNewTodos(transaction, preview.newTodos);
    // The completions of a deleted reminder remain.
    const completionIds = await selectIds(transaction, 'completions');

    async function insertPage(page: DecodedTodo[]) {
      const reminders = page.map(({reminder}) => reminder);
      const reminderIds = reminders.map(({id}) => id);
      const completions = page.flatMap(todo => todo.completions);
      await insertReminders(transaction, reminders);
      await insertCompletions(
        transaction,
        completions.filter(({id}) => !completionIds.has(id)),
      );
      await enqueueCreatedReminders(transaction, reminderIds, services.getTimeContext().now);
    }

    await insertInPages(todos, insertPage, fraction =>
      reportProgress(options, 'importing', fraction),
    );
    return todos.length;
  });
}
