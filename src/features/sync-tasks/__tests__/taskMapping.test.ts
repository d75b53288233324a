import {buildSchedule, getTiming} from '../../../entities/reminder';
import {decodeTask} from '../lib/decodeTask';
import {encodeTask} from '../lib/encodeTask';
import {buildTaskSnapshot} from '../model/taskSnapshot';

const ZONES = [
  'Pacific/Honolulu',
  'America/St_Johns',
  'UTC',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

function readTiming(fields, timeZone) {
  const task = {title: 'Run', description: '', repeatMode: 0, doneAt: null, ...fields};
  const {schedule} = decodeTask(buildTaskSnapshot(task, null, timeZone), timeZone);
  return getTiming(schedule, timeZone);
}

function transferTiming(timing, writerZone, readerZone) {
  const values = {
    title: 'Run',
    notes: '',
    isDone: false,
    schedule: buildSchedule(timing, writerZone),
  };
  return readTiming(encodeTask(values, writerZone), readerZone);
}

describe('a date without a time', () => {
  const timing = {date: '2027-01-11', time: null, repeatRule: null};

  it.each(ZONES)('is the same day in every zone when written in %s', writerZone => {
    expect(ZONES.map(zone => transferTiming(timing, writerZone, zone))).toEqual(
      ZONES.map(() => timing),
    );
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('is the same day within %s', zone => {
    expect(transferTiming(timing, zone, zone)).toEqual(timing);
  });
});

it('keeps the instant of a one-off with a time', () => {
  const timing = {date: '2027-01-11', time: '23:59', repeatRule: null};

  expect(transferTiming(timing, 'UTC', 'Asia/Tokyo')).toMatchObject({
    date: '2027-01-12',
    time: '08:59',
  });
});

it('keeps a repeat’s time on the day that daylight saving skips it', () => {
  const timing = {date: '2027-03-28', time: '01:30', repeatRule: {kind: 'daily'}};

  expect(transferTiming(timing, 'Europe/London', 'Asia/Tokyo')).toEqual(timing);
});

it.each([
  [{repeatAfterSeconds: 86_400}, {kind: 'daily'}],
  [{repeatAfterSeconds: 604_800}, {kind: 'weekly', weekdays: [1]}],
  [{repeatAfterSeconds: 259_200}, {kind: 'interval', intervalDays: 3}],
  [
    {repeatAfterSeconds: 0, repeatMode: 1},
    {kind: 'monthly', dayOfMonth: 11},
  ],
  [{repeatAfterSeconds: 3600}, null],
  [{repeatAfterSeconds: 86_400, repeatMode: 2}, null],
  [{repeatAfterSeconds: 86_400 * 400}, null],
])('reads the web’s repeat %j as %j', (fields, expectedRule) => {
  const dueAt = Date.parse('2027-01-11T18:00:00Z');

  expect(readTiming({dueAt, ...fields}, 'UTC').repeatRule).toEqual(expectedRule);
});

it('reads a due date in the year 9999 as no date', () => {
  const fields = {dueAt: Date.parse('9999-12-31T23:59:59Z'), repeatAfterSeconds: 0};

  expect(readTiming(fields, 'Asia/Tokyo').date).toBeNull();
});
