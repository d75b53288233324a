import {isSameJson} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {DEFAULT_ALERT_OPTIONS, getAlertOptions, type AlertOptions, type Reminder} from './reminder';
import {repeatRuleSchema} from './repeatRule';
import {EMPTY_TIMING, getTiming, type Timing} from './schedule';

export const MAX_TITLE_LENGTH = 250;
const MAX_NOTES_LENGTH = 10_000;

/** The fields that a user edits. */
export interface ReminderDraft extends AlertOptions {
  title: string;
  notes: string;
  timing: Timing;
}

/** A message for the user, for each invalid field. */
export type DraftErrors = Partial<Record<'title' | 'notes' | 'timing', string>>;

export const EMPTY_DRAFT: ReminderDraft = {
  title: '',
  notes: '',
  timing: EMPTY_TIMING,
  ...DEFAULT_ALERT_OPTIONS,
};

export function buildDraft(reminder: Reminder, timeZone: string): ReminderDraft {
  const {title, notes} = reminder;
  return {title, notes, timing: getTiming(reminder, timeZone), ...getAlertOptions(reminder)};
}

/** Returns the fields of `draft` that differ from `initialDraft`. */
export function getDraftChanges(
  initialDraft: ReminderDraft,
  draft: ReminderDraft,
): Partial<ReminderDraft> {
  const changedFields = (Object.keys(draft) as (keyof ReminderDraft)[]).filter(
    field => !isSameJson(draft[field], initialDraft[field]),
  );
  return Object.fromEntries(changedFields.map(field => [field, draft[field]]));
}

/**
 * Returns `timing`, with the stored value of each part that the user left as in `initialTiming`.
 * A completion or a pull can change the stored timing while the editor is open.
 */
export function mergeTiming(initialTiming: Timing, timing: Timing, storedTiming: Timing): Timing {
  if (storedTiming.date === null) return timing;
  const selectPart = <Part extends keyof Timing>(part: Part) =>
    isSameJson(timing[part], initialTiming[part]) ? storedTiming[part] : timing[part];
  return {date: selectPart('date'), time: selectPart('time'), repeatRule: selectPart('repeatRule')};
}

/** Trims a title and joins pasted lines. SQLite drivers cut a string at a NUL character. */
export function normalizeTitle(title: string): string {
  return title
    .replaceAll('\0', '')
    .split(/[\r\n\t]+/)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
}

export function normalizeNotes(notes: string): string {
  return notes.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
}

/** Counts code points, so that an emoji is not counted as two characters. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

function validateTitle(title: string): string | undefined {
  const length = countCharacters(normalizeTitle(title));
  if (length === 0) return strings.reminder.errors.titleRequired;
  if (length <= MAX_TITLE_LENGTH) return undefined;
  return strings.reminder.errors.titleTooLong(length, MAX_TITLE_LENGTH);
}

function validateNotes(notes: string): string | undefined {
  const length = countCharacters(normalizeNotes(notes));
  if (length <= MAX_NOTES_LENGTH) return undefined;
  return strings.reminder.errors.notesTooLong(length, MAX_NOTES_LENGTH);
}

function validateTiming({date, repeatRule}: Timing): string | undefined {
  const {errors} = strings.reminder;
  if (repeatRule === null) return undefined;
  if (date === null) return errors.repeatNeedsDate;
  if (repeatRuleSchema.safeParse(repeatRule).success) return undefined;
  if (repeatRule.kind === 'weekly') return errors.weekdayRequired;
  return repeatRule.kind === 'interval' ? errors.intervalRange : errors.dayOfMonthRange;
}

/** Validates only the given fields, so an overlong text from the server blocks no other edit. */
export function validateDraft({title, notes, timing}: Partial<ReminderDraft>): DraftErrors {
  const messages = {
    title: title === undefined ? undefined : validateTitle(title),
    notes: notes === undefined ? undefined : validateNotes(notes),
    timing: timing === undefined ? undefined : validateTiming(timing),
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}
