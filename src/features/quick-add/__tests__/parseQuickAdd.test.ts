import fc from 'fast-check';
import {validateDraft} from '../../../entities/reminder';
import {getToday} from '../../../shared/time';
import {parseQuickAdd} from '../model/parseQuickAdd';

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
function summarize(line: string, context = buildContext(), ignoredKeys = []) {
  const {title, timing} = parseQuickAdd(line, context, ignoredKeys);
  const due = [timing.date, timing.time].filter(Boolean).join(' ');
  return [title, due, Object.values(timing.repeatRule ?? {}).join(' ')].filter(Boolean).join(' | ');
}

/** Reads rows of the form "line => summary". */
const parseTable = (table: string) =>
  table
    .trim()
    .split('\n')
    .map(row => row.trim().split(' => '));

const DATES_AND_TIMES = parseTable(`
  Call mum tomorrow 6pm => Call mum | 2027-01-12 18:00
  tomorrow 6pm Call mum => Call mum | 2027-01-12 18:00
  6pm call mum tomorrow => call mum | 2027-01-12 18:00
  Call mum at 6 PM Tomorrow => Call mum | 2027-01-12 18:00
  Call mum, tomorrow, 6 p.m. => Call mum | 2027-01-12 18:00
  Call mum tmrw @6pm => Call mum | 2027-01-12 18:00
  Call mum tommorow @ 6 => Call mum | 2027-01-12 18:00
  Call mum (tomorrow) => Call mum | 2027-01-12
  Call mum tomorrow! => Call mum! | 2027-01-12
  Tomorrow: call mum => call mum | 2027-01-12
  Call mum - tomorrow => Call mum | 2027-01-12
  Call mum tomorrow about the car => Call mum about the car | 2027-01-12
  Pay bill today => Pay bill | 2027-01-11
  Pay bill the day after tomorrow => Pay bill | 2027-01-13
  Tea in 20 min => Tea | 2027-01-11 09:20
  in 20 mins Tea => Tea | 2027-01-11 09:20
  Tea in 20m => Tea | 2027-01-11 09:20
  Tea in 30 seconds => Tea | 2027-01-11 09:01
  Oven in half an hour => Oven | 2027-01-11 09:30
  Oven in an hour => Oven | 2027-01-11 10:00
  Oven in 1h 30m => Oven | 2027-01-11 10:30
  Oven in 1.5 hours => Oven | 2027-01-11 10:30
  Check in in 24 hours => Check in | 2027-01-12 09:00
  Chase invoice in 3 days => Chase invoice | 2027-01-14
  Chase invoice in two weeks at 10am => Chase invoice | 2027-01-25 10:00
  Chase invoice 2 days from now => Chase invoice | 2027-01-13
  Dentist in 6 months => Dentist | 2027-07-11
  Dentist next month => Dentist | 2027-02-11
  Dentist next week => Dentist | 2027-01-18
  Call mum fri 6pm => Call mum | 2027-01-15 18:00
  Dentist on Thursday at 2:30pm => Dentist | 2027-01-14 14:30
  Dentist thurs 2.30pm => Dentist | 2027-01-14 14:30
  Dentist tues 9.30 => Dentist | 2027-01-12 09:30
  Dentist wed 10 => Dentist | 2027-01-13 10:00
  Dentist this fri => Dentist | 2027-01-15
  Dentist next fri => Dentist | 2027-01-22
  Dentist friday next week => Dentist | 2027-01-22
  Report due friday => Report | 2027-01-15
  Report by Friday 5pm => Report | 2027-01-15 17:00
  Report monday => Report | 2027-01-18
  Report monday 4pm => Report | 2027-01-11 16:00
  Report monday 8am => Report | 2027-01-18 08:00
  Football sat 10am => Football | 2027-01-16 10:00
  Roast on sun with Ann => Roast with Ann | 2027-01-17
  Mow lawn this weekend => Mow lawn | 2027-01-16
  Mow lawn at the weekend => Mow lawn | 2027-01-16
  Mow lawn next weekend => Mow lawn | 2027-01-23
  Bins tonight => Bins | 2027-01-11 20:00
  Bins tonight at 8:30 => Bins | 2027-01-11 20:30
  Run tomorrow morning => Run | 2027-01-12 09:00
  Run tomorrow morning at 6 => Run | 2027-01-12 06:00
  Run tomorrow at 6 in the morning => Run | 2027-01-12 06:00
  Run this evening => Run | 2027-01-11 18:00
  Drinks friday night => Drinks | 2027-01-15 20:00
  Drinks friday evening 7:30 => Drinks | 2027-01-15 19:30
  Lunch at noon => Lunch | 2027-01-11 12:00
  Lunch at 12 with Sam => Lunch with Sam | 2027-01-11 12:00
  Essay friday midnight => Essay | 2027-01-15 23:59
  Pick up kids 3:30 => Pick up kids | 2027-01-11 15:30
  Flight 05:30 => Flight | 2027-01-12 05:30
  Train 18:05 => Train | 2027-01-11 18:05
  Train at 1805 => Train | 2027-01-11 18:05
  Train 18h05 => Train | 2027-01-11 18:05
  Train 605pm => Train | 2027-01-11 18:05
  Tea at 4 o'clock => Tea | 2027-01-11 16:00
  Pills 8am => Pills | 2027-01-12 08:00
  Backup 12am => Backup | 2027-01-12 00:00
  Plumber tomorrow 2-4pm => Plumber | 2027-01-12 14:00
  MOT 5 May => MOT | 2027-05-05
  MOT May 5th 10:30 => MOT | 2027-05-05 10:30
  MOT on the 5th of May => MOT | 2027-05-05
  MOT sat 6 march => MOT | 2027-03-06
  MOT by April 15 => MOT | 2027-04-15
  MOT Wed., Jan. 20 => MOT | 2027-01-20
  MOT 5 May 14:00 => MOT | 2027-05-05 14:00
  Dec 31 11:59pm cheer => cheer | 2027-12-31 23:59
  Send deck before friday => Send deck | 2027-01-15
  Send deck by EOD => Send deck | 2027-01-11 17:00
  Send deck by the end of the week => Send deck | 2027-01-15
  Call plumber at five => Call plumber | 2027-01-11 17:00
  Call plumber at half past 5 => Call plumber | 2027-01-11 17:30
  Taxi tonight at 1 => Taxi | 2027-01-12 01:00
  Taxi friday night at 1 => Taxi | 2027-01-16 01:00
  Tax 25/12 => Tax | 2027-12-25
  MOT 3 jan => MOT | 2028-01-03
  MOT 11 jan => MOT | 2027-01-11
  Party 29 feb => Party | 2028-02-29
  Passport 5 May 2031 => Passport | 2031-05-05
  Passport 2027-03-04 => Passport | 2027-03-04
  Passport 2027-03-04 14:00 => Passport | 2027-03-04 14:00
  Tax on 3/4 with Ann => Tax with Ann | 2027-04-03
  Tax 3.4.2027 => Tax | 2027-04-03
  Card on the 15th => Card | 2027-01-15
  Card on the 3rd at 9am => Card | 2027-02-03 09:00
  Card friday the 15th => Card | 2027-01-15
  Invoice end of month => Invoice | 2027-01-31
  Invoice by the end of the month => Invoice | 2027-01-31
  Invoice on the last day of the month => Invoice | 2027-01-31
  Oven in an hour and a half => Oven | 2027-01-11 10:30
  Oven in twenty minutes => Oven | 2027-01-11 09:20
  Oven in forty five minutes => Oven | 2027-01-11 09:45
  Oven after 20 min => Oven | 2027-01-11 09:20
  Dentist a week on friday => Dentist | 2027-01-22
  Dentist a week from tomorrow => Dentist | 2027-01-19
  Dentist in 2 weeks on friday => Dentist | 2027-01-29
  Dentist in a fortnight => Dentist | 2027-01-25
  Call plumber at five pm => Call plumber | 2027-01-11 17:00
  Call plumber at quarter to 5 => Call plumber | 2027-01-11 16:45
  Call plumber at quarter to 1 => Call plumber | 2027-01-11 12:45
  Call plumber around 5 => Call plumber | 2027-01-11 17:00
  Call plumber after 5pm => Call plumber | 2027-01-11 17:00
  Taxi tonight at 12:30 => Taxi | 2027-01-12 00:30
  Wake up 6:30 => Wake up | 2027-01-12 06:30
  Breakfast at 6 tomorrow => Breakfast | 2027-01-12 06:00
  Dinner friday at 7 => Dinner | 2027-01-15 19:00
  Buy dinner at 11am => Buy dinner | 2027-01-11 11:00
`);

