import {TEST_LOGIN} from '../dev/server/testLogins';
import {expect} from './support';
import {getButton, getField} from './support/locators';
import {
  connectServer,
  createTitleConflict,
  editTitle,
  getSyncStatus,
  listTaskTitles,
  refuseUpdates,
  runSyncNow,
  test,
  waitForSync,
} from './support/taskServer';

const POLL_INTERVAL_MS = 60_000;

test.beforeEach(({app}) => app.open());

const listCheckboxLabels = page =>
  page.getByRole('checkbox').evaluateAll(boxes => boxes.map(box => box.ariaLabel).sort());

const getPendingRows = page => page.getByRole('button', {name: /Waiting to sync/});

async function addReminder(page, title) {
  await getButton(page, 'Add reminder').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', {name: title})).toBeVisible();
}

async function runPoll(app) {
  await waitForSync(app);
  await app.advanceClock(POLL_INTERVAL_MS);
  // A timer started now runs after the poll's timer, which is already due.
  await app.page.evaluate(
    () => new Promise<void>(resolve => window.preview.platform.clock.startTimer(resolve, 0)),
  );
  await waitForSync(app);
}

/** Collects the origins that the page requests, other than the preview's own. */
function recordOrigins(page, previewUrl) {
  const origins = new Set();
  page.on('request', request => {
    const {origin} = new URL(request.url());
    if (origin !== previewUrl) origins.add(origin);
  });
  return origins;
}

test('check 8: reminders created offline are pending, then reach the server', async ({
  app,
  page,
  server,
}) => {
  await connectServer(app, server);
  await app.setAirplaneMode(true);
  await addReminder(page, 'Water plants');
  await addReminder(page, 'Pay rent');
  await expect(getPendingRows(page)).toHaveCount(2);
  await expect(getSyncStatus(page, '2 waiting')).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(getSyncStatus(page, 'Synced')).toBeVisible();
  await expect(getPendingRows(page)).toHaveCount(0);
  expect(listTaskTitles(server)).toEqual(['Water plants', 'Pay rent']);
});

test('check 9: a task deleted on the server disappears after Sync now', async ({
  app,
  page,
  server,
}) => {
  const task = server.web.createTask({title: 'Water plants'});
  await connectServer(app, server);
  await expect(getButton(page, 'Water plants')).toBeVisible();
  server.web.deleteTask(task.id);

  await runSyncNow(app);

  await expect(page.getByText('No reminders yet')).toBeVisible();
});

test('two phones converge after offline edits on both', async ({app, page, createApp, server}) => {
  server.web.createTask({title: 'Buy milk'});
  server.web.createTask({title: 'Call the garage'});
  const secondApp = await createApp();
  await secondApp.open();
  for (const phone of [app, secondApp]) {
    await connectServer(phone, server);
    await phone.setAirplaneMode(true);
  }
  await editTitle(page, 'Buy milk', 'Buy oat milk');
  await addReminder(page, 'Water plants');
  await secondApp.page.getByRole('checkbox', {name: 'Call the garage'}).click();
  await addReminder(secondApp.page, 'Pay rent');

  for (const phone of [app, secondApp]) await phone.setAirplaneMode(false);
  for (const phone of [app, secondApp, app]) await runPoll(phone);

  const expectedLabels = ['Buy oat milk', 'Pay rent', 'Water plants'].map(
    title => `Mark done: ${title}`,
  );
  await expect.poll(() => listCheckboxLabels(page)).toEqual(expectedLabels);
  await expect.poll(() => listCheckboxLabels(secondApp.page)).toEqual(expectedLabels);
});

test('a poll shows a new task and schedules its alert', async ({app, page, server}) => {
  await app.changeNotificationSettings({permission: 'granted'});
  await connectServer(app, server);
  server.web.createTask({title: 'Water plants', due_date: '2027-01-11T18:00:00Z'});

  await runPoll(app);

  await expect(page.getByRole('checkbox', {name: 'Water plants'})).toBeVisible();
  await expect
    .poll(() => app.listScheduledAlerts())
    .toEqual([{title: 'Water plants', time: '2027-01-11T18:00'}]);
});

test('makes no request without a server', async ({app, page, baseURL}) => {
  const origins = recordOrigins(page, baseURL);

  await app.reload();
  await addReminder(page, 'Water plants');
  await app.returnToForeground();
  await runPoll(app);

  expect([...origins]).toEqual([]);
});

test('calls only the origin of the connected server', async ({app, page, server, baseURL}) => {
  const origins = recordOrigins(page, baseURL);
  server.web.createTask({title: 'Read', description: '<img src="http://image.invalid/a.png">'});

  await connectServer(app, server);
  await addReminder(page, 'Water plants');
  await getButton(page, 'Read').click();
  await runPoll(app);

  expect([...origins]).toEqual([server.url]);
});

