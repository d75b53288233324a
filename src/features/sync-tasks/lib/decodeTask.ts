import {
  buildSchedule,
  computeDueAt,
  EMPTY_TIMING,
  normalizeTitle,
  type Schedule,
} from '../../../entities/reminder';
import type {RemoteTaskFields} from '../../../shared/api';
import {
  HOUR_MS,
  MINUTE_MS,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
} from '../../../shared/time';
import type {SyncedValues} from '../model/syncedValues';
import type {TaskSnapshot} from '../model/taskSnapshot';
import {convertHtmlToNotes} from './notes-html/htmlToNotes';
import {splitDescription, type RepeatLink} from './repeatLink';
import {decodeRepeatRule, isEncodingOfRule} from './serverRepeat';

export interface DueDateTime {
  date: LocalDate;
  time: LocalTime | null;
}

/** Scripts write 31 December 9999 for "never", which some zones would carry into a fifth digit. */
export const MAX_DUE_AT = Date.UTC(9000, 0, 1);

/** A link counts only while the server's repeat fields equal its encoding. */
export function findValidLink(task: RemoteTaskFields): RepeatLink | null {
  const {link} = splitDescription(task.description);
  return link && isEncodingOfRule(task, link.repeatRule) ? link : null;
}

/** True for 23:59:59 in some zone. Every UTC offset is a multiple of 15 minutes. */
function isEndOfDay(dueAt: number): boolean {
  return (dueAt + 1000) % (15 * MINUTE_MS) === 0;
}

function decodeDueAt(dueAt: number, timeZone: string): DueDateTime {
  const {date, time} = toLocalDateTime(dueAt, timeZone);
  if (!isEndOfDay(dueAt)) return {date, time};
  if (time === '23:59') return {date, time: null};
  // Another zone wrote it. This gives the writer's day for offsets above UTC-11, up to UTC+13.
  return {date: toLocalDateTime(dueAt + 1000 - 11 * HOUR_MS, 'UTC').date, time: null};
}

/** Reads `dueAt` in the link's zone. */
export function decodeLinkedDueAt(dueAt: number, link: RepeatLink): DueDateTime {
  const {timeZone} = link;
  if (isEndOfDay(dueAt)) {
    // The server's interval shifts the end of the day by an hour across daylight saving.
    return {date: toLocalDateTime(dueAt - 12 * HOUR_MS, timeZone).date, time: null};
  }
  const {date, time} = toLocalDateTime(dueAt, timeZone);
  // A time that daylight saving skips travels as a later one.
  const isLinkTime = time === link.time || computeDueAt(date, link.time, timeZone) === dueAt;
  return {date, time: isLinkTime ? link.time : time};
}

function decodeSchedule(snapshot: TaskSnapshot, timeZone: string): Schedule {
  const {task} = snapshot;
  const dueAt = snapshot.correctedDueAt ?? task.dueAt;
  if (dueAt === null || dueAt > MAX_DUE_AT) return buildSchedule(EMPTY_TIMING, timeZone);

  const link = findValidLink(task);
  const {date, time} = link
    ? decodeLinkedDueAt(dueAt, link)
    : decodeDueAt(dueAt, snapshot.timeZone);
  const repeatRule = link?.repeatRule ?? decodeRepeatRule(task, date);
  if (time !== null && repeatRule === null) {
    return {dueAt, hasTime: true, dueLocalDate: null, dueLocalTime: null, repeatRule};
  }
  return buildSchedule({date, time, repeatRule}, timeZone);
}

/** Returns the task as a device in `timeZone` shows it. */
export function decodeTask(snapshot: TaskSnapshot, timeZone: string): SyncedValues {
  const {title, description, isDone} = snapshot.task;
  return {
    title: normalizeTitle(title),
    notes: convertHtmlToNotes(splitDescription(description).notesHtml),
    schedule: decodeSchedule(snapshot, timeZone),
    isDone,
  };
}
