import type {Page} from '@playwright/test';
import {expect, test, type AppDriver} from './support';
import {
  deleteStoredFiles,
  getPlaybackSeconds,
  openDetailWithFiles,
  openDetailWithLoadFailure,
  removeFile,
} from './support/attachments';
import {getButton} from './support/locators';

const AUDIO_NAME = 'what-to-bring.wav';

const listPausedStates = (page: Page) =>
  page.getByTestId('media-player').evaluateAll(videos => videos.map(video => video.paused));

test.describe('playback', () => {
  test('check 7, attachment playback: the audio plays', async ({app, page}) => {
    await openDetailWithFiles(app, [AUDIO_NAME]);

    await getButton(page, `Play ${AUDIO_NAME}`).click();

    await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(1);
    await expect(page.getByRole('slider')).toContainText(/0:(0[1-9]|[1-3]\d) \/ 0:36/);
  });

  test('a tap on the bar seeks', async ({app, page}) => {
    await openDetailWithFiles(app, [AUDIO_NAME]);
    await getButton(page, `Play ${AUDIO_NAME}`).click();
    await getButton(page, `Pause ${AUDIO_NAME}`).click();

    await page.getByRole('slider').tap();

    await expect.poll(() => getPlaybackSeconds(page)).toBeCloseTo(18, 0);
  });

  test('a video plays again from the start after its end', async ({app, page}) => {
    await openDetailWithFiles(app, ['route.webm']);
    await getButton(page, 'Play route.webm').click();
    await expect(page.getByRole('slider')).toContainText('0:08 / 0:08', {timeout: 30_000});

    await page.getByRole('dialog').getByRole('button', {name: 'Play route.webm'}).click();

    await expect(page.getByRole('slider')).toContainText(/0:0[1-6] \/ 0:08/);
  });

  test('starting a file pauses the one that was playing', async ({app, page}) => {
    await openDetailWithFiles(app, [AUDIO_NAME, 'route.webm']);
    await getButton(page, `Play ${AUDIO_NAME}`).click();

    await getButton(page, 'Play route.webm').click();

    await expect.poll(() => listPausedStates(page)).toEqual([true, false]);
  });

  test('leaving the screen stops the audio', async ({app, page}) => {
    await openDetailWithFiles(app, [AUDIO_NAME]);
    await getButton(page, `Play ${AUDIO_NAME}`).click();

    await getButton(page, 'Edit').click();

    await expect.poll(() => listPausedStates(page)).toEqual([true]);
  });

  test('leaving the app stops the audio', async ({app, page}) => {
    await openDetailWithFiles(app, [AUDIO_NAME]);
    await getButton(page, `Play ${AUDIO_NAME}`).click();

    await app.returnToForeground();

    await expect.poll(() => listPausedStates(page)).toEqual([true]);
  });
});

test.describe('viewer', () => {
  async function openImage(app: AppDriver) {
    await openDetailWithFiles(app, ['sunset.png', 'meter.png']);
    await getButton(app.page, 'View sunset.png').click();
    return app.page.getByRole('dialog').getByRole('img', {name: 'sunset.png'});
  }

  test('Zoom in doubles the image', async ({app, page}) => {
    const image = await openImage(app);

    await getButton(page, 'Zoom in').click();

    await expect.poll(async () => (await image.boundingBox()).width).toBe(780);
  });

  test('a pinch enlarges the image', async ({app}) => {
    const image = await openImage(app);

    await app.pinchOut(image);

    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(600);
  });

  test('Next shows the following file', async ({app, page}) => {
    await openImage(app);

    await getButton(page, 'Next file').click();

    await expect(page.getByRole('dialog')).toContainText('meter.png');
  });

  test('Back closes the viewer', async ({app, page}) => {
    const image = await openImage(app);
    await expect(image).toBeVisible();

    await app.pressBack();

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test.describe('detail', () => {
  test('a confirmed removal deletes the file', async ({app, page}) => {
    await openDetailWithFiles(app, ['sunset.png']);

    await removeFile(page, 'sunset.png');

    await expect(getButton(page, 'View sunset.png')).toBeHidden();
    await expect.poll(() => app.listStoredFiles()).toEqual([]);
  });

  test('a failed removal is reported, and keeps the file', async ({app, page}) => {
    await openDetailWithFiles(app, ['sunset.png']);
    await app.failNextWrite({pattern: /DELETE FROM attachments/});

    await removeFile(page, 'sunset.png');

    await expect(page.getByRole('alert')).toContainText("Couldn't remove the file");
    expect(await app.listStoredFiles()).toHaveLength(1);
  });

  test('Retry shows the attachments after a failed read', async ({app, page}) => {
    await openDetailWithLoadFailure(app);
    await expect(page.getByRole('alert')).toHaveText("Couldn't load the attachments.");

    await getButton(page, 'Retry').click();

    await expect(getButton(page, 'View sunset.png')).toBeVisible();
  });

  test('at most three video thumbnails hold a decoder', async ({app, page}) => {
    await openDetailWithFiles(app, Array(5).fill('route.webm'));

    await expect(getButton(page, 'Play route.webm')).toHaveCount(5);
    await expect(page.locator('video')).toHaveCount(3);
  });

  test('a missing file says so, and can be removed', async ({app, page}) => {
    await openDetailWithFiles(app, ['sunset.png']);
    await deleteStoredFiles(app);
    await expect(page.getByText('File is missing')).toBeVisible();

    await removeFile(page, 'sunset.png');

    await expect(page.getByText('sunset.png')).toBeHidden();
  });

  test('an unplayable audio file says so', async ({app, page}) => {
    await openDetailWithFiles(app, ['damaged.mp3']);

    await getButton(page, 'Play damaged.mp3').click();

    await expect(page.getByText("Can't be played")).toBeVisible();
  });

  test('an unplayable video says so in the viewer', async ({app, page}) => {
    await openDetailWithFiles(app, ['damaged.mp4']);

    await getButton(page, 'Play damaged.mp4').click();

    await expect(page.getByRole('dialog')).toContainText("Can't be played");
  });

  test('a damaged image says so', async ({app, page}) => {
    await openDetailWithFiles(app, ['damaged.png']);

    await expect(page.getByText("Can't be shown")).toBeVisible();
  });
});