const REQUESTS = parseTable(`
  Remind me to call mum => Call mum
  Remind me to call mum tomorrow => Call mum | 2027-01-12
  remind me at 5 to call mum => call mum | 2027-01-11 17:00
  Please remind me to pay rent on the 1st => Pay rent | 2027-02-01
  Remind me that the bins go out on thursday => The bins go out | 2027-01-14
  Remind me about iPhone repair => iPhone repair
  Remind me in 10 min => Remind me | 2027-01-11 09:10
  Reminder: call bank tomorrow => Call bank | 2027-01-12
  Set a reminder for tomorrow to call bank => Call bank | 2027-01-12
  Don’t forget to buy milk => Buy milk
  Set alarm for 7am => Set alarm | 2027-01-12 07:00
  Set alarm for 6:30 => Set alarm | 2027-01-12 06:30
  Alarm for 7 tomorrow => Alarm | 2027-01-12 07:00
  Tea timer for 20 min => Tea timer | 2027-01-11 09:20
  Dentist appointment for tomorrow at 3pm => Dentist appointment | 2027-01-12 15:00
`);

const REPEATS = parseTable(`
  Bins every thu 7pm => Bins | 2027-01-14 19:00 | weekly 4
  7pm every Thursday Bins => Bins | 2027-01-14 19:00 | weekly 4
  Bins thursdays at 7pm => Bins | 2027-01-14 19:00 | weekly 4
  Bins every thursday night => Bins | 2027-01-14 20:00 | weekly 4
  Bins weekly on thu => Bins | 2027-01-14 | weekly 4
  Bins every week => Bins | 2027-01-11 | weekly 1
  Bins every other thu => Bins | 2027-01-14 | interval 14
  Bins every 2 weeks on thursday => Bins | 2027-01-14 | interval 14
  Bins fortnightly => Bins | 2027-01-11 | interval 14
  Gym mon wed fri 7:30 => Gym | 2027-01-13 07:30 | weekly 1,3,5
  7:30 Gym mon wed fri => Gym | 2027-01-13 07:30 | weekly 1,3,5
  Gym every Mon, Wed, and Fri at 6pm => Gym | 2027-01-11 18:00 | weekly 1,3,5
  Gym mon/wed/fri => Gym | 2027-01-11 | weekly 1,3,5
  Gym weekly on tue & thu => Gym | 2027-01-12 | weekly 2,4
  Gym on tuesdays and thursdays => Gym | 2027-01-12 | weekly 2,4
  Gym mon-thu 7am => Gym | 2027-01-12 07:00 | weekly 1,2,3,4
  Standup every weekday at 9 => Standup | 2027-01-12 09:00 | weekly 1,2,3,4,5
  every weekday at 9 Standup => Standup | 2027-01-12 09:00 | weekly 1,2,3,4,5
  at 9 Standup every weekday => Standup | 2027-01-12 09:00 | weekly 1,2,3,4,5
  Standup weekdays 9:15 => Standup | 2027-01-11 09:15 | weekly 1,2,3,4,5
  Long run every weekend => Long run | 2027-01-16 | weekly 0,6
  Pills daily 8am => Pills | 2027-01-12 08:00 | daily
  Pills everyday at 10pm => Pills | 2027-01-11 22:00 | daily
  Pills every night at 10 => Pills | 2027-01-11 22:00 | daily
  Pills every morning => Pills | 2027-01-12 09:00 | daily
  Pills once a day => Pills | 2027-01-11 | daily
  Pills every day from friday => Pills | 2027-01-15 | daily
  Pills every day starting tomorrow 8am => Pills | 2027-01-12 08:00 | daily
  Filter every 90 days => Filter | 2027-01-11 | interval 90
  every 90 days Filter => Filter | 2027-01-11 | interval 90
  Plants every three days => Plants | 2027-01-11 | interval 3
  Plants every other day => Plants | 2027-01-11 | interval 2
  Haircut every 6 weeks starting 1 feb => Haircut | 2027-02-01 | interval 42
  Rent monthly on the 31st => Rent | 2027-01-31 | monthly 31
  monthly on the 31st Rent => Rent | 2027-01-31 | monthly 31
  on the 31st Rent monthly => Rent | 2027-01-31 | monthly 31
  monthly Rent on the 31st => Rent | 2027-01-31 | monthly 31
  Rent on the 1st of every month => Rent | 2027-02-01 | monthly 1
  Rent first of each month 9am => Rent | 2027-02-01 09:00 | monthly 1
  Rent due 1st monthly => Rent | 2027-02-01 | monthly 1
  Rent every 15th => Rent | 2027-01-15 | monthly 15
  Rent last day of every month => Rent | 2027-01-31 | monthly 31
  Rent 31st every month => Rent | 2027-01-31 | monthly 31
  Pills every day except sunday => Pills | 2027-01-11 | weekly 1,2,3,4,5,6
  Gym every weekday except mon and fri => Gym | 2027-01-12 | weekly 2,3,4
  Pills daily until 20 jan => Pills until 20 jan | 2027-01-11 | daily
  Plants every 2 wks => Plants | 2027-01-11 | interval 14
  Bins once a week on thursday => Bins | 2027-01-14 | weekly 4
  Rent every month => Rent | 2027-01-11 | monthly 11
  Ann's birthday every year on 5 May => Ann's birthday | 2027-05-05 | yearly 5 5
  Ann's birthday every 5th May => Ann's birthday | 2027-05-05 | yearly 5 5
  Ann's birthday every May 5 => Ann's birthday | 2027-05-05 | yearly 5 5
  Insurance 3/4 annually => Insurance | 2027-04-03 | yearly 4 3
  Leap party 29 feb yearly => Leap party | 2027-02-28 | yearly 2 29
`);

