import {strToU8, zipSync} from 'fflate';
import {createFakeArchiver} from '../fakeArchiver';
import {createFakeFileStore} from '../fakeFileStore';

async function extractBytes(archive) {
  const fileStore = createFakeFileStore({initialFiles: [['input.zip', archive]]});
  await createFakeArchiver(fileStore).extractArchive('input.zip', 'output');
  return fileStore.listPaths('output');
}

it('extracts what it archived', async () => {
  const fileStore = createFakeFileStore();
  const archiver = createFakeArchiver(fileStore);
  await fileStore.writeText('source/nested/é.txt', 'content');

  await archiver.createArchive('source', 'archive.zip');
  await archiver.extractArchive('archive.zip', 'output');

  expect(await fileStore.readText('output/nested/é.txt')).toBe('content');
});

it('rejects an entry that leaves the output directory', async () => {
  const archive = zipSync({'../escaped.txt': strToU8('content')});

  await expect(extractBytes(archive)).rejects.toThrow('Path Traversal');
});

it('rejects an entry with a changed byte', async () => {
  const archive = zipSync({a: strToU8('content')}, {level: 0});
  archive[32] += 1;

  await expect(extractBytes(archive)).rejects.toThrow('checksum mismatch');
});

it('rejects a truncated archive', async () => {
  const archive = zipSync({a: strToU8('content')}).slice(0, 40);

  await expect(extractBytes(archive)).rejects.toThrow('Not a ZIP file');
});

it('skips a symbolic link', async () => {
  const archive = zipSync({link: [strToU8('target'), {os: 3, attrs: 0xa1ff0000}]});

  expect(await extractBytes(archive)).toEqual([]);
});
