import {
  addDays,
  findWeekdayOnOrAfter,
  getTimeParts,
  HOUR_MS,
  MINUTE_MS,
  toLocalDateTime,
  toTimestamp,
} from '../../../shared/time';
import {OUTSIDE_TITLE, type GrammarRule, type ParseContext, type PhraseMeaning} from './phrase';
import {COUNT, parseCount, parseWeekday, WEEKDAY} from './vocabulary';

const MINUTE_COUNT_BY_WORD: Record<string, number> = {
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
};
const MINUTE_UNIT = 'min(?:ute)?s?';
const HOUR_UNIT = '(?:hour|hr)s?';

/** Returns the first wall-clock minute that stands for an instant `durationMs` or more ahead. */
export function addDuration(durationMs: number, {now, timeZone}: ParseContext): PhraseMeaning {
  const earliest = now - (now % MINUTE_MS) + Math.max(durationMs, MINUTE_MS);
  let timestamp = earliest;
  // A time in the hour that daylight saving doubles would be stored as its first instance.
  while (toTimestamp(toLocalDateTime(timestamp, timeZone), timeZone) < earliest)
    timestamp += MINUTE_MS;
  const {date, time} = toLocalDateTime(timestamp, timeZone);
  return {date: {type: 'date', date}, time: {...getTimeParts(time), isAmbiguous: false}};
}

function parseDuration([count = '', unit = '']: string[], context: ParseContext): PhraseMeaning {
  return addDuration(parseCount(count) * (unit.startsWith('h') ? HOUR_MS : MINUTE_MS), context);
}

function parseWeeksFromDay([count, day = '']: string[], {today}: ParseContext): PhraseMeaning {
  const startDate =
    {today, tomorrow: addDays(today, 1)}[day] ?? findWeekdayOnOrAfter(today, parseWeekday(day));
  return {date: {type: 'date', date: addDays(startDate, 7 * parseCount(count || '1'))}};
}

/** Offsets from now that chrono-node misses, or reads only in part. */
export const OFFSET_RULES: readonly GrammarRule[] = [
  {
    pattern: `in (${Object.keys(MINUTE_COUNT_BY_WORD).join('|')})([ -]five)? ${MINUTE_UNIT}`,
    parse: ([word = '', five], context) =>
      addDuration(((MINUTE_COUNT_BY_WORD[word] ?? 0) + (five ? 5 : 0)) * MINUTE_MS, context),
  },
  {
    pattern: `in (?:an hour and a half|(${COUNT}) and a half hours)`,
    parse: ([count], context) => addDuration((parseCount(count || '1') + 0.5) * HOUR_MS, context),
  },
  {
    pattern: `(?:after|(?<=(?:timer|alarm|reminder) )for) (${COUNT}) ?(${MINUTE_UNIT}|${HOUR_UNIT})`,
    parse: parseDuration,
    positions: OUTSIDE_TITLE,
  },
  {
    pattern:
      `(?<!(?:every|each|once|twice|times|days) )(?:in )?(?:a|(${COUNT})) weeks? (?:on|from) ` +
      `(today|tomorrow|${WEEKDAY})`,
    parse: parseWeeksFromDay,
  },
  {
    pattern: 'in a fortnight',
    parse: (_, {today}) => ({date: {type: 'date', date: addDays(today, 14)}}),
  },
];
