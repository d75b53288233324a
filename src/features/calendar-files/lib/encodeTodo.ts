import ICAL from 'ical.js';
import type {Reminder} from '../../../entities/reminder';
import type {LocalTime} from '../../../shared/time';
import {getAlertOffsetMinutes} from './alertOffset';
import type {CalendarComponent, CalendarProperty} from './calendarComponent';
import {encodeRepeatRule} from './repeatRuleMapping';

export const CALENDAR_FILE_HEADER =
  'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Bitbell//Bitbell//EN\r\n';
export const CALENDAR_FILE_FOOTER = 'END:VCALENDAR\r\n';

/** iCalendar has no "until done", so a repeated alert is exported with a fixed count. */
const ALARM_REPEAT_COUNT = 10;

/** RFC 5545 allows no control character in text, except a tab and an escaped line break. */
function buildText(name: string, text: string): CalendarProperty {
  return [name, {}, 'text', text.replace(/[^\t\n -~\x80-\uffff]/g, '')];
}

function buildUtcTime(name: string, timestamp: number): CalendarProperty {
  return [name, {}, 'date-time', `${new Date(timestamp).toISOString().slice(0, 19)}Z`];
}

function formatCalendarDuration(minutes: number): string {
  return ICAL.Duration.fromSeconds(minutes * 60).toString();
}

/** A repeat keeps its wall-clock time in every zone, which iCalendar calls a floating time. */
function buildDueTime(name: string, reminder: Reminder, dueAt: number): CalendarProperty {
  const {dueLocalDate, dueLocalTime} = reminder;
  if (dueLocalDate === null) return buildUtcTime(name, dueAt);
  if (dueLocalTime === null) return [name, {}, 'date', dueLocalDate];
  return [name, {}, 'date-time', `${dueLocalDate}T${dueLocalTime}:00`];
}

function buildProperties(reminder: Reminder): CalendarProperty[] {
  const {notes, dueAt, repeatRule, state, completedAt} = reminder;
  const properties = [
    buildText('uid', reminder.id),
    buildUtcTime('dtstamp', reminder.updatedAt),
    buildUtcTime('created', reminder.createdAt),
    buildUtcTime('last-modified', reminder.updatedAt),
    buildText('summary', reminder.title),
    buildText('status', state === 'done' ? 'COMPLETED' : 'NEEDS-ACTION'),
  ];
  if (notes !== '') properties.push(buildText('description', notes));
  if (dueAt !== null) properties.push(buildDueTime('due', reminder, dueAt));
  if (dueAt !== null && repeatRule !== null) {
    const recurrence: unknown = ICAL.Recur.fromString(encodeRepeatRule(repeatRule)).toJSON();
    // RFC 5545 requires DTSTART beside RRULE.
    properties.push(buildDueTime('dtstart', reminder, dueAt), ['rrule', {}, 'recur', recurrence]);
  }
  if (state === 'done') {
    properties.push(buildUtcTime('completed', completedAt ?? reminder.updatedAt));
    properties.push(['percent-complete', {}, 'integer', 100]);
  }
  if (!reminder.alertEnabled) properties.push(['x-bitbell-alert', {}, 'unknown', 'OFF']);
  return properties;
}

function buildAlarm(title: string, offsetMinutes: number, repeatMinutes: number | null) {
  const properties: CalendarProperty[] = [
    buildText('action', 'DISPLAY'),
    buildText('description', title),
    ['trigger', {related: 'END'}, 'duration', formatCalendarDuration(offsetMinutes)],
  ];
  if (repeatMinutes !== null) {
    properties.push(['duration', {}, 'duration', formatCalendarDuration(repeatMinutes)]);
    properties.push(['repeat', {}, 'integer', ALARM_REPEAT_COUNT]);
  }
  return ['valarm', properties, []] satisfies CalendarComponent;
}

function buildAlarms(reminder: Reminder, defaultAlertTime: LocalTime): CalendarComponent[] {
  const {title, earlyAlertMinutes} = reminder;
  if (!reminder.alertEnabled || reminder.dueAt === null) return [];
  const offset = getAlertOffsetMinutes(reminder.hasTime, defaultAlertTime);
  const alarms = [buildAlarm(title, offset, reminder.alertRepeatMinutes)];
  if (earlyAlertMinutes !== null) alarms.push(buildAlarm(title, offset - earlyAlertMinutes, null));
  return alarms;
}

/** Returns one VTODO, with its final line break. */
export function encodeTodo(reminder: Reminder, defaultAlertTime: LocalTime): string {
  const alarms = buildAlarms(reminder, defaultAlertTime);
  return ICAL.stringify(['vtodo', buildProperties(reminder), alarms]);
}
