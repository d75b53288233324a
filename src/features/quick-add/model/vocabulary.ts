const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];

export const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)`;
export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|' +
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\\b';
export const PERIOD = '(?:morning|afternoon|evening|night)';
export const COUNT = `(?:\\d{1,4}|${NUMBER_WORDS.join('|')})`;
/** A day of the month, as in "the 5th" but not in "the 5th of May". */
export const ORDINAL = `(\\d{1,2})(?:st|nd|rd|th)(?! (?:of )?${MONTH})`;

/** 0 is Sunday. `name` is in lower case. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}

export function parseCount(text: string): number {
  return Number(text) || NUMBER_WORDS.indexOf(text) + 1;
}
