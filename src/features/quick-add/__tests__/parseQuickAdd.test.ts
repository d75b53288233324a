import fc from 'fast-check';
import {validateDraft} from '../../../entities/reminder';
import {getToday} from '../../../shared/time';
import {parseQuickAdd} from '../model/parseQuickAdd';
import {DATES_AND_TIMES} from './examples/datesAndTimes';
import {REPEATS} from './examples/repeats';
import {PLAIN_TITLES, REQUESTS, TITLES_WITH_DATE_WORDS} from './examples/titles';

/** The default is Monday 11 January 2027, 09:00 in London. */
function buildContext({time = '2027-01-11T09:00:00Z', ...overrides} = {}) {
  const settings = {
    timeZone: 'Europe/London',
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  const context = {now: Date.parse(time), ...settings, ...overrides};
  return {...context, today: getToday(context)};
}

/** Returns "title | date time | rule values", and omits the empty parts. */
function summarizeLine(line: string, context = buildContext(), ignoredKeys = []) {
  const {title, timing} = parseQuickAdd(line, context, ignoredKeys);
  const due = [timing.date, timing.time].filter(Boolean).join(' ');
  return [title, due, Object.values(timing.repeatRule ?? {}).join(' ')].filter(Boolean).join(' | ');
}

describe.each([
  ['dates and times', DATES_AND_TIMES],
  ['repeats', REPEATS],
  ['requests in a full sentence', REQUESTS],
  ['titles with date words', TITLES_WITH_DATE_WORDS],
])('%s', (_, rows) => {
  it.each(rows)('%s', (line, expectedSummary) => {
    expect(summarizeLine(line)).toBe(expectedSummary);
  });

  it('gives the same timing in upper case, with extra spaces', () => {
    const listTimings = transform =>
      rows.map(([line]) => [line, parseQuickAdd(transform(line), buildContext()).timing]);
    expect(listTimings(line => ` ${line.toUpperCase().replaceAll(' ', '  ')} `)).toEqual(
      listTimings(line => line),
    );
  });
});

it.each(PLAIN_TITLES)('keeps "%s" as a title without a date', line => {
  expect(summarizeLine(line)).toBe(line);
});

it.each([
  'every 2 hours',
  'every 12h',
  'every 3 months',
  'every 400 days',
  'every first monday',
  'last friday of the month',
])('reports "%s" as a repeat that it cannot set', text => {
  expect(parseQuickAdd(`Check ${text}`, buildContext())).toMatchObject({
    title: `Check ${text}`,
    timing: {date: null},
    unsupportedRepeat: {text, needsSeveralReminders: false},
  });
});

it.each([
  'twice daily',
  '3 times a day',
  'at 8am and 8pm',
  '8:00, 14:00 and 20:00',
  'at 8 and 20',
  'on the 1st and 15th of every month',
])('reports "%s" as the work of several reminders, and picks none of them', text => {
  expect(parseQuickAdd(`Pills ${text}`, buildContext())).toMatchObject({
    title: `Pills ${text}`,
    timing: {date: null},
    unsupportedRepeat: {text, needsSeveralReminders: true},
  });
});

it.each([
  ['Antibiotics every day 8am for 7 days', true],
  ['Physio every monday for six weeks', true],
  ['Pills daily until 20 jan', true],
  ['Meditate for 20 min every day', false],
  ['Fast until 2pm every monday', false],
  ['Pack for 3 days tomorrow', false],
])('reports whether "%s" gives a repeat an end', (line, isExpected) => {
  expect(parseQuickAdd(line, buildContext()).hasIgnoredRepeatEnd).toBe(isExpected);
});

describe('context', () => {
  it.each([
    ['month-first locales', 'Tax 3/4', {languageTag: 'en-US'}, 'Tax | 2027-03-04'],
    ['day-first locales', 'Tax 3/4', {languageTag: 'de-DE'}, 'Tax | 2027-04-03'],
    [
      "the phone's date",
      'Tea tomorrow',
      {time: '2027-01-11T20:00:00Z', timeZone: 'Asia/Tokyo'},
      'Tea | 2027-01-13',
    ],
    ["the phone's time", 'Tea in 20 min', {timeZone: 'Asia/Kolkata'}, 'Tea | 2027-01-11 14:50'],
    ['midnight', 'Tea in 20 min', {time: '2027-01-11T23:50:00Z'}, 'Tea | 2027-01-12 00:10'],
    ['a skipped hour', 'Tea in 1 hour', {time: '2027-03-28T00:30:00Z'}, 'Tea | 2027-03-28 02:30'],
    ['a doubled hour', 'Tea in 20 min', {time: '2027-10-31T00:50:00Z'}, 'Tea | 2027-10-31 02:00'],
    [
      'a passed morning hour',
      'Call at 8',
      {time: '2027-01-11T15:00:00Z'},
      'Call | 2027-01-11 20:00',
    ],
    ['a late evening', 'Bins tonight', {time: '2027-01-11T21:10:00Z'}, 'Bins | 2027-01-11 22:00'],
    [
      'a short month',
      'Rent monthly on the 31st',
      {time: '2027-02-10T09:00:00Z'},
      'Rent | 2027-02-28 | monthly 31',
    ],
    ["a month's end", 'Chase in 1 month', {time: '2027-01-31T09:00:00Z'}, 'Chase | 2027-02-28'],
  ])('follows %s', (_, line, overrides, expectedSummary) => {
    expect(summarizeLine(line, buildContext(overrides))).toBe(expectedSummary);
  });
});

describe('phrases', () => {
  it('gives the range and chip of each recognized phrase', () => {
    expect(parseQuickAdd('Bins every thu at 7pm', buildContext()).phrases).toEqual([
      {start: 5, end: 14, kind: 'repeat', key: 'every thu'},
      {start: 15, end: 21, kind: 'due', key: 'at 7pm'},
    ]);
  });

  it('keeps an ignored phrase in the title', () => {
    expect(summarizeLine('Bins Every Thu 7pm', buildContext(), ['every thu'])).toBe(
      'Bins Every Thu | 2027-01-11 19:00',
    );
  });
});

it('gives a valid timing for any mix of date words', () => {
  const words = [...DATES_AND_TIMES, ...REPEATS].flatMap(([line]) => line.split(' '));
  const lines = fc.array(
    fc.oneof(fc.constantFrom(...words), fc.nat(99_999_999).map(String), fc.nat(40).map(String)),
    {maxLength: 8},
  );
  const property = fc.property(lines, lineWords => {
    const {timing} = parseQuickAdd(lineWords.join(' '), buildContext());
    expect(validateDraft({timing})).toEqual({});
    expect(`${timing.date ?? '2027-01-11'} ${timing.time ?? '00:00'}`).toMatch(
      /^2\d{3}-\d\d-\d\d ([01]\d|2[0-3]):[0-5]\d$/,
    );
  });
  fc.assert(property, {seed: 1, numRuns: 2000});
});
