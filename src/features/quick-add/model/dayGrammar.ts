import {
  addDays,
  buildLocalDate,
  findWeekdayOnOrAfter,
  getDateParts,
  getStartOfWeek,
  getWeekday,
} from '../../../shared/time';
import {
  AFTER_TITLE,
  OUTSIDE_TITLE,
  type ClockTime,
  type DateValue,
  type DayPeriod,
  type GrammarRule,
  type ParseContext,
  type PhraseMeaning,
} from './phrase';
import {COUNT, ORDINAL, parseCount, parseWeekday, PERIOD, WEEKDAY} from './vocabulary';

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;
/** A number before one of these words is not a quantity. */
const FUNCTION_WORD = '(?:with|in|at|for|about|to|on|and|re)';

function getDayOfNextWeek(weekday: number, {today, firstWeekday}: ParseContext): DateValue {
  const nextWeekStart = addDays(getStartOfWeek(today, firstWeekday), 7);
  return {type: 'date', date: findWeekdayOnOrAfter(nextWeekStart, weekday)};
}

/** Returns null for an impossible time. A leading zero, as in "07:30", marks the 24-hour clock. */
export function buildClockTime(hourText: string, minuteText: string): ClockTime | null {
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hour > 23 || minute > 59) return null;
  const isAmbiguous = hour <= 12 && !hourText.startsWith('0');
  return {hour, minute, isAmbiguous, hasMinutes: minuteText !== ''};
}

function parseTime([hourText = '', minuteText = '']: string[]): PhraseMeaning | null {
  const time = buildClockTime(hourText, minuteText);
  return time && {time};
}

function parseSpokenTime([fraction = '', first, second = '']: string[]): PhraseMeaning | null {
  const namedHour = parseCount(first || second);
  if (namedHour < 1 || namedHour > 12) return null;
  const hour = fraction === 'quarter to' ? namedHour - 1 || 12 : namedHour;
  const minute = {'half past': 30, 'quarter past': 15, 'quarter to': 45}[fraction] ?? 0;
  return {time: {hour, minute, isAmbiguous: true}};
}

function parseDayOfMonth([dayText]: string[]): PhraseMeaning | null {
  const day = Number(dayText);
  return day >= 1 && day <= 31 ? {date: {type: 'dayOfMonth', day}} : null;
}

function parseWeekdayPhrase([first, second = '']: string[]): PhraseMeaning {
  return {date: {type: 'weekday', weekday: parseWeekday(first || second)}};
}

function parseWeekend(_: string[], {today}: ParseContext): PhraseMeaning {
  const date = getWeekday(today) === SUNDAY ? today : findWeekdayOnOrAfter(today, SATURDAY);
  return {date: {type: 'date', date}};
}

function parsePeriod([period]: string[]): PhraseMeaning {
  return {period: period as DayPeriod};
}

