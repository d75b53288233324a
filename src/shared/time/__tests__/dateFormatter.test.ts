import {createDateFormatter} from '..';

function createFormatter(settings = {}) {
  const defaults = {languageTag: 'en-GB', timeZone: 'UTC', uses24HourClock: true, firstWeekday: 1};
  return createDateFormatter({...defaults, ...settings}, '2027-01-11');
}

it("follows the phone's 12-hour setting", () => {
  const formatter = createFormatter({languageTag: 'en-US', uses24HourClock: false});

  expect(formatter.formatLocalTime('18:05')).toMatch(/^6:05\sPM$/);
});

it('writes the first hour of a 24-hour day as 00', () => {
  expect(createFormatter({languageTag: 'en-US'}).formatLocalTime('00:05')).toBe('00:05');
});

it.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-31', 'Sun 31 Jan'],
])('formats %s as %s', (date, expected) => {
  expect(createFormatter().formatRelativeLocalDate(date)).toBe(expected);
});

it('adds the year to a date in another year', () => {
  expect(createFormatter().formatDate('2028-01-31')).toContain('2028');
});

it("formats an instant in the phone's zone", () => {
  const formatter = createFormatter({timeZone: 'Asia/Tokyo'});

  expect(formatter.formatTimestamp(Date.parse('2027-01-11T18:00:00Z'))).toBe('Tomorrow 03:00');
});
