import {createTestDevice} from '../../../../test/createTestDevice';
import {buildReminder, insertReminders} from '../../../entities/reminder';
import {parseSearchTerms} from '../../../shared/lib';
import {createActiveSource} from '../api/activeListQueries';
import {getGroupBoundaries} from '../model/dueGroups';

const PAGE_SIZE = 30;

async function createDeviceWith(reminders) {
  const device = await createTestDevice();
  const rows = reminders.map(fields => buildReminder({title: 'Untitled', createdAt: 0, ...fields}));
  await insertReminders(device.database, rows);
  return device;
}

function createSource(device, query = '') {
  const boundaries = getGroupBoundaries(device.getTimeContext());
  return createActiveSource(device.database, parseSearchTerms(query), boundaries);
}

async function listAllTitles(device, query = '') {
  const source = createSource(device, query);
  const titles = [];
  let rows = await source.selectRowsAfter(null, PAGE_SIZE);
  while (rows.length > 0) {
    titles.push(...rows.map(row => row.title));
    rows = await source.selectRowsAfter(rows.at(-1), PAGE_SIZE);
  }
  return titles;
}

describe('with tied due times and then undated reminders', () => {
  const titles = Array.from({length: 100}, (_, index) => `Reminder ${index}`);
  const reminders = titles.map((title, index) => ({
    title,
    dueAt: index < 65 ? Math.floor(index / 40) : null,
  }));

  it('pages through each reminder once', async () => {
    expect(await listAllTitles(await createDeviceWith(reminders))).toEqual(titles);
  });

  it.each([45, 70])('reads backward from row %i', async index => {
    const source = createSource(await createDeviceWith(reminders));
    const cursor = (await source.selectRowsAfter(null, 100))[index];

    const rows = await source.selectRowsUpTo(cursor, 10);

    expect(rows.map(row => row.title)).toEqual(titles.slice(index - 9, index + 1).reverse());
  });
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

it('counts the rest of each group up to its boundary', async () => {
  const dueTimes = ['11T08:00:00', '11T08:59:59', '11T09:00:00', '11T23:59:59', '12T00:00:00'];
  const source = createSource(
    await createDeviceWith([
      ...dueTimes.map(time => ({dueAt: Date.parse(`2027-01-${time}Z`)})),
      {dueAt: null},
      {dueAt: null},
    ]),
  );
  const rows = await source.selectRowsAfter(null, PAGE_SIZE);

  const counts = await Promise.all(rows.map(source.countSectionRowsAfter));

  expect(counts).toEqual([1, 0, 1, 0, 0, 1, 0]);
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
