import {
  deleteCompletion,
  insertCompletions,
  isCompletedOnTime,
  type Completion,
} from '../../../entities/completion';
import {
  assertWritable,
  findOpenOccurrence,
  findReminder,
  getNextOccurrence,
  getSchedule,
  isRepeating,
  UNDO_WINDOW_MS,
  updateReminderFields,
  type Reminder,
  type RepeatingSchedule,
} from '../../../entities/reminder';
import {readSettings} from '../../../entities/settings';
import {enqueueLocalChange} from '../../../entities/sync-operation';
import {createUuid, isSameJson} from '../../../shared/lib';
import type {AppServices} from '../../../shared/services';

interface CompletionRequest {
  reminderId: string;
  /** From `getOccurrenceKey`. It makes a repeated request harmless. */
  occurrenceKey: string;
  /** Defaults to true. A notification action has no undo, so sync sends it at once. */
  isUndoable?: boolean;
}

interface CompletionResult {
  completion: Completion;
  previousReminder: Reminder;
  /** Null for a one-off reminder. */
  nextSchedule: RepeatingSchedule | null;
}

/** Returns null, and changes nothing, when the named occurrence is no longer open. */
export async function completeReminder(
  services: AppServices,
  {reminderId, occurrenceKey, isUndoable = true}: CompletionRequest,
): Promise<CompletionResult | null> {
  const {onTimeGraceMinutes} = await readSettings(services.platform.keyValueStore);
  return services.commitChange(async transaction => {
    const {now, timeZone} = services.getTimeContext();
    const reminder = await findReminder(transaction, reminderId);
    if (reminder?.state !== 'todo') return null;
    const occurrence = findOpenOccurrence(reminder, occurrenceKey, timeZone);
    if (occurrence === null) return null;
    assertWritable(reminder);

    const times = {dueAt: occurrence.dueAt, completedAt: now};
    const onTime = isCompletedOnTime(times, onTimeGraceMinutes);
    const completion = {id: createUuid(), reminderId, ...times, onTime, reopenedAt: null};
    const nextSchedule = isRepeating(occurrence)
      ? getNextOccurrence(occurrence, now, timeZone)
      : null;
    const holdUntil = isUndoable ? now + UNDO_WINDOW_MS : now;
    const occurrences =
      isRepeating(reminder) && isRepeating(occurrence)
        ? {fromDate: reminder.dueLocalDate, throughDate: occurrence.dueLocalDate}
        : null;

    const change = {kind: 'complete', completionId: completion.id, holdUntil, occurrences} as const;
    await enqueueLocalChange(transaction, reminderId, change, now);
    await insertCompletions(transaction, [completion]);
    await updateReminderFields(transaction, reminderId, {
      ...(nextSchedule ?? {state: 'done'}),
      completedAt: now,
      completedOnTime: onTime,
      snoozedUntil: null,
      updatedAt: now,
    });
    return {completion, previousReminder: reminder, nextSchedule};
  });
}

/** Returns the fields that reverse a completion, without overwriting a change made since. */
function getRestoredFields(reminder: Reminder, result: CompletionResult): Partial<Reminder> {
  const {previousReminder, nextSchedule, completion} = result;
  const {completedAt, completedOnTime, snoozedUntil} = previousReminder;
  const updatedAt =
    reminder.updatedAt === completion.completedAt ? previousReminder.updatedAt : undefined;
  const fields = {completedAt, completedOnTime, snoozedUntil, updatedAt};
  if (nextSchedule === null) {
    if (reminder.state === 'done') return {...fields, state: 'todo'};
    // A deletion that is undone later reads from `completedAt` that the reminder is active again.
    const isDeletedWhileDone =
      reminder.state === 'deleted' && reminder.completedAt === completion.completedAt;
    return isDeletedWhileDone ? fields : {};
  }

  const isStillAdvanced =
    isRepeating(reminder) &&
    reminder.dueLocalDate >= nextSchedule.dueLocalDate &&
    reminder.dueLocalTime === nextSchedule.dueLocalTime &&
    isSameJson(reminder.repeatRule, nextSchedule.repeatRule);
  return isStillAdvanced ? {...fields, ...getSchedule(previousReminder)} : {};
}

/** Removes the Completion, and restores the reminder's state or due date. */
export function undoCompletion(services: AppServices, result: CompletionResult): Promise<void> {
  const {id: completionId, reminderId} = result.completion;
  return services.commitChange(async transaction => {
    await deleteCompletion(transaction, completionId);
    const reminder = await findReminder(transaction, reminderId);
    if (reminder === null) return;
    const {now} = services.getTimeContext();
    await enqueueLocalChange(transaction, reminderId, {kind: 'undoComplete', completionId}, now);
    await updateReminderFields(transaction, reminderId, getRestoredFields(reminder, result));
  });
}
