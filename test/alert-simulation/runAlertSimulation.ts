import type {OperatingSystem} from '../../dev/fakes/fakeTriggerStore';
import {createAppRuntime, type AppRuntime} from '../../src/app/runtime';
import {findReminder, getOccurrenceKey, selectReminders} from '../../src/entities/reminder';
import {completeReminder} from '../../src/features/complete-reminder';
import {deleteReminder} from '../../src/features/delete-reminder';
import {createReminder} from '../../src/features/save-reminder';
import {addDays, DAY_MS, getToday, HOUR_MS, MINUTE_MS} from '../../src/shared/time';
import {createTestPlatform} from '../createTestPlatform';
import {createRandom} from '../random';
import {createAlertOracle} from './alertOracle';

const DAY_COUNT = 90;
/** The 90 days include the start of daylight saving in New York and in Europe. */
const START_AT = Date.parse('2027-02-20T12:00:00Z');
const END_AT = START_AT + DAY_COUNT * DAY_MS;
const HOME_ZONE = 'Europe/London';
const TRIP_ZONES = ['America/New_York', 'Europe/Berlin', 'Asia/Kolkata'];
const MAX_ZONE_SHIFT_MS = 6 * HOUR_MS;
/** Together at most 40 occurrences a day. */
const REPEAT_COUNT = 30;
const ONE_OFFS_PER_DAY = 10;

