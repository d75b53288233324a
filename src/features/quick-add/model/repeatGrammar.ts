import {repeatRuleSchema, type RepeatRule} from '../../../entities/reminder';
import {OUTSIDE_TITLE, type DayPeriod, type GrammarRule, type PhraseMeaning} from './phrase';
import {
  COUNT,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL,
  parseCount,
  parseWeekday,
  PERIOD,
  WEEKDAY,
} from './vocabulary';

const EVERY = '(?:every|each) ';
const LIST_SEPARATOR = '(?: ?[,/&+] ?(?:and )?| and | )';
const LIST_ITEM = `(?:${FULL_WEEKDAY}s|${WEEKDAY})`;
const NTH_WEEKDAY = `(?:first|second|third|fourth|last|[1-4](?:st|nd|rd|th)) ${WEEKDAY}`;
const WEEKDAY_LIST = `${LIST_ITEM}(?:${LIST_SEPARATOR}${LIST_ITEM})*`;
const CLOCK_TIME = '\\d{1,2}(?:(?:[:.]\\d\\d)? ?[ap]m|:\\d\\d)';
const DAY_NUMBER = '\\d{1,2}(?:st|nd|rd|th)';
const AND = '(?: and | ?& ?)';
const LAST_DAY_OF_MONTH = 31;

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const WORKDAYS = {kind: 'weekly', weekdays: [1, 2, 3, 4, 5]} satisfies RepeatRule;
const WEEKEND: RepeatRule = {kind: 'weekly', weekdays: [0, 6]};
const FORTNIGHTLY: RepeatRule = {kind: 'interval', intervalDays: 14};

const MEANING_BY_ADVERB: Record<string, PhraseMeaning> = {
  daily: {repeat: {kind: 'daily'}},
  everyday: {repeat: {kind: 'daily'}},
  nightly: {repeat: {kind: 'daily'}, period: 'night'},
  weekly: {repeat: 'weekly'},
  fortnightly: {repeat: FORTNIGHTLY},
  biweekly: {repeat: FORTNIGHTLY},
  monthly: {repeat: 'monthly'},
  quarterly: {repeat: 'unsupported'},
  hourly: {repeat: 'unsupported'},
  yearly: {repeat: 'yearly'},
  annually: {repeat: 'yearly'},
  weekdays: {repeat: WORKDAYS},
  weekends: {repeat: WEEKEND},
};

function buildRepeat(rule: RepeatRule): PhraseMeaning {
  return {repeat: repeatRuleSchema.safeParse(rule).success ? rule : 'unsupported'};
}

function parseInterval(count: number, unit: string): PhraseMeaning {
  if (unit === 'day' && count === 1) return {repeat: {kind: 'daily'}};
  if (unit === 'week' && count === 1) return {repeat: 'weekly'};
  if (unit === 'month' && count === 1) return {repeat: 'monthly'};
  if ((unit === 'year' && count === 1) || (unit === 'month' && count === 12))
    return {repeat: 'yearly'};
  const unitDays = {day: 1, week: 7, wk: 7, fortnight: 14}[unit];
  return unitDays
    ? buildRepeat({kind: 'interval', intervalDays: count * unitDays})
    : {repeat: 'unsupported'};
}

function listNamedWeekdays(list: string): number[] {
  return list
    .split(/\W+/)
    .map(parseWeekday)
    .filter(weekday => weekday >= 0);
}

function parseWeekdayList([list = '']: string[]): PhraseMeaning {
  return {repeat: {kind: 'weekly', weekdays: listNamedWeekdays(list)}};
}

function parseWeekdayExceptions([workdaysText, list = '']: string[]): PhraseMeaning {
  const exceptions = listNamedWeekdays(list);
  const weekdays = (workdaysText ? WORKDAYS.weekdays : ALL_WEEKDAYS).filter(
    weekday => !exceptions.includes(weekday),
  );
  return buildRepeat({kind: 'weekly', weekdays});
}

function parseWeekdayRange([firstName = '', lastName = '']: string[]): PhraseMeaning {
  const first = parseWeekday(firstName);
  const dayCount = ((parseWeekday(lastName) - first + 7) % 7) + 1;
  const weekdays = Array.from({length: dayCount}, (_, offset) => (first + offset) % 7);
  return {repeat: {kind: 'weekly', weekdays}};
}

