import {getOccurrenceKey, type Reminder} from '../../../entities/reminder';
import {getServerIdentity} from './serverLink';

/** A repeat's due date moves on, so only its rule counts. */
function getContentKey(reminder: Reminder): string {
  const {title, notes, repeatRule} = reminder;
  return JSON.stringify([title, notes, repeatRule ?? getOccurrenceKey(reminder)]);
}

/**
 * Returns the phone's version of each file reminder that has one, by the file reminder's id. Two
 * reminders are the same when they share, in this order:
 * 1. the server task, which each phone pulls under an id of its own;
 * 2. the id;
 * 3. the content, when only the phone's is linked: the task was uploaded after the backup.
 */
export function matchReminders(
  fileReminders: readonly Reminder[],
  phoneReminders: readonly Reminder[],
): Map<string, Reminder> {
  const matches = new Map<string, Reminder>();
  const matchedPhoneIds = new Set<string>();

  type GetKey = (reminder: Reminder) => string | null;
  function matchByKey(getFileKey: GetKey, getPhoneKey: GetKey = getFileKey): void {
    const candidatesByKey = new Map<string | null, Reminder[]>();
    for (const reminder of phoneReminders.filter(({id}) => !matchedPhoneIds.has(id))) {
      const key = getPhoneKey(reminder);
      const candidates = candidatesByKey.get(key) ?? [];
      candidates.push(reminder);
      if (key !== null) candidatesByKey.set(key, candidates);
    }
    for (const reminder of fileReminders.filter(({id}) => !matches.has(id))) {
      const match = candidatesByKey.get(getFileKey(reminder))?.shift();
      if (!match) continue;
      matches.set(reminder.id, match);
      matchedPhoneIds.add(match.id);
    }
  }

  matchByKey(getServerIdentity);
  matchByKey(({id}) => id);
  matchByKey(
    reminder => (reminder.remoteId === null ? getContentKey(reminder) : null),
    reminder => (reminder.remoteId === null ? null : getContentKey(reminder)),
  );
  return matches;
}