const TITLES_WITH_DATE_WORDS = parseTable(`
  Buy 2 apples tomorrow => Buy 2 apples | 2027-01-12
  Tomorrow 2 apples => 2 apples | 2027-01-12
  Buy sun cream tomorrow => Buy sun cream | 2027-01-12
  Email May friday => Email May | 2027-01-15
  Test the smoke alarm at 5 => Test the smoke alarm | 2027-01-11 17:00
  Buy breakfast cereal at 4 => Buy breakfast cereal | 2027-01-11 16:00
  Pay 5 feb 20 quid => Pay 20 quid | 2027-02-05
  Pay 12.50 tomorrow => Pay 12.50 | 2027-01-12
  Send weekly report friday => Send weekly report | 2027-01-15
  Morning run tomorrow => Morning run | 2027-01-12
  Movie night friday => Movie night | 2027-01-15
  Book table for friday tomorrow => Book table for friday | 2027-01-12
  Prepare Monday meeting tomorrow => Prepare Monday meeting | 2027-01-12
  Meditate for 20 min at 7pm => Meditate for 20 min | 2027-01-11 19:00
  Watch "Friday Night Lights" tomorrow => Watch "Friday Night Lights" | 2027-01-12
  Ann's 30th tomorrow => Ann's 30th | 2027-01-12
  🎂 İstanbul'a git tomorrow => 🎂 İstanbul'a git | 2027-01-12
  לקנות חלב tomorrow 6pm => לקנות חלב | 2027-01-12 18:00
`);

