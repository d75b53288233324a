import {expect, type AppDriver} from './support';
import {getButton, getField} from './support/locators';
import {
  connectServer,
  editTitle,
  listTaskTitles,
  runSyncNow,
  test,
  waitForSync,
} from './support/taskServer';
import {buildFile, chooseFile, createBackupFile, openSettingsRow} from './support/transfers';

// New York changes its clocks on 14 March, and London on 28 March.
const START_TIME = '2027-03-01T07:00';
const UNDO_WINDOW_MS = 5000;

const getRow = ({page}: AppDriver, title: string) => getButton(page, new RegExp(`^${title}(,|$)`));

async function startPhone(app: AppDriver, time = START_TIME) {
  await app.open({time, permission: 'granted'});
  await app.pauseClock();
  await app.setTime(time);
}

async function addLine(app: AppDriver, line: string) {
  await getField(app.page, 'Quick add').fill(line);
  await app.page.keyboard.press('Enter');
  await expect(getField(app.page, 'Quick add')).toHaveValue('');
  await waitForSync(app);
}

async function addPills(app: AppDriver, line: string) {
  await getField(app.page, 'Quick add').fill(line);
  await getButton(app.page, 'Open in editor').click();
  await getButton(app.page, /^Keep alerting/).click();
  await app.page.getByText('Every 15 min').click();
  await getButton(app.page, 'Save').click();
  await expect(getField(app.page, 'Title')).toBeHidden();
  await waitForSync(app);
}

/** Moves the clock to `time`, and presses `action` on the alert that it brings. */
async function answerAlert(app: AppDriver, time: string, text: string, action: 'Done' | 'Snooze') {
  await app.setTime(time);
  await expect(app.notification).toContainText(text);
  await app.notification.getByRole('button', {name: action}).click();
  await expect(app.notification).toBeHidden();
  await waitForSync(app);
}

async function expectNextAlerts(app: AppDriver, expectedAlerts: string[]) {
  const listAlerts = async () =>
    (await app.listScheduledAlerts())
      .slice(0, expectedAlerts.length)
      .map(({time, title}) => `${time} ${title}`);
  await expect.poll(listAlerts).toEqual(expectedAlerts);
}

/** Returns a server whose clock `setTime` moves together with those of `phones`. */
async function startMovableServer(startServer) {
  let timestamp = Date.parse(`${START_TIME}Z`);
  const clock = {getTimestamp: () => timestamp};
  const server = await startServer({clock, accessTokenLifetimeMs: 60 * 86_400_000});
  async function setTime(time: string, phones: AppDriver[]) {
    timestamp = Date.parse(`${time}Z`);
    for (const phone of phones) await phone.setTime(`${time}Z`);
    for (const phone of phones) await waitForSync(phone);
  }
  return {server, setTime};
}

test('medication twice a day keeps alerting until it is taken', async ({app, page}) => {
  await startPhone(app);
  await addPills(app, 'Morning pills every day 8am');
  await addPills(app, 'Evening pills every day 8pm');

  await answerAlert(app, '2027-03-01T08:00', 'Morning pills', 'Done');
  await answerAlert(app, '2027-03-01T20:15', 'Still to do', 'Snooze');
  await expect(getRow(app, 'Evening pills')).toContainText('Snoozed to 20:25');
  await answerAlert(app, '2027-03-01T20:25', 'Snoozed earlier', 'Done');

  await expectNextAlerts(app, ['2027-03-02T08:00 Morning pills', '2027-03-02T08:15 Morning pills']);
  await app.openTab('History');
  await expect(getButton(page, /^(Morning|Evening) pills/)).toHaveText([/Late/, /On time/]);
});

test('a dose alerts the day after one was ignored', async ({app}) => {
  await startPhone(app);
  await addLine(app, 'Pills every day 8am');
  await app.setTime('2027-03-01T08:00');
  await expect(app.notification).toContainText('Due Mon 1 Mar 08:00');

  await answerAlert(app, '2027-03-02T08:00', 'Due Tue 2 Mar 08:00', 'Done');

  await expect(getRow(app, 'Pills')).toContainText('Tomorrow 08:00');
});

test('rent on the 31st falls on 28 February, and returns to the 31st', async ({app}) => {
  await startPhone(app, '2027-01-20T12:00');
  await addLine(app, 'Remind me to pay rent monthly on the 31st');

  await answerAlert(app, '2027-01-31T09:00', 'Pay rent', 'Done');
  await answerAlert(app, '2027-02-28T09:00', 'Pay rent', 'Done');

  await expect(getRow(app, 'Pay rent')).toContainText('Wed 31 Mar');
  await expectNextAlerts(app, ['2027-03-31T09:00 Pay rent', '2027-04-30T09:00 Pay rent']);
});

