import {createAppRuntime} from '../../src/app/runtime';
import {listAttachments} from '../../src/entities/attachment';
import {findReminder, selectReminders} from '../../src/entities/reminder';
import {parseQuickAdd} from '../../src/features/quick-add/model/parseQuickAdd';
import {createReminder} from '../../src/features/save-reminder';
import {readActiveWindow} from '../../src/pages/active-list/model/readActiveWindow';
import {readHistoryWindow} from '../../src/pages/history/model/readHistoryWindow';
import {readStatistics} from '../../src/pages/statistics/api/statisticsQueries';
import type {StatisticsPeriod} from '../../src/pages/statistics/model/statistics';
import {parseSearchTerms} from '../../src/shared/lib';
import {FIRST_WINDOW_REQUEST} from '../../src/shared/paging';
import {readDisplayTime, type AppServices} from '../../src/shared/services';
import {addDays, getToday} from '../../src/shared/time';
import type {TestDevice} from '../createTestDevice';
import {completeOccurrence, createTimedReminder} from '../reminderFactory';

/** Prepares a device, and returns the work to measure, with the alerts and reads that follow it. */
type UseCaseAction = (device: TestDevice) => Promise<() => Promise<unknown>>;

export function readActiveList(services: AppServices, searchText = '') {
  return readActiveWindow(services, parseSearchTerms(searchText), FIRST_WINDOW_REQUEST);
}

export function readHistory(services: AppServices, searchText = '') {
  const criteria = {terms: parseSearchTerms(searchText), filter: 'all'} as const;
  return readHistoryWindow(services, criteria, FIRST_WINDOW_REQUEST);
}

export function readPeriodStatistics(services: AppServices, period: StatisticsPeriod) {
  return readStatistics(services.database, period, readDisplayTime(services.platform));
}

/** Starts a second session on the device's storage, and returns the result of `readFirstScreen`. */
export async function startSession<Result>(
  {platform}: TestDevice,
  readFirstScreen: (services: AppServices) => Promise<Result>,
): Promise<Result> {
  const session = await createAppRuntime(platform).getSession();
  const result = await readFirstScreen(session.services);
  session.enterForeground();
  await session.waitForIdle();
  session.enterBackground();
  return result;
}

async function finishChange(device: TestDevice, change: Promise<unknown>) {
  await change;
  await Promise.all([readActiveList(device), device.session.waitForIdle()]);
}

const getTomorrow = (device: TestDevice) => addDays(getToday(device.getTimeContext()), 1);

export const USE_CASE_ACTIONS = {
  Start: async device => () => startSession(device, readActiveList),
  async Complete(device) {
    const reminder = await createTimedReminder(device, {date: getTomorrow(device), time: '18:00'});
    await device.session.waitForIdle();
    return () => finishChange(device, completeOccurrence(device, reminder));
  },
  async Save(device) {
    const timing = {date: getTomorrow(device), time: '18:00', repeatRule: null};
    return () => finishChange(device, createReminder(device, {title: 'Water plants', timing}));
  },
  'Quick add': async device => () => {
    const {title, timing} = parseQuickAdd(
      'Call mum tomorrow 6pm',
      readDisplayTime(device.platform),
    );
    return finishChange(device, createReminder(device, {title, timing}));
  },
  async 'Open detail'({database}) {
    const [{id}] = await selectReminders(database, 'LIMIT 1');
    return () => Promise.all([findReminder(database, id), listAttachments(database, id)]);
  },
  'Open History': async device => () => readHistory(device),
  'Search Active': async device => () => readActiveList(device, 'dentist'),
  'Search History': async device => () => readHistory(device, 'dentist'),
  'Open Statistics': async device => () => readPeriodStatistics(device, 'sevenDays'),
} satisfies Record<string, UseCaseAction>;

/** Deletes what an action created, so that the dataset keeps its size. */
async function deleteCreatedRows(device: TestDevice) {
  const {now} = device.getTimeContext();
  await device.commitChange(async transaction => {
    await transaction.execute('DELETE FROM completions WHERE completed_at = ?', [now]);
    await transaction.execute('DELETE FROM reminders WHERE created_at = ?', [now]);
  });
  await device.session.waitForIdle();
}

export async function measureAction(device: TestDevice, action: UseCaseAction) {
  const {sqlDriver} = device.platform;
  const run = await action(device);
  sqlDriver.resetCounters();
  const startTime = performance.now();
  await run();
  const sample = {durationMs: performance.now() - startTime, ...sqlDriver.getCounters()};
  await deleteCreatedRows(device);
  return sample;
}
