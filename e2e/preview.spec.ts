import {expect, test} from './support';

test('keeps a change when the page reloads straight after it', async ({app, page}) => {
  await app.open();

  await page.evaluate(async () => {
    await window.preview.seedReminders([{title: 'Water plants'}]);
    delete window.preview;
    location.reload();
  });
  await page.waitForFunction(() => window.preview);

  expect(await app.queryDatabase('SELECT title FROM reminders')).toEqual([{title: 'Water plants'}]);
});

test('keeps changes that overflow the synchronous journal, in order', async ({app}) => {
  const notes = 'n'.repeat(10_000);
  await app.open({reminders: Array.from({length: 100}, () => ({title: 'Large', notes}))});
  await app.seedReminders([{title: 'Small'}]);

  await app.reload();

  expect(await app.queryDatabase("SELECT rowid FROM reminders WHERE title = 'Small'")).toEqual([
    {rowid: 101},
  ]);
});

test('keeps stored files across a reload', async ({app}) => {
  await app.open({reminders: [{title: 'Photo', attachments: ['sunset.png']}]});

  await app.reload();

  expect(await app.listStoredFiles()).toHaveLength(1);
});

test('fails requests in airplane mode', async ({app, page}) => {
  await app.open();
  await app.setAirplaneMode(true);

  const eventType = await page.evaluate(
    () =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = event => resolve(event.type);
        request.open('GET', '/');
        request.send();
      }),
  );

  expect(eventType).toBe('error');
});

test.describe('on a wide window', () => {
  test.use({viewport: {width: 1200, height: 900}});

  test.beforeEach(async ({app: {page}}) => {
    await page.goto('/');
    await page.getByRole('button', {name: 'Load sample data'}).click();
    await expect(page.frameLocator('iframe').getByText('Renew passport')).toBeVisible();
  });

  test('shows the next alert when the clock moves to it', async ({page}) => {
    await page.getByRole('button', {name: 'Move the clock to the next alert'}).click();

    const notification = page.frameLocator('iframe').getByRole('region', {name: 'Notification'});
    await expect(notification.getByRole('button', {name: 'Snooze'})).toBeVisible();
  });

  test('Reset returns to a fresh install', async ({page}) => {
    await page.getByRole('button', {name: 'Reset'}).click();

    await expect(page.frameLocator('iframe').getByText('No reminders yet')).toBeVisible();
  });
});
