import {expect, type Page} from '@playwright/test';
import {
  startStandInServer,
  type StandInServer,
  type StandInServerOptions,
} from '../../dev/server/startStandInServer';
import {TEST_LOGIN} from '../../dev/server/testLogins';
import type {AppDriver} from './AppDriver';
import {test as base} from './fixtures';
import {getButton, getField} from './locators';

/** The time at which AppDriver starts a phone by default. */
const START_TIMESTAMP = Date.parse('2027-01-11T09:00:00Z');

interface ServerFixtures {
  server: StandInServer;
  /** Starts a further stand-in, which the test's end stops. */
  startServer: (options?: StandInServerOptions) => Promise<StandInServer>;
}

export const test = base.extend<ServerFixtures>({
  async startServer({}, provide) {
    const servers: StandInServer[] = [];
    const clockOffsetMs = START_TIMESTAMP - Date.now();
    await provide(async options => {
      const clock = {getTimestamp: () => Date.now() + clockOffsetMs};
      const server = await startStandInServer({clock, ...options});
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.close()));
  },
  server: async ({startServer}, provide) => provide(await startServer()),
});

export const getSyncStatus = (page: Page, label: string) =>
  getButton(page, `Sync status: ${label}`);

export const listTaskTitles = (server: StandInServer) =>
  server.web.listTasks().map(task => task.title);

export async function openServerPage(app: AppDriver) {
  await app.openTab('Settings');
  await getButton(app.page, /^Server,/).click();
}

export async function fillLogin(page: Page, address: string, {username, password} = TEST_LOGIN) {
  await getField(page, 'Server address').fill(address);
  await getField(page, 'Username').fill(username);
  await getField(page, 'Password').fill(password);
}

/** Presses Connect and accepts the http warning, which a stand-in's address always causes. */
export async function submitLogin(page: Page) {
  await getButton(page, 'Connect').click();
  await getButton(page, 'Continue').click();
}

export async function signInWithPassword(app: AppDriver, server: StandInServer) {
  await openServerPage(app);
  await fillLogin(app.page, server.url);
  await submitLogin(app.page);
}

/** Connects through the screens, waits for the first sync, and returns to the Active list. */
export async function connectServer(app: AppDriver, server: StandInServer) {
  await signInWithPassword(app, server);
  await getButton(app.page, 'Start syncing').click();
  await expect(app.page.getByText('Your reminders are up to date.')).toBeVisible();
  await getButton(app.page, 'Back').click();
  await app.openTab('Active');
}

/** Presses Sync now in Settings, waits for the run, and returns to the Active list. */
export async function runSyncNow(app: AppDriver) {
  await app.openTab('Settings');
  await getButton(app.page, 'Sync now').click();
  await waitForSync(app);
  await app.openTab('Active');
}

export async function waitForSync(app: AppDriver) {
  await app.page.evaluate(async () => (await window.preview.runtime.getSession()).waitForIdle());
}

export async function editTitle(page: Page, oldTitle: string, newTitle: string) {
  await getButton(page, oldTitle).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(newTitle);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: newTitle})).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Answers every task update with the refusal of a read-only project. */
export function refuseUpdates(server: StandInServer) {
  server.setRequestInterceptor(({method, path}) =>
    method === 'POST' && path.includes('/tasks/')
      ? {status: 403, headers: {}, body: '{"code":0,"message":"Forbidden"}'}
      : undefined,
  );
}

/** Renames a task on the offline phone and later on the web, so that the phone's title loses. */
export async function createTitleConflict(app: AppDriver, server: StandInServer) {
  const task = server.web.createTask({title: 'Buy milk'});
  await connectServer(app, server);
  await app.setAirplaneMode(true);
  await editTitle(app.page, 'Buy milk', 'Buy oat milk');
  // The phone's clock moves on, which makes its edit older in the server's time.
  await app.advanceClock(120_000);
  server.web.updateTask(task.id, {title: 'Buy two litres of milk'});
  await app.setAirplaneMode(false);
  await getButton(app.page, 'Buy two litres of milk').click();
}
