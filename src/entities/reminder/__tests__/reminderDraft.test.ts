import {normalizeTitle, validateDraft} from '..';

const buildRepeatFields = repeatRule => ({timing: {date: '2027-01-11', time: null, repeatRule}});

it.each([
  ['a blank title', {title: ' \n '}, {title: 'Title required'}],
  ['251 title characters', {title: 'a'.repeat(251)}, {title: expect.stringContaining('250')}],
  ['10,001 characters', {notes: 'a'.repeat(10_001)}, {notes: expect.stringContaining('10000')}],
  [
    'a repeat without a date',
    {timing: {date: null, time: null, repeatRule: {kind: 'daily'}}},
    {timing: expect.stringContaining('needs a date')},
  ],
  [
    'no weekday',
    buildRepeatFields({kind: 'weekly', weekdays: []}),
    {timing: 'Pick at least one weekday.'},
  ],
  [
    'day 32',
    buildRepeatFields({kind: 'monthly', dayOfMonth: 32}),
    {timing: 'Enter a day from 1 to 31.'},
  ],
  [
    '366 days',
    buildRepeatFields({kind: 'interval', intervalDays: 366}),
    {timing: 'Enter a number of days from 1 to 365.'},
  ],
])('refuses %s', (_description, fields, expectedErrors) => {
  expect(validateDraft(fields)).toEqual(expectedErrors);
});

it('accepts a title of 250 emoji', () => {
  expect(validateDraft({title: '🌱'.repeat(250)})).toEqual({});
});

it('trims a pasted title and joins its lines', () => {
  expect(normalizeTitle('  Water \r\nplants\t')).toBe('Water plants');
});
