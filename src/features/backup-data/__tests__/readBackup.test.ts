import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {createTestDevice} from '../../../../test/createTestDevice';
import {addSampleUserData} from '../../../../test/sampleUserData';
import {pickAndPreview, saveBackup} from '../../../../test/transferHelpers';
import {readBackup, summarizeBackup} from '..';

const MANIFEST = 'bitbell-manifest.json';
const REMINDER_PAGE = 'manifest/reminders-1.json';
let archive: Uint8Array;

beforeAll(async () => {
  const device = await createTestDevice();
  await addSampleUserData(device);
  archive = await saveBackup(device);
});

/** A null content removes the entry. */
function replaceEntry(path: string, content: string | null): Uint8Array {
  const files = unzipSync(archive);
  if (content === null) delete files[path];
  else files[path] = strToU8(content);
  return zipSync(files);
}

function editJson(path: string, edit: (value) => void): Uint8Array {
  const value = JSON.parse(strFromU8(unzipSync(archive)[path]));
  edit(value);
  return replaceEntry(path, JSON.stringify(value));
}

function flipAttachmentByte(): Uint8Array {
  const bytes = Buffer.from(zipSync(unzipSync(archive), {level: 0}));
  bytes[bytes.indexOf(Buffer.from([0, 255, 1, 254]))] = 1;
  return bytes;
}

it('shows what the file holds', async () => {
  const {backup} = await pickAndPreview(await createTestDevice(), {content: archive});

  expect(summarizeBackup(backup)).toEqual({
    activeCount: 3,
    doneCount: 1,
    completionCount: 2,
    attachmentCount: 2,
    attachmentBytes: 7,
  });
});

it.each(['Мой backup/', 'a/b/', './'])('reads a backup zipped again inside %s', async prefix => {
  const entries = Object.entries(unzipSync(archive)).map(([path, bytes]) => [prefix + path, bytes]);
  const macOsEntry = [`__MACOSX/._${MANIFEST}`, strToU8('metadata')];
  const content = zipSync(Object.fromEntries([macOsEntry, ...entries]));

  const {backup} = await pickAndPreview(await createTestDevice(), {content});

  expect(summarizeBackup(backup)).toMatchObject({activeCount: 3, attachmentCount: 2});
});

describe.each([
  ['a truncated file', 'damagedBackup', () => archive.slice(0, -100)],
  ['a changed byte in an attachment', 'damagedBackup', flipAttachmentByte],
  ['a manifest that is not JSON', 'damagedBackup', () => replaceEntry(MANIFEST, '{')],
  ['a missing page', 'damagedBackup', () => replaceEntry(REMINDER_PAGE, null)],
  ['a missing row', 'damagedBackup', () => editJson(REMINDER_PAGE, rows => rows.pop())],
  ['a missing attachment', 'damagedBackup', () => replaceEntry('attachments/2.png', null)],
  [
    'an impossible date',
    'damagedBackup',
    () => editJson(REMINDER_PAGE, rows => (rows[1].dueLocalDate = '2027-02-30')),
  ],
  [
    'an early alert that the app does not offer',
    'damagedBackup',
    () => editJson(REMINDER_PAGE, rows => (rows[1].earlyAlertMinutes = 2880)),
  ],
  [
    'a repeated id',
    'damagedBackup',
    () => editJson(REMINDER_PAGE, rows => (rows[3].id = rows[2].id)),
  ],
  ['another app’s ZIP', 'foreignArchive', () => zipSync({'manifest.json': strToU8('{}')})],
  ['a newer format', 'newerBackup', () => replaceEntry(MANIFEST, '{"formatVersion": 2}')],
  ['an entry above the archive', 'unsafePath', () => replaceEntry('../a.png', 'a')],
  ['an entry with an absolute path', 'unsafePath', () => replaceEntry('/a.png', 'a')],
  [
    'an attachment path above the archive',
    'unsafePath',
    () => editJson('manifest/attachments-1.json', rows => (rows[0].localUri = '../../a.png')),
  ],
  [
    'more than 150,000 reminders',
    'backupTooLarge',
    () => editJson(MANIFEST, manifest => (manifest.reminders.rowCount = 150_001)),
  ],
])('%s', (_name, reason, buildContent) => {
  it(`is refused as ${reason}, and leaves no file`, async () => {
    const device = await createTestDevice();

    const preview = pickAndPreview(device, {content: buildContent(), fileName: 'backup.zip'});

    await expect(preview).rejects.toMatchObject({refusal: {reason}});
    expect(device.platform.fileStore.listPaths()).toEqual([]);
  });
});

it('refuses a file that is larger than the free space before it copies it', async () => {
  const device = await createTestDevice();
  device.platform.fileStore.setFreeBytes(4_000_000);

  await expect(
    pickAndPreview(device, {content: archive, sizeBytes: 5_000_000}),
  ).rejects.toMatchObject({
    refusal: {reason: 'insufficientSpace', missingBytes: 1_000_000},
  });
});

it.each([
  ['attachments/3.mp4', 40_000_000_000, 'insufficientSpace'],
  ['manifest/reminders-2.json', 250_000_001, 'backupTooLarge'],
])('refuses %s of %d bytes having extracted only the header', async (path, sizeBytes, reason) => {
  const {platform} = await createTestDevice();
  await platform.fileStore.writeBytes('backup.zip', archive);
  const entries = [...(await platform.archiver.listEntries('backup.zip')), {path, sizeBytes}];

  const reading = readBackup(platform, {path: 'backup.zip', entries}, 'output');

  await expect(reading).rejects.toMatchObject({refusal: {reason}});
  expect(platform.fileStore.listPaths('output')).toEqual([`output/${MANIFEST}`]);
});
