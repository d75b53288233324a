import {getScheduleKey, type Reminder} from '../../../entities/reminder';
import {groupBy} from '../../../shared/lib';
import {MINUTE_MS} from '../../../shared/time';
import {getServerIdentity} from './serverLink';

/** Covers the difference between the clocks of a phone and the server. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Returns null for a reminder that the key does not apply to. */
type GetKey = (reminder: Reminder) => string | null;
type CanMatch = (fileReminder: Reminder, phoneReminder: Reminder) => boolean;

const getContentKey: GetKey = reminder =>
  JSON.stringify([reminder.title, reminder.notes, getScheduleKey(reminder)]);

const getKeyWithoutNotes: GetKey = reminder =>
  JSON.stringify([reminder.title, getScheduleKey(reminder)]);

const getKeyWithoutSchedule: GetKey = ({title, notes}) => JSON.stringify([title, notes]);

/** Unrelated reminders share a schedule alone, or notes alone. */
const getKeyWithoutTitle: GetKey = reminder =>
  reminder.notes === '' || reminder.dueAt === null
    ? null
    : JSON.stringify([reminder.notes, getScheduleKey(reminder)]);

const isOnlyPhoneLinked: CanMatch = (fileReminder, phoneReminder) =>
  fileReminder.remoteId === null && phoneReminder.remoteId !== null;

const isTaskCreatedAfterLastEdit: CanMatch = (fileReminder, phoneReminder) =>
  isOnlyPhoneLinked(fileReminder, phoneReminder) &&
  (phoneReminder.remoteCreatedAt ?? 0) >= fileReminder.updatedAt - CLOCK_TOLERANCE_MS;

const canTaskBeRenamed: CanMatch = (fileReminder, phoneReminder) =>
  isTaskCreatedAfterLastEdit(fileReminder, phoneReminder) &&
  (phoneReminder.remoteUpdatedAt ?? 0) > (phoneReminder.remoteCreatedAt ?? 0);

/**
 * Returns the phone's version of each file reminder that has one, by the file reminder's id. Two
 * reminders are the same when they share, in this order:
 * 1. the server task, which each phone pulls under an id of its own;
 * 2. the id;
 * 3. the content, when only the phone's is linked: the task was uploaded after the backup;
 * 4. two of title, notes and schedule, when that task is also newer than the file's reminder.
 *    The title can differ only when the task has been edited since its creation.
 */
export function matchReminders(
  fileReminders: readonly Reminder[],
  phoneReminders: readonly Reminder[],
): Map<string, Reminder> {
  const matches = new Map<string, Reminder>();
  const matchedPhoneIds = new Set<string>();

  function matchByKey(getKey: GetKey, canMatch: CanMatch = () => true): void {
    const unmatchedReminders = phoneReminders.filter(({id}) => !matchedPhoneIds.has(id));
    const candidatesByKey = groupBy(unmatchedReminders, getKey);
    candidatesByKey.delete(null);
    for (const reminder of fileReminders.filter(({id}) => !matches.has(id))) {
      const candidates = candidatesByKey.get(getKey(reminder)) ?? [];
      const match = candidates.find(candidate => canMatch(reminder, candidate));
      if (!match) continue;
      candidates.splice(candidates.indexOf(match), 1);
      matches.set(reminder.id, match);
      matchedPhoneIds.add(match.id);
    }
  }

  matchByKey(getServerIdentity);
  matchByKey(({id}) => id);
  matchByKey(getContentKey, isOnlyPhoneLinked);
  matchByKey(getKeyWithoutNotes, isTaskCreatedAfterLastEdit);
  matchByKey(getKeyWithoutSchedule, isTaskCreatedAfterLastEdit);
  matchByKey(getKeyWithoutTitle, canTaskBeRenamed);
  return matches;
}
