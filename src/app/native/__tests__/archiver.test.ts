import {DeviceEventEmitter, NativeModules} from 'react-native';
import {archiver} from '../archiver';
import {fileStore} from '../fileStore';
import {DocumentDirectoryPath} from './reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./reactNativeFsMock'));

const storagePath = `${DocumentDirectoryPath}/storage`;
const emitProgress = progress => DeviceEventEmitter.emit('zipArchiveProgressEvent', {progress});

// The library's real JavaScript runs on this native module.
const nativeModule = {
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNZipArchive = nativeModule;

beforeEach(() => {
  nativeModule.zipFolder.mockReset();
  nativeModule.unzip.mockReset();
  nativeModule.cancel.mockReset().mockResolvedValue();
});

it('archives a directory by absolute paths', async () => {
  await archiver.createArchive('staging', 'out/backup.zip');

  expect(nativeModule.zipFolder).toHaveBeenCalledWith(
    `${storagePath}/staging`,
    `${storagePath}/out/backup.zip`,
    1,
  );
});

it('removes an earlier archive, which Android would append to', async () => {
  await fileStore.writeText('backup.zip', 'earlier');

  await archiver.createArchive('staging', 'backup.zip');

  expect(await fileStore.getFileSize('backup.zip')).toBeNull();
});

it('reports progress only while the operation runs', async () => {
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementation(async () => emitProgress(0.5));

  await archiver.extractArchive('backup.zip', 'restore', {onProgress});
  emitProgress(0.9);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('cancels the native operation on abort', async () => {
  const controller = new AbortController();
  nativeModule.zipFolder.mockImplementation(() => new Promise(() => controller.abort()));

  const operation = archiver.createArchive('staging', 'backup.zip', {signal: controller.signal});

  await expect(operation).rejects.toMatchObject({code: 'ERR_CANCELLED'});
  expect(nativeModule.cancel).toHaveBeenCalled();
});

it('extracts only the selected entries', async () => {
  await archiver.extractArchive('backup.zip', 'restore', {entryPaths: ['manifest.json']});

  expect(nativeModule.unzip).toHaveBeenCalledWith(
    `${storagePath}/backup.zip`,
    `${storagePath}/restore`,
    'UTF-8',
    ['manifest.json'],
  );
});

it('rejects an archive that the library refuses to extract', async () => {
  nativeModule.unzip.mockRejectedValue({code: 'ERR_UNSAFE_PATH'});

  await expect(archiver.extractArchive('backup.zip', 'restore')).rejects.toMatchObject({
    code: 'ERR_UNSAFE_PATH',
  });
});

it('lists files with their uncompressed sizes', async () => {
  nativeModule.listContents.mockResolvedValue([
    {path: 'attachments/', size: 0, compressedSize: 0, isDirectory: true},
    {path: 'manifest.json', size: 900, compressedSize: 90, isDirectory: false},
  ]);

  expect(await archiver.listEntries('backup.zip')).toEqual([
    {path: 'manifest.json', sizeBytes: 900},
  ]);
});