/** Where two rules match at one index, the longer match wins, and then the earlier rule. */
export const REPEAT_RULES: readonly GrammarRule[] = [
  {
    pattern: '(daily|weekly|monthly)(?= (?:until|till|for \\d+) )',
    parse: ([adverb = '']) => MEANING_BY_ADVERB[adverb] ?? null,
  },
  {
    // These are also adjectives: "Send weekly report".
    pattern: `(${Object.keys(MEANING_BY_ADVERB).join('|')})`,
    parse: ([adverb = '']) => MEANING_BY_ADVERB[adverb] ?? null,
    positions: OUTSIDE_TITLE,
  },
  {
    pattern: `${EVERY}(?:(other|second)|(${COUNT})(?:nd|rd|th)?)? ?(day|week|wk|fortnight|month|quarter|year|hour|hr|h|minute|min)s?`,
    parse: ([other, count, unit = '']) => parseInterval(other ? 2 : parseCount(count || '1'), unit),
  },
  {
    pattern: `(?:daily|${EVERY}day|(weekdays|${EVERY}weekday)),? (?:except|but not|but) (?:on )?(${WEEKDAY_LIST})`,
    parse: parseWeekdayExceptions,
  },
  {
    pattern:
      `(?:twice|${COUNT} ?(?:times|x)) (?:daily|(?:a|per|each|every) day)|` +
      `(?:at )?${CLOCK_TIME}(?:, ${CLOCK_TIME})*,?${AND}(?:at )?${CLOCK_TIME}|` +
      `at \\d{1,2}${AND}\\d{1,2}(?: ?[ap]m)?|` +
      `(?:${EVERY}|on the )${DAY_NUMBER}${AND}(?:the )?${DAY_NUMBER}(?: of ${EVERY}month)?`,
    parse: () => ({repeat: 'compound'}),
  },
  {
    pattern: 'once (?:a|per) (day|week|fortnight|month|year)',
    parse: ([unit = '']) => parseInterval(1, unit),
  },
  {
    pattern: `${EVERY}(${PERIOD})`,
    parse: ([period]) => ({repeat: {kind: 'daily'}, period: period as DayPeriod}),
  },
  {
    pattern: `${EVERY}(?:week|work|working|business) ?day|on weekdays`,
    parse: () => ({repeat: WORKDAYS}),
  },
  {pattern: `${EVERY}weekend|(?:on|at) weekends`, parse: () => ({repeat: WEEKEND})},
  {
    pattern: `(?:${EVERY}|(?:weekly|${EVERY}week),? (?:on )?)(${WEEKDAY_LIST})`,
    parse: parseWeekdayList,
  },
  {
    pattern: `(${LIST_ITEM}(?:${LIST_SEPARATOR}${LIST_ITEM})+|${FULL_WEEKDAY}s)`,
    parse: parseWeekdayList,
  },
  {
    pattern: `(?:${EVERY})?(${WEEKDAY})(?: ?[-–] ?| to | through | thru )(${WEEKDAY})`,
    parse: parseWeekdayRange,
  },
  {
    pattern: `${EVERY}other (${WEEKDAY})`,
    parse: ([name = '']) => ({
      repeat: FORTNIGHTLY,
      date: {type: 'weekday', weekday: parseWeekday(name)},
    }),
  },
  {
    pattern: `(?:the )?${ORDINAL}(?: day)?(?: of)? ${EVERY}month|${EVERY}${ORDINAL}(?: of the month)?`,
    parse: ([first, second]) => buildRepeat({kind: 'monthly', dayOfMonth: Number(first || second)}),
  },
  {
    pattern:
      `(?:the )?(?:last day|end) of ${EVERY}month|${EVERY}last day of the month|` +
      `(?:monthly|${EVERY}month) on the last day`,
    parse: () => ({repeat: {kind: 'monthly', dayOfMonth: LAST_DAY_OF_MONTH}}),
  },
  {
    pattern: `(?:the )?first(?: day)? of ${EVERY}month|(?:monthly|${EVERY}month) on the first`,
    parse: () => ({repeat: {kind: 'monthly', dayOfMonth: 1}}),
  },
  {
    // "every 5 May": the date that follows is a phrase of its own.
    pattern: `every(?= (?:\\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH}|${MONTH} \\d))`,
    parse: () => ({repeat: 'yearly'}),
    positions: ['beforePhrase'],
  },
  {
    // No rule can express "every first Monday".
    pattern:
      `(?:${EVERY}|(?:monthly|${EVERY}month) on the )${NTH_WEEKDAY}(?: of the month)?|` +
      `(?:the )?${NTH_WEEKDAY} of (?:${EVERY}|the )month`,
    parse: () => ({repeat: 'unsupported'}),
  },
];