/** Simulates 90 days of a phone on which the app is opened once a day. */
export async function runAlertSimulation(operatingSystem: OperatingSystem, seed: number) {
  const {getIndex, hasChance, pickItem} = createRandom(seed);
  const platform = await createTestPlatform({timestamp: START_AT, timeZone: HOME_ZONE});
  const {clock, notificationScheduler: scheduler, regionalSettingsProvider} = platform;
  const oracle = createAlertOracle(HOME_ZONE, END_AT);
  const isAndroid = operatingSystem === 'android';
  let runtime: AppRuntime | null = null;
  let reminderCount = 0;
  let lastJourneyOpenAt = 0;

  const launchApp = () => (runtime ??= createAppRuntime(platform));
  scheduler.setOperatingSystem(operatingSystem);
  scheduler.setSystemStatus({permission: 'granted'});
  scheduler.setAppLauncher(launchApp);

  function killApp() {
    platform.killProcess();
    runtime = null;
  }

  async function addReminder(services, dayOffset: number, repeatRule) {
    const date = addDays(getToday(services.getTimeContext()), dayOffset);
    const time = new Date(getIndex(288) * 5 * MINUTE_MS).toISOString().slice(11, 16);
    reminderCount += 1;
    const reminder = await createReminder(services, {
      title: `Reminder ${reminderCount}`,
      timing: {date, time: hasChance(10) ? null : time, repeatRule},
      alertRepeatMinutes: hasChance(4) ? pickItem([5, 15, 60]) : null,
      earlyAlertMinutes: hasChance(15) ? pickItem([10, 60, 1440]) : null,
    });
    oracle.addReminder(reminder);
  }

  function addRepeat(services) {
    const rule = hasChance(80)
      ? {kind: 'daily'}
      : pickItem([
          {kind: 'weekly', weekdays: [1, 3, 5]},
          {kind: 'monthly', dayOfMonth: 31},
          {kind: 'interval', intervalDays: 3},
        ]);
    return addReminder(services, 2, rule);
  }

  async function recordCompletion(reminderId: string) {
    const {services} = await launchApp().getSession();
    const {state, dueLocalDate} = await findReminder(services.database, reminderId);
    oracle.closeOccurrences(
      reminderId,
      clock.getTimestamp(),
      state === 'todo' ? dueLocalDate : undefined,
    );
  }

  async function editReminders(services) {
    for (let index = 0; index < ONE_OFFS_PER_DAY; index += 1) await addReminder(services, 2, null);
    for (const reminder of await selectReminders(
      services.database,
      "WHERE state = 'todo' ORDER BY rowid",
    )) {
      const isOverdue = reminder.dueAt < clock.getTimestamp();
      if (hasChance(1)) {
        await deleteReminder(services, reminder.id);
        oracle.closeOccurrences(reminder.id, clock.getTimestamp());
        if (reminder.repeatRule) await addRepeat(services);
      } else if (hasChance(isOverdue ? 50 : 3)) {
        await completeReminder(services, {
          reminderId: reminder.id,
          occurrenceKey: getOccurrenceKey(reminder),
        });
        await recordCompletion(reminder.id);
      }
    }
  }

  async function openApp(performActions) {
    const session = await launchApp().getSession();
    scheduler.setAppInForeground(true);
    session.enterForeground();
    await session.waitForIdle();
    await performActions(session.services);
    await clock.advanceBy(MINUTE_MS);
    session.enterBackground();
    scheduler.setAppInForeground(false);
  }

  async function actOnNotification() {
    // Chosen by title, because ids are random and would make a seed's run differ each time.
    const [notification] = scheduler
      .getState()
      .displayed.filter(({target}) => target)
      .sort((a, b) => b.fireAt - a.fireAt || a.title.localeCompare(b.title));
    if (!notification) return;
    const action = pickItem(['done', 'snooze'] as const);
    await scheduler.emitAction(action, notification.id);
    if (hasChance(20)) await scheduler.emitEvent({type: action, notification});
    if (action === 'done') await recordCompletion(notification.target.reminderId);
  }

  function simulateJourney(nextOpenAt: number) {
    const now = clock.getTimestamp();
    const previousZone = regionalSettingsProvider.getRegionalSettings().timeZone;
    const timeZone = previousZone === HOME_ZONE ? pickItem(TRIP_ZONES) : HOME_ZONE;
    regionalSettingsProvider.updateRegionalSettings({timeZone});
    scheduler.changeTimeZone(previousZone, timeZone);
    oracle.changeZone(now, timeZone);
    oracle.outages.push({start: now - MAX_ZONE_SHIFT_MS, end: nextOpenAt + MAX_ZONE_SHIFT_MS});
  }

  function recordLostAlarms(nextOpenAt: number) {
    const start = clock.getTimestamp() - 10 * MINUTE_MS;
    oracle.outages.push({start, end: nextOpenAt + MAX_ZONE_SHIFT_MS});
  }

  /** Android ends the app's process when it revokes the permission. */
  function toggleExactAlarms(nextOpenAt: number) {
    const isRevoked = scheduler.getState().systemStatus.exactAlarms === 'allowed';
    if (isRevoked) {
      killApp();
      recordLostAlarms(nextOpenAt);
      oracle.inexactPeriods.push({start: clock.getTimestamp() - 10 * MINUTE_MS, end: Infinity});
    } else {
      oracle.inexactPeriods.at(-1).end = nextOpenAt;
    }
    scheduler.setSystemStatus({exactAlarms: isRevoked ? 'restricted' : 'allowed'});
  }

  async function runRandomEvent(nextOpenAt: number) {
    // A zone that the app never sees is outside the promise, so there is one journey a day at most.
    if (hasChance(3) && lastJourneyOpenAt !== nextOpenAt) {
      lastJourneyOpenAt = nextOpenAt;
      simulateJourney(nextOpenAt);
    } else if (hasChance(3)) {
      killApp();
      scheduler.reboot();
    } else if (isAndroid && hasChance(1)) {
      killApp();
      scheduler.forceStop();
      recordLostAlarms(nextOpenAt);
    } else if (isAndroid && hasChance(2)) {
      toggleExactAlarms(nextOpenAt);
    } else if (hasChance(30)) {
      killApp();
    } else if (hasChance(30)) {
      await actOnNotification();
    }
  }

  await openApp(async services => {
    for (let index = 0; index < REPEAT_COUNT; index += 1) await addRepeat(services);
  });
  for (let day = 1; day <= DAY_COUNT; day += 1) {
    const nextOpenAt = START_AT + day * DAY_MS + getIndex(HOUR_MS);
    for (const hoursBeforeOpen of [20, 15, 10, 5]) {
      await clock.advanceTo(nextOpenAt - hoursBeforeOpen * HOUR_MS + getIndex(4 * HOUR_MS));
      await runRandomEvent(nextOpenAt);
    }
    await clock.advanceTo(nextOpenAt);
    await openApp(editReminders);
  }

  const {deliveries} = scheduler;
  return {violations: oracle.listViolations(deliveries), deliveryCount: deliveries.length};
}
