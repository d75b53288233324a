import {getEndOfDay, getNextDateOfTime, toLocalDateTime, toTimestamp} from '..';

const formatUtc = timestamp => new Date(timestamp).toISOString();

it('moves a time that daylight saving skips forward by the gap', () => {
  const timestamp = toTimestamp({date: '2027-03-14', time: '02:30'}, 'America/New_York');

  expect(toLocalDateTime(timestamp, 'America/New_York').time).toBe('03:30');
});

it.each([
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['Australia/Sydney', '2027-04-04', '02:30', '2027-04-03T15:30:00.000Z'],
])('takes the first instance of a doubled time in %s', (timeZone, date, time, expected) => {
  expect(formatUtc(toTimestamp({date, time}, timeZone))).toBe(expected);
});

it('ends a day whose last hour is doubled at its second 23:59:59', () => {
  expect(formatUtc(getEndOfDay('2027-04-03', 'America/Santiago'))).toBe('2027-04-04T03:59:59.000Z');
});

it('uses the system zone when Intl rejects the zone name', () => {
  const timestamp = toTimestamp({date: '2027-01-11', time: '09:00'}, 'Unknown/Zone');

  expect(timestamp).toBe(new Date(2027, 0, 11, 9, 0).getTime());
});

it.each([
  ['09:01', '2027-01-11'],
  ['09:00', '2027-01-12'],
])('resolves %s at 09:00 to %s', (time, expectedDate) => {
  const context = {now: Date.parse('2027-01-11T09:00:00Z'), timeZone: 'Europe/London'};

  expect(getNextDateOfTime(time, context)).toBe(expectedDate);
});
