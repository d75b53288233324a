import {
  READ_ONLY_TEST_API_TOKEN,
  TEST_API_TOKEN,
  TEST_LOGIN,
  TWO_FACTOR_TEST_LOGIN,
} from '../dev/server/testLogins';
import {expect} from './support';
import {getButton, getField} from './support/locators';
import {
  connectServer,
  fillLogin,
  getSyncStatus,
  listTaskTitles,
  openServerPage,
  signInWithPassword,
  submitLogin,
  test,
} from './support/taskServer';

test.beforeEach(({app}) => app.open());

async function signInWithToken(app, server, token) {
  await openServerPage(app);
  await getField(app.page, 'Server address').fill(server.url);
  await app.page.getByRole('radio', {name: 'API token'}).click();
  await getField(app.page, 'API token').fill(token);
  await submitLogin(app.page);
}

test('check 10: a wrong password shows an inline error and stays disconnected', async ({
  app,
  page,
  server,
}) => {
  await openServerPage(app);
  await fillLogin(page, server.url, {...TEST_LOGIN, password: 'wrong'});

  await submitLogin(page);

  await expect(page.getByRole('alert')).toHaveText('Wrong username or password.');
  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();
  await expect(getButton(page, 'Server, Not connected')).toBeVisible();
});

test('scrolls an inline error into view on a small phone', async ({app, page, server}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openServerPage(app);
  await fillLogin(page, server.url, TWO_FACTOR_TEST_LOGIN);
  await submitLogin(page);
  await getField(page, 'Two-factor code').fill('000000');

  await getButton(page, 'Connect').click();

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
});

test('sends nothing when the http warning is cancelled', async ({app, page, server}) => {
  const requests = [];
  server.setRequestInterceptor(request => void requests.push(request));
  await openServerPage(app);
  await fillLogin(page, server.url);
  await getButton(page, 'Connect').click();

  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(requests).toEqual([]);
});

test('reports an address without a task server', async ({app, page, server}) => {
  await openServerPage(app);
  await fillLogin(page, `${server.url}/blog`);

  await submitLogin(page);

  await expect(page.getByRole('alert')).toHaveText('No Vikunja server answers at this address.');
});

test('reports an unreachable server', async ({app, page, server}) => {
  await page.route(`${server.url}/**`, route => route.abort());

  await signInWithPassword(app, server);

  await expect(page.getByRole('alert')).toContainText("Can't reach this server");
});

test('reports too many attempts', async ({app, page, server}) => {
  server.setRequestInterceptor(({path}) =>
    path.endsWith('/login') ? {status: 429, headers: {}, body: '{}'} : undefined,
  );

  await signInWithPassword(app, server);

  await expect(page.getByRole('alert')).toContainText('Too many attempts');
});

test('points a single sign-on user to an API token', async ({app, page, startServer}) => {
  await signInWithPassword(app, await startServer({isPasswordLoginEnabled: false}));

  await expect(page.getByRole('alert')).toContainText('Sign in with an API token');
});

test('asks for the two-factor code and then signs in', async ({app, page, server}) => {
  await openServerPage(app);
  await fillLogin(page, server.url, TWO_FACTOR_TEST_LOGIN);
  await submitLogin(page);
  await expect(getField(page, 'Two-factor code')).toBeFocused();

  await getField(page, 'Two-factor code').fill(TWO_FACTOR_TEST_LOGIN.twoFactorCode);
  await getButton(page, 'Connect').click();

  await expect(getButton(page, 'Start syncing')).toBeVisible();
});

test('asks for the two-factor code without an error', async ({app, page, server}) => {
  await openServerPage(app);
  await fillLogin(page, server.url, TWO_FACTOR_TEST_LOGIN);

  await submitLogin(page);

  await expect(page.getByText('6-digit code')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('syncs with an API token', async ({app, page, server}) => {
  await app.seedReminders([{title: 'Water plants'}]);
  await signInWithToken(app, server, TEST_API_TOKEN);

  await getButton(page, 'Start syncing').click();

  await expect.poll(() => listTaskTitles(server)).toEqual(['Water plants']);
});

test('lists the permissions that an API token lacks', async ({app, page, server}) => {
  await signInWithToken(app, server, READ_ONLY_TEST_API_TOKEN);

  await expect(page.getByRole('alert')).toContainText('tasks: create, update, delete');
});

test('stores the address that a redirect leads to', async ({app, page, server}) => {
  server.setRequestInterceptor(({path}) =>
    path.startsWith('/old/')
      ? {status: 301, headers: {location: path.replace('/old', '')}, body: ''}
      : undefined,
  );
  await openServerPage(app);
  await fillLogin(page, `${server.url}/old`);
  await submitLogin(page);

  await getButton(page, 'Start syncing').click();

  await expect(page.getByText(new URL(server.url).host, {exact: true})).toBeVisible();
});

test('announces the upload and sends it to the chosen project', async ({app, page, server}) => {
  const project = server.web.createProject({title: 'Home'});
  await app.seedReminders([{title: 'Water plants'}, {title: 'Pay rent'}]);
  await signInWithPassword(app, server);

  await page.getByRole('radio', {name: 'Home'}).click();
  await expect(page.getByText('2 reminders on this phone will be uploaded to Home.')).toBeVisible();
  await getButton(page, 'Start syncing').click();

  await expect
    .poll(() => server.web.listTasks().map(task => task.project_id))
    .toEqual([project.id, project.id]);
});

test('sends new reminders to a changed default project', async ({app, page, server}) => {
  const project = server.web.createProject({title: 'Home'});
  await connectServer(app, server);
  await getSyncStatus(page, 'Synced').click();

  await getButton(page, 'Default project, Inbox').click();
  await page.getByRole('radio', {name: 'Home'}).click();
  await expect(getButton(page, 'Default project, Home')).toBeVisible();
  await app.seedReminders([{title: 'Water plants'}]);

  await expect.poll(() => server.web.listTasks()).toMatchObject([{project_id: project.id}]);
});

test('stays connected across a restart', async ({app, page, server}) => {
  await connectServer(app, server);
  server.web.createTask({title: 'Water plants'});

  await app.reload();

  await expect(getButton(page, 'Water plants')).toBeVisible();
});

test('keeps the reminders and clears the credentials on Disconnect', async ({
  app,
  page,
  server,
}) => {
  server.web.createTask({title: 'Water plants'});
  await connectServer(app, server);
  await getSyncStatus(page, 'Synced').click();

  await getButton(page, 'Disconnect').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Disconnect'}).click();

  await expect(getField(page, 'Server address')).toHaveValue('');
  expect(
    await page.evaluate(() => window.preview.platform.credentialStore.readSecret()),
  ).toBeNull();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Water plants')).toBeVisible();
  await expect(getButton(page, /^Sync status/)).toBeHidden();
});
