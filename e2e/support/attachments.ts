import {truncateSync, writeFileSync} from 'node:fs';
import {test, type Page} from '@playwright/test';
import type {SampleFileName} from '../../dev/sampleData/sampleFiles';
import type {AppDriver} from './AppDriver';
import {getButton} from './locators';

export const VIDEO_PATH = 'dev/sampleData/route.webm';

/** Returns the path of a sparse file, which takes no disk space. */
export function createSparseFile(fileName: string, sizeBytes: number): string {
  const path = test.info().outputPath(fileName);
  writeFileSync(path, '');
  truncateSync(path, sizeBytes);
  return path;
}

/** Opens the editor's attachment menu, and returns its item named `name`. */
export async function openAttachmentMenu(page: Page, name: string) {
  await page.getByRole('button', {name: 'Add photo, audio or video'}).click();
  return page.getByRole('button', {name});
}

/** Deletes the stored files, and leaves their rows. */
export async function deleteStoredFiles(app: AppDriver) {
  await app.page.evaluate(() => window.preview.platform.fileStore.deletePath('attachments'));
  await app.returnToForeground();
}

export async function openDetailWithFiles(app: AppDriver, attachments: SampleFileName[]) {
  await app.open({reminders: [{title: 'Renew passport', attachments}]});
  await app.page.getByRole('button', {name: /^Renew passport/}).click();
}

/** Opens the detail of a reminder with one image, and fails the first read of its attachments. */
export async function openDetailWithLoadFailure(app: AppDriver) {
  await app.open({reminders: [{title: 'Renew passport', attachments: ['sunset.png']}]});
  await app.failNextWrite({pattern: /local_uri AS localUri/});
  await app.page.getByRole('button', {name: /^Renew passport/}).click();
}

export const getPlaybackSeconds = (page: Page) =>
  page.getByTestId('media-player').evaluate(video => video.currentTime);

export async function removeFile(page: Page, fileName: string) {
  await getButton(page, `Remove ${fileName}`).last().click();
  await getButton(page, 'Remove').click();
}
