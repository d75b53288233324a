import {DAY_MS, toLocalDateTime} from '../../../shared/time';
import {
  findProperty,
  formatProperties,
  getText,
  parseDurationMs,
  type CalendarComponent,
} from './calendarComponent';
import {readTime, type CalendarTime} from './calendarTime';
import {listAlarms} from './decodeAlarms';
import type {TodoContext} from './decodeContext';

const MAX_DURATION_MS = 100 * 365 * DAY_MS;

function readStatedTime(todo: CalendarComponent, name: string, context: TodoContext) {
  const property = findProperty(todo, name);
  const value = readTime(property);
  if (property && value === null)
    context.reportIssue('unreadableDate', formatProperties(todo, name).join());
  if (property && value?.zoneId && !context.zones.isKnownZone(value.zoneId)) {
    context.reportIssue('unknownTimeZone', formatProperties(todo, name).join());
  }
  return value;
}

function addDuration(start: CalendarTime, durationMs: number): CalendarTime {
  const startMs = Date.parse(`${start.date}T${start.time ?? '00:00'}:00Z`);
  const {date, time} = toLocalDateTime(startMs + durationMs, 'UTC');
  return {...start, date, time: start.time && time};
}

/** Without DUE, a to-do is due at the end of its duration, else at its start, else at its alarm. */
export function readDueTime(todo: CalendarComponent, context: TodoContext): CalendarTime | null {
  const due = readStatedTime(todo, 'due', context);
  const start = readStatedTime(todo, 'dtstart', context);
  if (start === null) {
    return due ?? listAlarms(todo).flatMap(({absoluteTime}) => absoluteTime ?? [])[0] ?? null;
  }

  const durationMs = parseDurationMs(getText(todo, 'duration'));
  const hasDuration = durationMs !== null && Math.abs(durationMs) < MAX_DURATION_MS;
  const end = due ?? (hasDuration ? addDuration(start, durationMs) : null);
  if (end === null) {
    context.reportIssue('startAsDue');
    return start;
  }
  if (start.date !== end.date || start.time !== end.time) {
    context.reportIssue('startDate', formatProperties(todo, 'dtstart').join());
  }
  return end;
}
