import {EMPTY_TIMING, type Timing} from '../../../entities/reminder';
import {addDays, getDayDifference, type LocalDate} from '../../../shared/time';
import {
  findProperty,
  formatProperties,
  getText,
  listProperties,
  type CalendarComponent,
} from './calendarComponent';
import {readTime, readTimes, type CalendarTime, type CalendarZones} from './calendarTime';
import type {TodoContext} from './decodeContext';
import {iterateDates, parseRecurrence, type Recurrence} from './recurrence';
import {decodeRepeatRule} from './repeatRuleMapping';

const HALF_YEAR_DAYS = 182;

/** The occurrences of a repeat that other to-dos of the file stand for, by RECURRENCE-ID. */
export interface OccurrenceOverrides {
  completed: CalendarTime[];
  removed: CalendarTime[];
}

/** RFC 5545 applies a rule to DTSTART, and Tasks.org applies it to DUE. */
function selectRuleStart(
  recurrence: Recurrence,
  start: CalendarTime | null,
  due: CalendarTime,
): CalendarTime {
  if (start === null || start.date === due.date) return start ?? due;
  const {byday, bymonthday} = recurrence;
  if (byday.length + bymonthday.length === 0) return due;
  const endlessRecurrence = {...recurrence, interval: 1, count: undefined, until: undefined};
  const [, firstRuleDate] = iterateDates(endlessRecurrence, addDays(due.date, -1));
  return firstRuleDate === due.date ? due : start;
}

function findDate(dates: Iterable<LocalDate>, isMatch: (date: LocalDate) => boolean) {
  for (const date of dates) if (isMatch(date)) return date;
  return null;
}

/** True when the time is the same on the phone's clock in both winter and summer. */
function isPhoneWallClock(value: CalendarTime, zones: CalendarZones): boolean {
  return [0, HALF_YEAR_DAYS].every(
    dayCount =>
      zones.toPhoneTime({...value, date: addDays(value.date, dayCount)}).time === value.time,
  );
}

/**
 * Returns the first open occurrence with the rule that continues from it, or null when every
 * occurrence is completed or removed.
 */
function decodeSeries(
  todo: CalendarComponent,
  due: CalendarTime,
  recurrence: Recurrence,
  overrides: OccurrenceOverrides,
  {zones, today, reportIssue}: TodoContext,
): Timing | null {
  const start = readTime(findProperty(todo, 'dtstart'));
  const ruleStart = selectRuleStart(recurrence, start, due);
  const ruleNote = formatProperties(todo, 'rrule').join();

  // The dates below are dates of the rule. EXDATE and RECURRENCE-ID name an occurrence's start.
  const startShift = getDayDifference(zones.toPhoneTime(start ?? due).date, ruleStart.date);
  const toRuleDate = (value: CalendarTime) => addDays(zones.toPhoneTime(value).date, startShift);
  const exceptions = listProperties(todo, 'exdate');
  const removedDates = [...exceptions.flatMap(readTimes), ...overrides.removed].map(toRuleDate);
  const lastCompletedDate = overrides.completed.map(toRuleDate).sort().at(-1) ?? '';
  const openDate = findDate(
    iterateDates(recurrence, ruleStart.date),
    date => date > lastCompletedDate && !removedDates.includes(date),
  );
  if (openDate === null) return null;

  const openDue = {...due, date: addDays(due.date, getDayDifference(ruleStart.date, openDate))};
  const {date, time} = zones.toPhoneTime(openDue);
  const mapping = decodeRepeatRule(recurrence, ruleStart.date, getDayDifference(openDate, date));
  const hasEnd = recurrence.count !== undefined || recurrence.until !== undefined;
  const isFutureDate = (ruleDate: LocalDate) => ruleDate > openDate && ruleDate >= today;
  const hasEnded = hasEnd && !findDate(iterateDates(recurrence, ruleStart.date), isFutureDate);
  if (mapping === null || hasEnded) {
    reportIssue('unsupportedRepeat', ruleNote);
    return {date, time, repeatRule: null};
  }

  if (hasEnd) reportIssue('repeatEnd', ruleNote);
  if (mapping.addsShortMonths) reportIssue('repeatShortMonths', ruleNote);
  if (!isPhoneWallClock(openDue, zones))
    reportIssue('repeatTimeZone', `${ruleNote} (${due.time} ${due.zoneId})`);
  const skippedDates = removedDates.filter(isFutureDate).sort();
  if (skippedDates.length > 0) reportIssue('repeatExceptions', `EXDATE:${skippedDates.join()}`);
  return {date, time, repeatRule: mapping.rule};
}

function listRuleLines(todo: CalendarComponent): string[] {
  return ['rrule', 'exrule', 'rdate'].flatMap(name => formatProperties(todo, name));
}

/** Reports the to-do's rule, if it has one, as not carried over. */
export function decodeOneOffTiming(
  todo: CalendarComponent,
  due: CalendarTime | null,
  {zones, reportIssue}: TodoContext,
): Timing {
  for (const line of listRuleLines(todo)) reportIssue('unsupportedRepeat', line);
  return due === null ? EMPTY_TIMING : {...zones.toPhoneTime(due), repeatRule: null};
}

/** Returns null for a repeat without an open occurrence. */
export function decodeTiming(
  todo: CalendarComponent,
  due: CalendarTime | null,
  overrides: OccurrenceOverrides,
  context: TodoContext,
): Timing | null {
  const hasOneRule = listRuleLines(todo).length === 1;
  const recurrence = hasOneRule ? parseRecurrence(getText(todo, 'rrule')) : null;
  return due === null || recurrence === null
    ? decodeOneOffTiming(todo, due, context)
    : decodeSeries(todo, due, recurrence, overrides, context);
}
