import {captureScreen, expect, test} from '../support';
import {getField} from '../support/locators';

const LINE_BY_SCREENSHOT = {
  'quick-add': 'Bins out every thu 7pm',
  'quick-add-long': 'Tomorrow ask the landlord about the boiler service 🔧 and the meter at 5pm',
  'quick-add-unsupported-repeat': 'Drink water every 2 hours',
};

test.beforeEach(({app}) => app.open({time: '2027-01-11T12:00', sampleData: true}));

for (const [name, line] of Object.entries(LINE_BY_SCREENSHOT)) {
  test(name, async ({app, page}) => {
    await getField(page, 'Quick add').fill(line);
    await captureScreen(app, name);
  });
}

test('quick add without a title', async ({app, page}) => {
  await getField(page, 'Quick add').fill('tomorrow 6pm');
  await page.keyboard.press('Enter');
  await captureScreen(app, 'quick-add-invalid');
});

test('quick add after a save', async ({app, page}) => {
  await app.pauseClock();
  await getField(page, 'Quick add').fill('Call mum fri 6pm');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Quick add')).toHaveValue('');
  await captureScreen(app, 'quick-add-saved');
});
