import {readFile} from 'node:fs/promises';
import type {AppDriver} from './AppDriver';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function buildFile(name: string, content: string | Uint8Array): TestFile {
  return {name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)};
}

export async function openSettingsRow(app: AppDriver, name: string) {
  await app.openTab('Settings');
  await app.page.getByRole('button', {name}).click();
}

export async function goBack({page}: AppDriver) {
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}

/** Presses the button `buttonName`, and returns the file that reaches the save dialog. */
export async function saveFile({page}: AppDriver, buttonName: string): Promise<TestFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: buttonName}).click(),
  ]);
  return buildFile(download.suggestedFilename(), await readFile(await download.path()));
}

/** Makes a backup through the screens, and returns to Settings. */
export async function createBackupFile(app: AppDriver): Promise<TestFile> {
  await openSettingsRow(app, 'Back up to a file');
  const file = await saveFile(app, 'Back up now');
  await app.page.getByRole('heading', {name: 'Backup saved'}).waitFor();
  await goBack(app);
  return file;
}

export function chooseFile(app: AppDriver, file: TestFile | string) {
  return app.pickFile(app.page.getByRole('button', {name: 'Choose a file'}), file);
}

/** Makes the archiver report 60%, and then wait until it is cancelled. */
export async function stallArchiver({page}: AppDriver) {
  await page.evaluate(() => {
    const stall = (_source, _target, {onProgress, signal}) =>
      new Promise<void>((_resolve, reject) => {
        onProgress?.(0.6);
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    Object.assign(window.preview.platform.archiver, {createArchive: stall, extractArchive: stall});
  });
}
