import {
  READ_ONLY_TEST_API_TOKEN,
  TEST_LOGIN,
  TWO_FACTOR_TEST_LOGIN,
} from '../../dev/server/testLogins';
import {captureScreen, expect} from '../support';
import {getButton, getField} from '../support/locators';
import {
  connectServer,
  createTitleConflict,
  editTitle,
  fillLogin,
  getSyncStatus,
  openServerPage,
  refuseUpdates,
  runSyncNow,
  signInWithPassword,
  submitLogin,
  test,
} from '../support/taskServer';

test.beforeEach(({app}) => app.open({permission: 'granted'}));

function createTasks(server) {
  return [
    server.web.createTask({title: 'Water plants', due_date: '2027-01-11T18:00:00Z'}),
    server.web.createTask({title: 'Dentist', due_date: '2027-01-12T09:30:00Z'}),
    server.web.createTask({title: 'Fix the bike light'}),
  ];
}

async function captureError(app, name) {
  const alert = app.page.getByRole('alert').last();
  await expect(alert).toBeVisible();
  await captureScreen(app, name, {scrollTo: alert});
}

test('sign-in form', async ({app, page, server}) => {
  await openServerPage(app);
  await captureScreen(app, 'server-form');

  await getButton(page, 'Connect').click();
  await captureError(app, 'server-required-fields');

  await fillLogin(page, 'tasks.example.org', TEST_LOGIN);
  await captureScreen(app, 'server-form-filled');

  await fillLogin(page, server.url, {...TEST_LOGIN, password: 'wrong-password'});
  await getButton(page, 'Connect').click();
  await captureScreen(app, 'server-http-warning');

  await getButton(page, 'Continue').click();
  await captureError(app, 'server-wrong-password');

  await fillLogin(page, server.url, TWO_FACTOR_TEST_LOGIN);
  await getButton(page, 'Connect').click();
  const codeHint = page.getByText('6-digit code');
  await captureScreen(app, 'server-two-factor', {scrollTo: codeHint});

  await getField(page, 'Two-factor code').fill('000000');
  await getButton(page, 'Connect').click();
  await captureError(app, 'server-wrong-code');

  await app.setAirplaneMode(true);
  await getButton(page, 'Connect').click();
  await captureError(app, 'server-form-offline');
});

test('connection details that fail to load', async ({app, page}) => {
  await app.breakKeyValueReads();
  await openServerPage(app);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(app, 'server-load-error');
});

test('token without permissions', async ({app, page, server}) => {
  await openServerPage(app);
  await getField(page, 'Server address').fill(server.url);
  await page.getByRole('radio', {name: 'API token'}).click();
  await getField(page, 'API token').fill(READ_ONLY_TEST_API_TOKEN);
  await submitLogin(page);
  await captureError(app, 'server-token-permissions');
});

test('first sync', async ({app, page, server}) => {
  server.web.createProject({title: 'Home'});
  server.web.createProject({title: 'Neighbourhood garden association planning 🌱'});
  for (let number = 1; number <= 1200; number++) server.web.createTask({title: `Task ${number}`});
  await app.seedReminders([{title: 'Water plants'}, {title: 'Pay rent'}]);
  await signInWithPassword(app, server);
  await expect(getButton(page, 'Start syncing')).toBeVisible();
  await captureScreen(app, 'server-default-project');

  // The paused clock keeps the request deadline from ending while the pages are held back.
  await app.pauseClock();
  let pageCount = 0;
  server.setRequestInterceptor(({path}) =>
    path.endsWith('/tasks') && ++pageCount > 16 ? new Promise(() => {}) : undefined,
  );
  await getButton(page, 'Start syncing').click();
  await expect(page.getByText(/Downloaded [1-9]\d* of 1200/)).toBeVisible();
  await captureScreen(app, 'server-first-sync');
});

test('connected', async ({app, page, server}) => {
  createTasks(server);
  await connectServer(app, server);
  await captureScreen(app, 'active-synced');

  await app.openTab('Settings');
  await captureScreen(app, 'settings-connected', {scrollTo: getButton(page, 'Sync now')});

  await getButton(page, /^Server,/).click();
  await captureScreen(app, 'server-connected');

  await getButton(page, 'Disconnect').click();
  await captureScreen(app, 'server-disconnect');
});

test('offline and unreachable', async ({app, page, server}) => {
  createTasks(server);
  await connectServer(app, server);
  await app.setAirplaneMode(true);
  await editTitle(page, 'Fix the bike light', 'Fix both bike lights');
  await captureScreen(app, 'active-waiting');

  await getSyncStatus(page, '1 waiting').click();
  await captureScreen(app, 'server-offline');

  await page.route(`${server.url}/**`, route => route.abort());
  await app.setAirplaneMode(false);
  await expect(page.getByText("Can't reach the server.")).toBeVisible();
  await captureScreen(app, 'server-unreachable');
});

test('refused change', async ({app, page, server}) => {
  createTasks(server);
  await connectServer(app, server);
  refuseUpdates(server);
  await editTitle(page, 'Fix the bike light', 'Fix both bike lights');
  await expect(getSyncStatus(page, '1 not synced')).toBeVisible();
  await captureScreen(app, 'active-not-synced');

  await getSyncStatus(page, '1 not synced').click();
  await captureScreen(app, 'server-not-synced');

  await getButton(page, 'Fix both bike lights').click();
  await captureScreen(app, 'detail-not-synced');
});

test('sync details that fail to load', async ({app, page, server}) => {
  createTasks(server);
  await connectServer(app, server);
  await app.pauseClock();
  await app.failNextWrite({pattern: /AS projectTitle/});
  await getButton(page, 'Fix the bike light').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(app, 'detail-sync-error');
});

test('conflict', async ({app, page, server}) => {
  await createTitleConflict(app, server);
  await captureScreen(app, 'detail-conflict', {scrollTo: getButton(page, 'Use this one')});
});

test('signed out', async ({app, page, server}) => {
  createTasks(server);
  await connectServer(app, server);
  server.web.revokeSessions();
  await editTitle(page, 'Fix the bike light', 'Fix both bike lights');
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await captureScreen(app, 'active-signed-out');

  await getButton(page, 'Sign in again').click();
  await captureScreen(app, 'server-sign-in-again');
});

test('mass deletion', async ({app, page, server}) => {
  const tasks = createTasks(server);
  await connectServer(app, server);
  tasks.forEach(task => server.web.deleteTask(task.id));
  await runSyncNow(app);
  await captureScreen(app, 'active-mass-deletion');

  await getButton(page, 'Delete here').click();
  await captureScreen(app, 'active-mass-deletion-confirm');
});
