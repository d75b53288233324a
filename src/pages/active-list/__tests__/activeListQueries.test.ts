import {createTestDevice} from '../../../../test/createTestDevice';
import {buildReminder, insertReminders} from '../../../entities/reminder';
import {parseSearchTerms} from '../../../shared/lib';
import {countActiveReminders, listActiveReminders, PAGE_SIZE} from '../api/activeListQueries';
import {getGroupBoundaries} from '../model/dueGroups';

async function createDeviceWith(reminders) {
  const device = await createTestDevice();
  const rows = reminders.map(fields => buildReminder({title: 'Untitled', createdAt: 0, ...fields}));
  await insertReminders(device.database, rows);
  return device;
}

async function listAllTitles(device, query = '') {
  const titles = [];
  let page = await listActiveReminders(device.database, parseSearchTerms(query), null);
  while (page.length > 0) {
    titles.push(...page.map(row => row.title));
    page = await listActiveReminders(device.database, parseSearchTerms(query), page.at(-1));
  }
  return titles;
}

it('pages through tied due times and then undated reminders, each once', async () => {
  const titles = Array.from({length: 100}, (_, index) => `Reminder ${index}`);
  const device = await createDeviceWith(
    titles.map((title, index) => ({title, dueAt: index < 65 ? Math.floor(index / 40) : null})),
  );

  expect(await listAllTitles(device)).toEqual(titles);
});

it('reads one page of rows however many exist', async () => {
  const device = await createDeviceWith(Array.from({length: 500}, (_, dueAt) => ({dueAt})));
  device.platform.sqlDriver.resetCounters();

  await listActiveReminders(device.database, [], null);

  expect(device.platform.sqlDriver.getCounters().returnedRowCount).toBe(PAGE_SIZE);
});

it('leaves out done, deleted and inaccessible reminders', async () => {
  const device = await createDeviceWith([
    {title: 'Active'},
    {state: 'done'},
    {state: 'deleted'},
    {isAccessible: false},
  ]);

  expect(await listAllTitles(device)).toEqual(['Active']);
});

it('counts each group at its boundaries', async () => {
  const dueTimes = ['11T08:59:59', '11T09:00:00', '11T23:59:59', '12T00:00:00'];
  const device = await createDeviceWith([
    ...dueTimes.map(time => ({dueAt: Date.parse(`2027-01-${time}Z`)})),
    {dueAt: null},
  ]);
  const boundaries = getGroupBoundaries(device.getTimeContext());

  const counts = await countActiveReminders(device.database, [], boundaries);

  expect(counts).toEqual({overdue: 1, today: 2, upcoming: 1, undated: 1});
});

it.each([
  ['cafe', 'CAFÉ'],
  ['ёлка', 'ЕЛКА'],
  ['100%', '100% cotton'],
  ['a_b', 'a_b'],
  ["(it's", '(it’s late)'],
  ['gate code', 'Gate'],
])('finds %s', async (query, expectedTitle) => {
  const device = await createDeviceWith([
    ...['CAFÉ', 'ЕЛКА', '100% cotton', '1000', 'a_b', 'axb', '(it’s late)'].map(title => ({title})),
    {title: 'Gate', notes: 'The code is 4412'},
  ]);

  expect(await listAllTitles(device, query)).toEqual([expectedTitle]);
});
