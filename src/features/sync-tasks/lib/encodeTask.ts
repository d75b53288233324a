import {computeDueAt, isRepeating, type Schedule} from '../../../entities/reminder';
import type {RemoteTaskFields} from '../../../shared/api';
import type {SyncedValues} from '../model/syncedValues';
import type {TaskSnapshot} from '../model/taskSnapshot';
import {decodeTask, findValidLink} from './decodeTask';
import {convertNotesToHtml} from './notes-html/notesToHtml';
import {buildLinkHtml, splitDescription} from './repeatLink';
import {encodeRepeatRule, NO_REPEAT_FIELDS} from './serverRepeat';

function encodeDueAt({dueAt, dueLocalDate, dueLocalTime}: Schedule, timeZone: string) {
  return dueLocalDate === null ? dueAt : computeDueAt(dueLocalDate, dueLocalTime, timeZone);
}

function encodeSchedule(schedule: Schedule, timeZone: string) {
  const dueAt = encodeDueAt(schedule, timeZone);
  if (!isRepeating(schedule)) return {fields: {dueAt, ...NO_REPEAT_FIELDS}, linkHtml: ''};
  const {repeatRule, dueLocalDate: date, dueLocalTime: time} = schedule;
  return {
    fields: {dueAt, ...encodeRepeatRule(repeatRule)},
    linkHtml: buildLinkHtml({repeatRule, date, time, timeZone}),
  };
}

/** Returns the fields of a new task. */
export function encodeTask(values: SyncedValues, timeZone: string): RemoteTaskFields {
  const {title, notes, schedule, isDone} = values;
  const {fields, linkHtml} = encodeSchedule(schedule, timeZone);
  return {title, description: convertNotesToHtml(notes) + linkHtml, isDone, ...fields};
}

/** Returns the `dueAt` of another occurrence of the task's repeat, in the zone that it is read in. */
export function encodeOccurrence(schedule: Schedule, snapshot: TaskSnapshot): number | null {
  return encodeDueAt(schedule, findValidLink(snapshot.task)?.timeZone ?? snapshot.timeZone);
}

function encodeScheduleEdit(schedule: Schedule, snapshot: TaskSnapshot, timeZone: string) {
  if (isRepeating(schedule)) {
    return encodeSchedule(schedule, findValidLink(snapshot.task)?.timeZone ?? timeZone);
  }
  const {fields, linkHtml} = encodeSchedule(schedule, timeZone);
  // A repeat that the app does not show is not the user's to remove.
  const hasVisibleRule = decodeTask(snapshot, timeZone).schedule.repeatRule !== null;
  return {fields: hasVisibleRule ? fields : {dueAt: fields.dueAt}, linkHtml};
}

/** Returns the task fields that `edits` change. The rest of the description is kept as it is. */
export function encodeTaskEdits(
  {title, notes, schedule, isDone}: Partial<SyncedValues>,
  snapshot: TaskSnapshot,
  timeZone: string,
): Partial<RemoteTaskFields> {
  const parts = splitDescription(snapshot.task.description);
  const encodedSchedule = schedule && encodeScheduleEdit(schedule, snapshot, timeZone);
  const linkHtml = encodedSchedule?.linkHtml ?? parts.linkHtml;
  const notesHtml =
    notes === undefined ? parts.notesHtml : convertNotesToHtml(notes, parts.notesHtml);
  const isDescriptionChanged = notes !== undefined || linkHtml !== parts.linkHtml;
  return {
    ...(title !== undefined && {title}),
    ...(isDescriptionChanged && {description: notesHtml + linkHtml}),
    ...(isDone !== undefined && {isDone}),
    ...encodedSchedule?.fields,
  };
}