/** Short forms of days and times, which chrono-node misses or cannot tell from ordinary words. */
export const DAY_RULES: readonly GrammarRule[] = [
  {pattern: `on (${WEEKDAY})|(?!(?:sun|sat)\\b)(${WEEKDAY})`, parse: parseWeekdayPhrase},
  {pattern: '(sun|sat)', parse: parseWeekdayPhrase, positions: ['lineEnd', 'beforePhrase']},
  {
    pattern: `(?:this coming|this|coming) (${WEEKDAY})|(${WEEKDAY}) this week`,
    parse: ([first, second = ''], {today}) => ({
      date: {type: 'date', date: findWeekdayOnOrAfter(today, parseWeekday(first || second))},
    }),
  },
  {
    pattern: `next (?:week (?:on )?)?(${WEEKDAY})|(${WEEKDAY}) next week`,
    parse: ([first, second = ''], context) => ({
      date: getDayOfNextWeek(parseWeekday(first || second), context),
    }),
  },
  {
    pattern: 'next week',
    parse: (_, {today}) => ({
      date: {type: 'date', date: findWeekdayOnOrAfter(addDays(today, 2), MONDAY)},
    }),
  },
  {pattern: 'next weekend', parse: (_, context) => ({date: getDayOfNextWeek(SATURDAY, context)})},
  {pattern: '(?:this|(?:at|on|over) the) weekend', parse: parseWeekend},
  {pattern: 'weekend', parse: parseWeekend, positions: ['lineEnd', 'beforePhrase']},
  {
    pattern: 'tom+or+ow|2moro|2morrow|tmw',
    parse: (_, {today}) => ({date: {type: 'date', date: addDays(today, 1)}}),
  },
  {pattern: `(?:on )?the ${ORDINAL}`, parse: parseDayOfMonth, positions: OUTSIDE_TITLE},
  {pattern: `(?:due|on|by) ${ORDINAL}`, parse: parseDayOfMonth, positions: AFTER_TITLE},
  {pattern: ORDINAL, parse: parseDayOfMonth, positions: ['afterPhrase']},
  {
    pattern: `this (${PERIOD})|tonight|tonite`,
    parse: ([period], {today}) => ({
      date: {type: 'date', date: today},
      period: (period || 'night') as DayPeriod,
    }),
  },
  {pattern: `(?:in the|at) (${PERIOD})s?`, parse: parsePeriod, positions: OUTSIDE_TITLE},
  {pattern: `(${PERIOD})s?`, parse: parsePeriod, positions: ['afterPhrase']},
  {
    pattern: '(?:the )?end of (?:the |this )?week',
    parse: (_, {today}) => ({date: {type: 'date', date: findWeekdayOnOrAfter(today, FRIDAY)}}),
  },
  {
    pattern: '(?:the )?last day of (?:the|this) month',
    parse: (_, {today}) => ({
      date: {type: 'date', date: buildLocalDate({...getDateParts(today), day: 31})},
    }),
  },
  {
    pattern: 'eod|(?:the )?end of (?:the )?day',
    parse: () => ({time: {hour: 17, minute: 0, isAmbiguous: false}}),
  },
  {
    pattern: `(?:at )?(half past|quarter past|quarter to) (${COUNT})|at (?!\\d)(${COUNT})`,
    parse: parseSpokenTime,
    positions: OUTSIDE_TITLE,
  },
  {
    pattern: `(?:at )?(?!\\d)(${COUNT}) ([ap])m`,
    parse: ([hour = '', meridiem]) => ({
      time: {
        hour: (parseCount(hour) % 12) + (meridiem === 'p' ? 12 : 0),
        minute: 0,
        isAmbiguous: false,
      },
    }),
  },
  {pattern: 'noon|midday', parse: () => ({time: {hour: 12, minute: 0, isAmbiguous: false}})},
  // The last minute of the named day, so that "friday midnight" stays on Friday.
  {
    pattern: 'midnight',
    parse: () => ({time: {hour: 23, minute: 59, isAmbiguous: false}}),
    positions: AFTER_TITLE,
  },
  {pattern: '(\\d\\d)h(\\d\\d)', parse: parseTime},
  {pattern: `(?:at |@ ?)(\\d{1,2})(?:\\.(\\d\\d))?(?= ${FUNCTION_WORD} )`, parse: parseTime},
  {pattern: '(?:at |@ ?)(\\d{1,2})(?:\\.?(\\d\\d))?', parse: parseTime, positions: OUTSIDE_TITLE},
  {
    pattern: '(?<=around |(?:alarm|reminder) for )(\\d{1,2})(?:\\.(\\d\\d))?',
    parse: parseTime,
    positions: ['lineEnd', 'beforePhrase'],
  },
  {
    pattern: `(\\d{1,2})(?:\\.(\\d\\d))?(?= *$| ${FUNCTION_WORD} )`,
    parse: parseTime,
    positions: ['afterPhrase'],
  },
];
