import {createTestDevice} from '../../../../test/createTestDevice';
import {insertCompletions} from '../../../entities/completion';
import {buildReminder, insertReminders} from '../../../entities/reminder';
import {parseSearchTerms} from '../../../shared/lib';
import {DAY_MS} from '../../../shared/time';
import {HISTORY_BATCH_SIZE, readHistoryBatch} from '../api/historyQueries';
import {buildHistoryItems} from '../model/historyEntry';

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

function readBatch(device, {query = '', filter = 'all', cursor = null, timeZone = 'UTC'} = {}) {
  return readHistoryBatch(
    device.database,
    {terms: parseSearchTerms(query), filter},
    cursor,
    timeZone,
  );
}

async function listAllTitles(device, options = {}) {
  const titles = [];
  let cursor = null;
  do {
    const {entries, continuation} = await readBatch(device, {...options, cursor});
    titles.push(...entries.map(entry => entry.title));
    cursor = continuation?.lastEntry;
  } while (cursor);
  return titles;
}

function listHeadings(batch) {
  return buildHistoryItems([batch])
    .filter(item => item.kind === 'heading')
    .map(({key, entryCount}) => [key, entryCount]);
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

  const {entries} = await readBatch(device, {query: 'pla'});

  expect(entries).toMatchObject([
    {notesExcerpt: expect.stringMatching(/^….*number Plate$/), highlights: ['Pla']},
  ]);
});

it('groups entries by the local day', async () => {
  const device = await createDeviceWith([{completedAt: NOW}, {completedAt: NOW - DAY_MS / 4}]);

  const batch = await readBatch(device, {timeZone: 'America/New_York'});

  expect(listHeadings(batch)).toEqual([
    ['2027-01-11', 1],
    ['2027-01-10', 1],
  ]);
});

it('counts the entries of a day that continues past the loaded batch', async () => {
  const device = await createDeviceWith([...Array(100).fill({}), {completedAt: NOW - DAY_MS}]);

  expect(listHeadings(await readBatch(device))).toEqual([['2027-01-11', 100]]);
});

it('reads one batch and one count however many completions exist', async () => {
  const device = await createDeviceWith(Array(500).fill({}));
  device.platform.sqlDriver.resetCounters();

  await readBatch(device);

  expect(device.platform.sqlDriver.getCounters()).toEqual({
    statementCount: 2,
    returnedRowCount: HISTORY_BATCH_SIZE + 1,
  });
});