const PLAIN_TITLES = `
  Buy 2 apples
  Sun cream
  Email May
  Sit in the sun
  Update sat nav
  Study for SAT
  March in the parade
  March 4 miles
  Book table for friday at 7pm
  Call any day except friday
  Rest after 20 min of work
  Remind Ann to pay
  Reminder of the day
  Work 3 days a week from monday
  Call April about August
  Get the Sunday papers
  Black Friday deals
  Prepare tomorrow's slides
  Weekly report
  Pay monthly rent
  Buy Daily Mail
  Weekend bag
  Midnight snack
  Good morning text
  Buy 1/2 pint of cream
  Find a gym open 24/7
  Look at 5 houses
  Keys at 12 Oak Street
  Go to the 3rd floor
  Read chapter 12
  Read pages 10-12
  Pay 12.50
  Update to 1.2.3
  Call 020 7946 0958
  Order 2m cable
  Run for 30 minutes
  Book 3 days off
  Do it now
  Sign in a second account
  Look at five houses
  Log in 5 times
  Notes from yesterday
  Receipt 3/4/2020
  Party 31 feb
  Meet at 25:00
  Check every window
  Get a second opinion
  Monitor the wedding budget
  Move meeting from mon to fri
  Read https://example.org/2027-03-04/today
  Mail friday@example.org
`
  .trim()
  .split(/\n\s*/);

describe.each([
  ['dates and times', DATES_AND_TIMES],
  ['repeats', REPEATS],
  ['requests in a full sentence', REQUESTS],
  ['titles with date words', TITLES_WITH_DATE_WORDS],
])('%s', (_, rows) => {
  it.each(rows)('%s', (line, expectedSummary) => {
    expect(summarize(line)).toBe(expectedSummary);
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
  expect(summarize(line)).toBe(line);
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
    expect(summarize(line, buildContext(overrides))).toBe(expectedSummary);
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
    expect(summarize('Bins Every Thu 7pm', buildContext(), ['every thu'])).toBe(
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
