import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {fileStore} from '../fileStore';
import {
  backupExclusions,
  containerPath,
  contentUris,
  DocumentDirectoryPath,
} from './reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./reactNativeFsMock'));

function createSourceFile(relativePath) {
  const absolutePath = path.join(containerPath, relativePath);
  fs.mkdirSync(path.dirname(absolutePath), {recursive: true});
  fs.writeFileSync(absolutePath, 'content');
  return {absolutePath, uri: pathToFileURL(absolutePath).href};
}

it('imports a file whose URI is percent-encoded', async () => {
  const {uri} = createSourceFile('tmp/Voice memo #1 100% é.m4a');

  await fileStore.importFile(uri, 'attachments/a.m4a');

  expect(await fileStore.readText('attachments/a.m4a')).toBe('content');
});

it('imports a content URI without decoding it', async () => {
  const uri = 'content://documents/primary%3AMusic%2Fa.mp3';
  contentUris.set(uri, createSourceFile('shared/a.mp3').absolutePath);

  await fileStore.importFile(uri, 'attachments/a.mp3');

  expect(await fileStore.readText('attachments/a.mp3')).toBe('content');
});

it("removes the picker's temporary copy", async () => {
  const {uri, absolutePath} = createSourceFile('tmp/photo.jpg');

  await fileStore.importFile(uri, 'attachments/a.jpg');

  expect(fs.existsSync(absolutePath)).toBe(false);
});

it("keeps the user's original file", async () => {
  const {uri, absolutePath} = createSourceFile('shared/photo.jpg');

  await fileStore.importFile(uri, 'attachments/a.jpg');

  expect(fs.existsSync(absolutePath)).toBe(true);
});

describe.each(['copyFile', 'moveFile'])('%s', method => {
  it('replaces an existing file', async () => {
    await fileStore.writeText('source.txt', 'new');
    await fileStore.writeText('a/destination.txt', 'old');

    await fileStore[method]('source.txt', 'a/destination.txt');

    expect(await fileStore.readText('a/destination.txt')).toBe('new');
  });

  it('keeps the destination when the source is missing', async () => {
    await fileStore.writeText('destination.txt', 'old');

    await expect(fileStore[method]('missing.txt', 'destination.txt')).rejects.toThrow();

    expect(await fileStore.readText('destination.txt')).toBe('old');
  });
});

it('appends to a file in a new directory', async () => {
  await fileStore.appendText('a/b/log.txt', 'one ');
  await fileStore.appendText('a/b/log.txt', 'two');

  expect(await fileStore.readText('a/b/log.txt')).toBe('one two');
});

it('reads one character for each byte', async () => {
  await fileStore.writeText('a.ics', 'é');

  expect(await fileStore.readByteString('a.ics')).toBe('\xc3\xa9');
});

it('excludes a written file from iCloud backup', async () => {
  await fileStore.writeText('private/a.txt', 'text');

  expect(backupExclusions).toContain(`${DocumentDirectoryPath}/storage/private`);
});

it('resolves a path to a valid file URI', async () => {
  await fileStore.writeText('attachments/a #1.txt', 'text');

  const uri = await fileStore.resolveUri('attachments/a #1.txt');

  expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('text');
});

it('lists files and directories', async () => {
  await fileStore.writeText('a/file.txt', '1234');
  await fileStore.writeText('a/nested/other.txt', '');

  expect(await fileStore.listDirectory('a')).toMatchObject([
    {name: 'file.txt', isDirectory: false, sizeBytes: 4},
    {name: 'nested', isDirectory: true},
  ]);
});

it('deletes a directory with its content', async () => {
  await fileStore.writeText('a/file.txt', '1234');

  await fileStore.deletePath('a');

  expect(await fileStore.getFileSize('a/file.txt')).toBeNull();
});

it.each([
  ['deletePath', undefined],
  ['getFileSize', null],
  ['listDirectory', []],
])('%s accepts a missing path', async (method, expected) => {
  expect(await fileStore[method]('missing')).toEqual(expected);
});

it('rejects a path that leaves the storage directory', async () => {
  await expect(fileStore.deletePath('a/../../b')).rejects.toThrow('leaves the storage directory');
});

it('reports the free space', async () => {
  expect(await fileStore.getFreeBytes()).toBe(123);
});
