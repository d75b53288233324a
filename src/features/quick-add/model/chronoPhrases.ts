import {casual, Chrono, GB, type ParsedResult} from 'chrono-node/en';
import {
  buildLocalDate,
  getDateParts,
  getUtcMidnight,
  HOUR_MS,
  MINUTE_MS,
} from '../../../shared/time';
import {buildClockTime} from './dayGrammar';
import {addDuration} from './offsetGrammar';
import {AFTER_TITLE, type ParseContext, type Phrase, type PhraseMeaning} from './phrase';

// Without refiners, each result is one date or one time. They are filtered and combined here.
const MONTH_FIRST_PARSER = new Chrono({parsers: casual.parsers, refiners: []});
const DAY_FIRST_PARSER = new Chrono({parsers: GB.parsers, refiners: []});

const NOON_MS = 12 * HOUR_MS;
const MAX_YEAR = 2999;
/** chrono-node also reads "for 20 min" and "3 days" as offsets, which in a title are durations. */
const FUTURE_OFFSET =
  /^(?:in (?!a second)|within|next (?:month|year)$|(?:the )?day after)|(?:from now|later)$/i;
const NAMED_DAY = /^(?:today|tomorrow|tmrw?|end of .*month)$/i;

type ChronoMeaning = PhraseMeaning & Pick<Phrase, 'positions'>;

function writesMonthFirst(languageTag: string): boolean {
  const options = {month: 'numeric', day: 'numeric', timeZone: 'UTC'} as const;
  return /11\D+22/.test(
    new Intl.DateTimeFormat(languageTag, options).format(getUtcMidnight('2000-11-22')),
  );
}

/** Reads components, never `date()`, because Hermes' Date can have a stale zone. */
function readComponents({start}: ParsedResult) {
  const readValue = (name: Parameters<typeof start.get>[0]) => start.get(name) ?? 0;
  return {
    year: readValue('year'),
    month: readValue('month'),
    day: readValue('day'),
    hour: readValue('hour'),
    minute: readValue('minute'),
  };
}

function parseOffset(result: ParsedResult, context: ParseContext): PhraseMeaning | null {
  const {hour, minute, ...dateParts} = readComponents(result);
  if (!FUTURE_OFFSET.test(result.text) || !(dateParts.year <= MAX_YEAR)) return null;
  if (!result.start.isCertain('hour')) {
    return {date: {type: 'date', date: buildLocalDate(dateParts)}};
  }
  const dayOffsetMs = getUtcMidnight(buildLocalDate(dateParts)) - getUtcMidnight(context.today);
  return addDuration(dayOffsetMs + hour * HOUR_MS + minute * MINUTE_MS - NOON_MS, context);
}

function parseCalendarDate(result: ParsedResult, {today}: ParseContext): ChronoMeaning | null {
  const {year, month, day} = readComponents(result);
  if (year > MAX_YEAR) return null;
  const date = buildLocalDate({year: result.start.isCertain('year') ? year : 2000, month, day});
  if (getDateParts(date).day !== day || getDateParts(date).month !== month) return null;
  if (result.start.isCertain('year')) return date >= today ? {date: {type: 'date', date}} : null;
  if (result.text === '24/7') return null;
  // "1/2" is also a fraction.
  const positions = /^\d+\W\d+$/.test(result.text) ? AFTER_TITLE : undefined;
  return {date: {type: 'dayOfYear', month, day}, positions};
}

function parseTimeOfDay(result: ParsedResult): PhraseMeaning | null {
  const {hour, minute} = readComponents(result);
  if (/\d ?[ap]\.?m\b|in the|at night/i.test(result.text))
    return {time: {hour, minute, isAmbiguous: false}};
  const [, hourText, minuteText = ''] = /(\d{1,2})(?::(\d\d)| o.?clock)/i.exec(result.text) ?? [];
  const time = hourText ? buildClockTime(hourText, minuteText) : null;
  return time && {time};
}

function parseResult(result: ParsedResult, context: ParseContext): ChronoMeaning | null {
  const {start} = result;
  if (start.tags().has('result/relativeDate')) return parseOffset(result, context);
  if (start.isCertain('day') && start.isCertain('month')) {
    if (!/\d/.test(result.text) && !NAMED_DAY.test(result.text)) return null;
    const meaning = parseCalendarDate(result, context);
    return meaning && {...meaning, ...(start.isCertain('hour') && parseTimeOfDay(result))};
  }
  return start.isCertain('hour') ? parseTimeOfDay(result) : null;
}

function isNumericDate(result: ParsedResult): boolean {
  return result.start.tags().has('parser/SlashDateFormatParser');
}

/** Only numeric dates follow the locale: the day-first parser reads "April 15" as a year. */
function runChrono(text: string, {today, languageTag}: ParseContext): ParsedResult[] {
  // The reference is noon of the phone's date, as UTC. No result depends on the zone of Date.
  const reference = {instant: new Date(getUtcMidnight(today) + NOON_MS), timezone: 0};
  const results = MONTH_FIRST_PARSER.parse(text, reference);
  if (!results.some(isNumericDate) || writesMonthFirst(languageTag)) return results;
  return [
    ...results.filter(result => !isNumericDate(result)),
    ...DAY_FIRST_PARSER.parse(text, reference).filter(isNumericDate),
  ];
}

/** Finds calendar dates, times of day and offsets such as "in 20 min". Results can overlap. */
export function findChronoPhrases(text: string, context: ParseContext): Phrase[] {
  return runChrono(text, context).flatMap(result => {
    const meaning = parseResult(result, context);
    const end = result.index + result.text.trimEnd().length;
    return meaning ? [{...meaning, start: result.index, end}] : [];
  });
}
