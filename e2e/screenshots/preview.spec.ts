import {expect, test} from '../support';

test.use({viewport: {width: 1280, height: 900}});

test('preview in a wide window', async ({page}) => {
  await page.goto('/');
  await page.getByRole('button', {name: 'Load sample data'}).click();
  await expect(page.frameLocator('iframe').getByText('Renew passport')).toBeVisible();

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(400);
    await page.screenshot({path: `screenshots/${colorScheme}/preview.png`});
  }
});
