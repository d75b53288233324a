import type {Locator, Page} from '@playwright/test';
import {expect} from './support';
import {applyVariant} from './support/captureScreen';
import {KEYBOARD_STATES} from './support/keyboardStates';
import {getButton, getField} from './support/locators';
import {test} from './support/taskServer';

/** Fails when the keyboard, a bar or the edge of a scroll view hides the top or the bottom. */
async function expectUncovered(locator: Locator) {
  const listCoveredEdges = () =>
    locator.evaluate(element => {
      const {left, width, top, bottom} = element.getBoundingClientRect();
      return Object.entries({top: top + 2, bottom: bottom - 2})
        .filter(([, y]) => !element.contains(document.elementFromPoint(left + width / 2, y)))
        .map(([edge]) => edge);
    });
  await expect.poll(listCoveredEdges, {message: `covered edges of ${locator}`}).toEqual([]);
}

/** A long quick-add input is taller than the view that scrolls it, which is the visible field. */
const getFocusedField = (page: Page) => page.locator(':focus').locator('../..');

test.beforeEach(async ({app}) => {
  await app.open({time: '2027-01-11T12:00', sampleData: true});
  await app.enableKeyboard();
  await applyVariant(app, 'small');
});

for (const [name, openState] of Object.entries(KEYBOARD_STATES)) {
  test(`keeps ${name} clear of the keyboard at 320 x 568`, async ({app, page, server}) => {
    const locators = await openState(app, server);

    await expect(page.locator('.keyboard')).toBeVisible();
    for (const locator of locators) await expectUncovered(locator);
    await expectUncovered(getFocusedField(page));
  });
}

test('scrolls to the end of a form that opened under the keyboard', async ({page}) => {
  await getField(page, 'Quick add').fill('Pay rent');
  await getButton(page, 'Open in editor').click();
  await expect(getField(page, 'Title')).toBeFocused();
  const lastRow = getButton(page, 'Add photo, audio or video');

  await lastRow.scrollIntoViewIfNeeded();

  await expectUncovered(lastRow);
});

test('closes the keyboard to show an error that belongs to no text field', async ({page}) => {
  await getButton(page, 'Add reminder').click();
  await getField(page, 'Title').fill('Water plants');
  await page.getByRole('radio', {name: 'Weekly'}).click();

  await getButton(page, 'Save').click();

  await expect(page.locator('.keyboard')).toBeHidden();
  await expectUncovered(page.getByRole('alert'));
});

test('closes the keyboard to show that a quick add was not saved', async ({app, page}) => {
  await getField(page, 'Quick add').fill('Bins out every thu 7pm');
  await app.pauseClock();
  await app.failNextWrite({pattern: /INTO reminders/});

  await getButton(page, 'Save reminder').click();

  await expectUncovered(page.getByRole('alert'));
});