test('on a trip, pills follow the local clock and a call keeps its instant', async ({app}) => {
  await startPhone(app, '2027-03-12T07:00');
  await addLine(app, 'Pills every day 8am');
  await addLine(app, 'Call the office 14 march 3pm');
  await answerAlert(app, '2027-03-12T08:00', 'Pills', 'Done');

  await app.changeTimeZone('America/New_York');
  await expectNextAlerts(app, [
    '2027-03-13T08:00 Pills',
    '2027-03-14T08:00 Pills',
    '2027-03-14T11:00 Call the office',
  ]);
  await answerAlert(app, '2027-03-13T08:00', 'Pills', 'Done');
  await answerAlert(app, '2027-03-14T08:00', 'Pills', 'Done');
  await answerAlert(app, '2027-03-14T11:00', 'Call the office', 'Done');

  // The night flight lands after 08:00 in London, and before 08:00 in New York.
  await app.setTime('2027-03-15T05:00');
  await app.changeTimeZone('Europe/London');
  await waitForSync(app);
  await answerAlert(app, '2027-03-15T09:01', 'Pills', 'Done');
  await expectNextAlerts(app, ['2027-03-16T08:00 Pills']);
});

test('undoing a move brings back the snoozed alert', async ({app, page}) => {
  await startPhone(app);
  await addLine(app, 'Bins every monday 8am');
  await answerAlert(app, '2027-03-01T08:00', 'Bins', 'Snooze');
  await getRow(app, 'Bins').click();
  await getButton(page, /^Skip this one/).click();
  await expectNextAlerts(app, ['2027-03-08T08:00 Bins']);

  await getButton(page, 'Undo').click();

  await expectNextAlerts(app, ['2027-03-01T08:10 Bins']);
});

test('two phones and the web agree after an offline spell', async ({
  app,
  createApp,
  startServer,
}) => {
  const {server, setTime} = await startMovableServer(startServer);
  const otherApp = await createApp();
  const phones = [app, otherApp];
  for (const phone of phones) await startPhone(phone);
  await addLine(app, 'Gym mon wed fri 6pm');
  await addLine(app, 'Buy milk');
  for (const phone of phones) await connectServer(phone, server);

  await app.setAirplaneMode(true);
  await setTime('2027-03-01T12:00', phones);
  await editTitle(app.page, 'Buy milk', 'Buy oat milk');
  await setTime('2027-03-01T18:00', phones);
  for (const phone of phones) await answerAlert(phone, '2027-03-01T18:00', 'Gym', 'Done');
  server.web.createTask({title: 'Dentist', due_date: '2027-03-02T10:30:00Z'});
  await setTime('2027-03-01T21:00', phones);
  await app.setAirplaneMode(false);

  for (const phone of phones) {
    await runSyncNow(phone);
    await expect(getRow(phone, 'Buy oat milk')).toBeVisible();
    await expectNextAlerts(phone, ['2027-03-02T10:30 Dentist', '2027-03-03T18:00 Gym']);
  }
  expect(listTaskTitles(server).sort()).toEqual(['Buy oat milk', 'Dentist', 'Gym']);
});

test('a new phone gets everything back from the server and an older backup', async ({
  app: lostApp,
  createApp,
  startServer,
}) => {
  const {server, setTime} = await startMovableServer(startServer);
  await startPhone(lostApp);
  await addPills(lostApp, 'Pills every day 8am');
  await addLine(lostApp, 'Dentist 20 march 10:30');
  await lostApp.advanceClock(UNDO_WINDOW_MS);
  const file = await createBackupFile(lostApp);
  await connectServer(lostApp, server);
  await lostApp.page.close();
  await setTime('2027-03-01T07:30', []);
  const dentist = server.web.listTasks().find(({title}) => title === 'Dentist');
  server.web.updateTask(dentist.id, {due_date: '2027-03-22T10:30:00Z'});

  const app = await createApp();
  await startPhone(app, '2027-03-01T07:30');
  await connectServer(app, server);
  await openSettingsRow(app, 'Restore or import');
  await chooseFile(app, file);
  await getButton(app.page, 'Merge').click();
  await getButton(app.page, 'Show reminders').click();
  await waitForSync(app);

  await expect(getRow(app, 'Dentist')).toHaveText([/Mon 22 Mar 10:30/]);
  await expectNextAlerts(app, ['2027-03-01T08:00 Pills', '2027-03-01T08:15 Pills']);
  expect(listTaskTitles(server).sort()).toEqual(['Dentist', 'Pills']);
});

test('an imported calendar file alerts', async ({app, page}) => {
  const calendar = [
    'BEGIN:VCALENDAR',
    'BEGIN:VTODO',
    'UID:recycling',
    'SUMMARY:Recycling',
    'DUE;TZID=Europe/London:20270324T190000',
    'RRULE:FREQ=WEEKLY',
    'END:VTODO',
    'END:VCALENDAR',
  ].join('\r\n');
  await startPhone(app);
  await openSettingsRow(app, 'Restore or import');
  await chooseFile(app, buildFile('tasks.ics', calendar));
  await getButton(page, 'Import 1 reminder').click();
  await getButton(page, 'Show reminders').click();

  await answerAlert(app, '2027-03-24T19:00', 'Recycling', 'Done');

  await expectNextAlerts(app, ['2027-03-31T19:00 Recycling']);
});
