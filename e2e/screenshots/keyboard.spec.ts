import {captureScreen, expect} from '../support';
import {KEYBOARD_STATES} from '../support/keyboardStates';
import {test} from '../support/taskServer';

for (const [name, openState] of Object.entries(KEYBOARD_STATES)) {
  test(`keyboard over ${name}`, async ({app, server}) => {
    await app.open({time: '2027-01-11T12:00', sampleData: true});
    await app.enableKeyboard();
    for (const locator of await openState(app, server)) await expect(locator).toBeVisible();
    await captureScreen(app, `keyboard-${name}`);
  });
}
