import {createTestDevice} from '../../../../test/createTestDevice';
import {insertCompletions} from '../../../entities/completion';
import {buildReminder, insertReminders} from '../../../entities/reminder';
import {parseSearchTerms} from '../../../shared/lib';
import {FIRST_WINDOW_REQUEST, readListWindow} from '../../../shared/paging';
import {DAY_MS} from '../../../shared/time';
import {createHistorySource} from '../api/historyQueries';

const PAGE_SIZE = 30;
const NOW = Date.parse('2027-01-11T09:00:00Z');

/** Inserts one reminder and one completion for each element of `rows`. */
async function createDeviceWith(rows) {
  const device = await createTestDevice();
  const pairs = rows.map(({completedAt = NOW, onTime = true, reopenedAt = null, ...fields}) => {
    const reminder = buildReminder({title: 'Untitled', createdAt: 0, state: 'done', ...fields});
    const {id} = reminder;
    return {
      reminder,
      completion: {id, reminderId: id, dueAt: null, completedAt, onTime, reopenedAt},
    };
  });
  await insertReminders(
    device.database,
    pairs.map(pair => pair.reminder),
  );
  await insertCompletions(
    device.database,
    pairs.map(pair => pair.completion),
  );
  return device;
}

function createSource(device, {query = '', filter = 'all', timeZone = 'UTC'} = {}) {
  return createHistorySource(device.database, {terms: parseSearchTerms(query), filter}, timeZone);
}

async function listAllTitles(device, options = {}) {
  const source = createSource(device, options);
  const titles = [];
  let entries = await source.selectRowsAfter(null, PAGE_SIZE);
  while (entries.length > 0) {
    titles.push(...entries.map(entry => entry.title));
    entries = await source.selectRowsAfter(entries.at(-1), PAGE_SIZE);
  }
  return titles;
}

async function listHeadings(device, options = {}) {
  const {items} = await readListWindow(createSource(device, options), FIRST_WINDOW_REQUEST);
  return items.filter(item => item.type === 'heading').map(item => [item.section, item.rowCount]);
}

it('lists the newest completion first', async () => {
  const device = await createDeviceWith([
    {title: 'Older', completedAt: NOW - 1},
    {title: 'Newer', completedAt: NOW},
  ]);

  expect(await listAllTitles(device)).toEqual(['Newer', 'Older']);
});

it('pages through tied completion times, each once', async () => {
  const titles = Array.from({length: 100}, (_, index) => `Reminder ${index}`);
  const device = await createDeviceWith(titles.map(title => ({title})));

  expect((await listAllTitles(device)).sort()).toEqual([...titles].sort());
});

it('reads backward through tied completion times', async () => {
  const times = Array.from({length: 20}, (_, index) => NOW - Math.floor(index / 8));
  const source = createSource(await createDeviceWith(times.map(completedAt => ({completedAt}))));
  const entries = await source.selectRowsAfter(null, PAGE_SIZE);

  expect(await source.selectRowsUpTo(entries[12], 10)).toEqual(entries.slice(3, 13).reverse());
});

it('leaves out reopened completions, and deleted and inaccessible reminders', async () => {
  const device = await createDeviceWith([
    {title: 'Listed'},
    {reopenedAt: NOW},
    {state: 'deleted'},
    {isAccessible: false},
  ]);

  expect(await listAllTitles(device)).toEqual(['Listed']);
});

it.each([
  ['onTime', 'Punctual'],
  ['late', 'Delayed'],
])('applies the %s filter', async (filter, expectedTitle) => {
  const device = await createDeviceWith([{title: 'Punctual'}, {title: 'Delayed', onTime: false}]);

  expect(await listAllTitles(device, {filter})).toEqual([expectedTitle]);
});

it.each([
  ['CAFE', 'Café order'],
  ['ёлка', 'Купить ЕЛКАМ свет'],
  ['%', '100% juice'],
  ['_', 'snake_case'],
  ["o'b (", 'Call O’Brien (dentist)'],
])('finds "%s" in "%s" only', async (query, title) => {
  const device = await createDeviceWith([{title}, {title: 'Other'}]);

  expect(await listAllTitles(device, {query})).toEqual([title]);
});

it('gives an excerpt and highlights for a match in the notes', async () => {
  const device = await createDeviceWith([
    {title: 'Garage', notes: 'Ask about the new number Plate'},
  ]);

  const entries = await createSource(device, {query: 'pla'}).selectRowsAfter(null, PAGE_SIZE);

  expect(entries).toMatchObject([
    {notesExcerpt: expect.stringMatching(/^….*number Plate$/), highlights: ['Pla']},
  ]);
});

it('groups entries by the local day', async () => {
  const device = await createDeviceWith([{completedAt: NOW}, {completedAt: NOW - DAY_MS / 4}]);

  expect(await listHeadings(device, {timeZone: 'America/New_York'})).toEqual([
    ['2027-01-11', 1],
    ['2027-01-10', 1],
  ]);
});

it('counts the entries of a day that continues past the window', async () => {
  const device = await createDeviceWith([...Array(100).fill({}), {completedAt: NOW - DAY_MS}]);

  expect(await listHeadings(device)).toEqual([['2027-01-11', 100]]);
});
