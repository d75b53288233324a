import {expect, type Locator, type Page} from '@playwright/test';
import type {StandInServer} from '../../dev/server/startStandInServer';
import {
  READ_ONLY_TEST_API_TOKEN,
  TEST_LOGIN,
  TWO_FACTOR_TEST_LOGIN,
} from '../../dev/server/testLogins';
import type {AppDriver} from './AppDriver';
import {getButton, getField} from './locators';
import {fillLogin, openServerPage, submitLogin} from './taskServer';
import {openSettingsRow} from './transfers';

/** Leaves a text field focused, and returns what else the keyboard must not cover. */
type OpenKeyboardState = (app: AppDriver, server: StandInServer) => Promise<Locator[]>;

const LONG_TEXT = 'Ask the landlord about the boiler service and the meter reading. '.repeat(4);

const getError = (page: Page, text: string) => page.getByRole('alert').filter({hasText: text});

/** The search field's own button has the same name. */
const getClearButton = (page: Page) => getButton(page, 'Clear search').last();

async function fillEditorField(page: Page, label: string, text: string, repeatKind?: string) {
  await getButton(page, 'Add reminder').click();
  await expect(getField(page, 'Title')).toBeFocused();
  if (repeatKind) {
    await page.getByRole('radio', {name: 'Today'}).click();
    await page.getByRole('radio', {name: repeatKind}).click();
  }
  await getField(page, label).fill(text);
}

/** Each text field of the app, with its error where it has one. They need the sample data. */
export const KEYBOARD_STATES: Record<string, OpenKeyboardState> = {
  async 'quick-add'({page}) {
    await getField(page, 'Quick add').fill('Bins out every thu 7pm');
    return [getButton(page, 'Remove Weekly'), getButton(page, 'Save reminder')];
  },
  async 'quick-add-error'({page}) {
    await getField(page, 'Quick add').fill('every thu 7pm');
    await page.keyboard.press('Enter');
    return [getError(page, 'Title required'), getButton(page, 'Save reminder')];
  },
  async 'quick-add-warning'({page}) {
    await getField(page, 'Quick add').fill('Drink a glass of water tomorrow at 9am every 2 hours');
    return [getError(page, "can't repeat"), getButton(page, 'Save reminder')];
  },
  async 'quick-add-too-long'({page}) {
    await getField(page, 'Quick add').fill(`${LONG_TEXT} every thu 7pm`);
    await page.keyboard.press('Enter');
    return [getError(page, 'Shorten it'), getButton(page, 'Save reminder')];
  },
  async 'quick-add-saved'(app) {
    await app.pauseClock();
    await getField(app.page, 'Quick add').fill('Call mum fri 6pm');
    await app.page.keyboard.press('Enter');
    return [getButton(app.page, 'View')];
  },
  async 'active-search'({page}) {
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('dentist');
    return [getButton(page, /^Dentist/), getButton(page, 'Close search')];
  },
  async 'active-no-results'({page}) {
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('zebra');
    return [page.getByRole('heading', {name: 'No matches'}), getClearButton(page)];
  },
  async 'history-search'(app) {
    await app.openTab('History');
    await app.page.getByRole('searchbox').fill('plane');
    return [getButton(app.page, /^Book plane tickets/)];
  },
  async 'history-no-results'(app) {
    await app.openTab('History');
    await app.page.getByRole('searchbox').fill('zebra');
    return [app.page.getByRole('heading', {name: 'No matches'}), getClearButton(app.page)];
  },
  async 'editor-title-required'({page}) {
    await fillEditorField(page, 'Notes', 'Two photos');
    await getButton(page, 'Save').click();
    await expect(getField(page, 'Title')).toBeFocused();
    return [getError(page, 'Title required'), getButton(page, 'Save')];
  },
  async 'editor-title-too-long'({page}) {
    await fillEditorField(page, 'Title', LONG_TEXT);
    return [getError(page, 'Shorten it'), getButton(page, 'Save')];
  },
  async 'editor-notes-too-long'({page}) {
    await fillEditorField(page, 'Notes', LONG_TEXT.repeat(40));
    return [getError(page, 'Shorten them'), getButton(page, 'Save')];
  },
  async 'editor-day-of-month'({page}) {
    await fillEditorField(page, 'Day of the month', '31', 'Monthly');
    return [page.getByText(/^Then/), getButton(page, 'Save')];
  },
  async 'editor-interval-error'({page}) {
    await fillEditorField(page, 'Days between', '400', 'Every N days');
    return [getError(page, '1 to 365'), getButton(page, 'Save')];
  },
  async 'server-address-error'(app) {
    await openServerPage(app);
    await getButton(app.page, 'Connect').click();
    return [getError(app.page, "server's address"), getButton(app.page, 'Connect')];
  },
  async 'server-username'(app) {
    await openServerPage(app);
    await getField(app.page, 'Server address').fill('tasks.example.org');
    await app.page.keyboard.press('Enter');
    await expect(getField(app.page, 'Username')).toBeFocused();
    return [getButton(app.page, 'Connect')];
  },
  async 'server-password-error'(app, server) {
    await openServerPage(app);
    await fillLogin(app.page, server.url, {...TEST_LOGIN, password: 'wrong-password'});
    await submitLogin(app.page);
    return [getError(app.page, 'Wrong username'), getButton(app.page, 'Connect')];
  },
  async 'server-two-factor'(app, server) {
    await openServerPage(app);
    await fillLogin(app.page, server.url, TWO_FACTOR_TEST_LOGIN);
    await submitLogin(app.page);
    return [app.page.getByText('6-digit code'), getButton(app.page, 'Connect')];
  },
  async 'server-token-error'(app, server) {
    await openServerPage(app);
    await getField(app.page, 'Server address').fill(server.url);
    await app.page.getByRole('radio', {name: 'API token'}).click();
    await getField(app.page, 'API token').fill(READ_ONLY_TEST_API_TOKEN);
    await submitLogin(app.page);
    return [getError(app.page, 'permissions'), getButton(app.page, 'Connect')];
  },
  async 'delete-all-error'(app) {
    await openSettingsRow(app, 'Delete all local data');
    await getField(app.page, 'Type “DELETE” to confirm').fill('DELETE');
    await app.failNextWrite({pattern: /DELETE FROM completions/});
    await getButton(app.page, 'Delete').click();
    return [getError(app.page, 'still on this phone'), getButton(app.page, 'Delete')];
  },
};