test('a pull leaves an open editor alone, and Save writes only the edited field', async ({
  app,
  page,
  server,
}) => {
  const task = server.web.createTask({title: 'Buy milk', description: '<p>One litre</p>'});
  await connectServer(app, server);
  await getButton(page, /^Buy milk/).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Buy oat milk');
  server.web.updateTask(task.id, {description: '<p>Two litres</p>'});

  await runPoll(app);
  expect(await app.queryDatabase('SELECT notes FROM reminders')).toEqual([{notes: 'Two litres'}]);
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Buy oat milk');
  await expect(page.getByRole('textbox', {name: 'Notes'})).toHaveValue('One litre');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => server.web.getTask(task.id))
    .toMatchObject({title: 'Buy oat milk', description: '<p>Two litres</p>'});
});

test('a revoked session with 3 queued edits prompts once, then sends all 3', async ({
  app,
  page,
  server,
}) => {
  const titles = ['Buy milk', 'Pay rent', 'Water plants'];
  titles.forEach(title => server.web.createTask({title}));
  await connectServer(app, server);
  await app.setAirplaneMode(true);
  for (const title of titles) await editTitle(page, title, `${title} today`);
  server.web.revokeSessions();

  await app.setAirplaneMode(false);
  await expect(page.getByText('3 changes will be sent once you sign in.')).toHaveCount(1);
  await getButton(page, 'Sign in again').click();
  await getField(page, 'Password').fill(TEST_LOGIN.password);
  await getButton(page, 'Sign in').click();

  await expect.poll(() => listTaskTitles(server)).toEqual(titles.map(title => `${title} today`));
  await getButton(page, 'Back').click();
  await expect(getSyncStatus(page, 'Synced')).toBeVisible();
  await expect(getButton(page, 'Sign in again')).toBeHidden();
});

test('shows the last sync time in Settings', async ({app, page, server}) => {
  await connectServer(app, server);
  await app.setAirplaneMode(true);
  await app.advanceClock(5.5 * POLL_INTERVAL_MS);

  await app.openTab('Settings');

  await expect(getButton(page, /^Server,/)).toContainText('Offline · Last sync: 5 min ago');
});

test('shows the project and the sync tag on the detail page', async ({app, page, server}) => {
  const project = server.web.createProject({title: 'Garden'});
  server.web.createTask({title: 'Water plants', project_id: project.id});
  await connectServer(app, server);

  await getButton(page, 'Water plants').click();

  await expect(page.getByText('Garden')).toBeVisible();
  await expect(page.getByText('Synced', {exact: true}).filter({visible: true})).toBeVisible();
});

test('restores a title that lost a conflict', async ({app, page, server}) => {
  await createTitleConflict(app, server);
  await expect(page.getByText('Buy oat milk')).toBeVisible();

  await getButton(page, 'Use this one').click();

  await expect.poll(() => listTaskTitles(server)).toEqual(['Buy oat milk']);
  await expect(page.getByText('Replaced title')).toBeHidden();
});

test.describe('a refused change', () => {
  test.beforeEach(async ({app, page, server}) => {
    server.web.createTask({title: 'Buy milk'});
    await connectServer(app, server);
    refuseUpdates(server);
    await editTitle(page, 'Buy milk', 'Buy oat milk');
    await getSyncStatus(page, '1 not synced').click();
    await getButton(page, 'Buy oat milk').click();
  });

  test('shows its reason', async ({page}) => {
    await expect(page.getByText("You don't have permission to change this project.")).toBeVisible();
  });

  test('is sent on Retry', async ({page, server}) => {
    server.setRequestInterceptor(null);

    await getButton(page, 'Retry').click();

    await expect.poll(() => listTaskTitles(server)).toEqual(['Buy oat milk']);
  });

  test("returns to the server's version on Discard change", async ({page}) => {
    await getButton(page, 'Discard change').click();
    await getButton(page, 'Discard').click();

    await expect(page.getByRole('heading', {name: 'Buy milk'})).toBeVisible();
  });
});

test.describe('a mass deletion on the server', () => {
  const titles = ['Buy milk', 'Pay rent', 'Water plants'];

  test.beforeEach(async ({app, page, server}) => {
    const tasks = titles.map(title => server.web.createTask({title}));
    await connectServer(app, server);
    tasks.forEach(task => server.web.deleteTask(task.id));
    await runSyncNow(app);
    await expect(page.getByText('3 reminders are gone from the server')).toBeVisible();
  });

  test('is undone by Keep and upload', async ({page, server}) => {
    await getButton(page, 'Keep and upload').click();

    await expect.poll(() => listTaskTitles(server).sort()).toEqual(titles);
  });

  test('is applied by Delete here', async ({page}) => {
    await getButton(page, 'Delete here').click();
    await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();

    await expect(page.getByText('No reminders yet')).toBeVisible();
  });
});
