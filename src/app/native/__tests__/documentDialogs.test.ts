import {loadOnPlatform} from './loadOnPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({DocumentDirectoryPath: '/data/files'}));

const cancellation = Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'});
const pickedDocument = {
  uri: 'content://a/1',
  name: 'memo.mp3',
  type: 'audio/mpeg',
  nativeType: 'audio/mpeg',
  size: 42,
};

/** Runs the adapters on the library's real JavaScript. */
function createDevice(os) {
  const nativeModule = {
    pick: jest.fn(async () => [{...pickedDocument}]),
    saveDocument: jest.fn(async () => ({uri: 'content://a/2'})),
    writeDocuments: jest.fn(async () => [{uri: 'content://a/2', name: 'b.zip', error: null}]),
  };
  loadOnPlatform(os).NativeModules.RNDocumentPicker = nativeModule;
  return {nativeModule, ...jest.requireActual('../documentDialogs')};
}

describe('filePicker', () => {
  it('returns the picked file', async () => {
    const {filePicker} = createDevice('android');

    expect(await filePicker.pickFile('audio')).toEqual({
      uri: 'content://a/1',
      fileName: 'memo.mp3',
      mimeType: 'audio/mpeg',
      sizeBytes: 42,
    });
  });

  it.each([
    ['android', 'image', 'image/*'],
    ['android', 'any', '*/*'],
    ['ios', 'audio', 'public.audio'],
    ['ios', 'video', 'public.movie'],
  ])('on %s, filters %s files by %s', async (os, kind, expected) => {
    const {filePicker, nativeModule} = createDevice(os);

    await filePicker.pickFile(kind);

    expect(nativeModule.pick.mock.calls[0][0].type).toEqual([expected]);
  });

  it('returns unknown metadata as null', async () => {
    const {filePicker, nativeModule} = createDevice('android');
    nativeModule.pick.mockResolvedValue([
      {uri: 'content://a/1', name: null, type: null, size: null},
    ]);

    expect(await filePicker.pickFile('any')).toMatchObject({fileName: null, sizeBytes: null});
  });

  it('returns null on cancel', async () => {
    const {filePicker, nativeModule} = createDevice('ios');
    nativeModule.pick.mockRejectedValue(cancellation);

    expect(await filePicker.pickFile('image')).toBeNull();
  });

  it('rejects on another failure', async () => {
    const {filePicker, nativeModule} = createDevice('android');
    nativeModule.pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

    await expect(filePicker.pickFile('image')).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  });
});

describe('saveDialog', () => {
  it("offers a copy under the file's name", async () => {
    const {saveDialog, nativeModule} = createDevice('ios');

    const result = await saveDialog.saveFile('export/My backup.zip', 'application/zip');

    expect(result).toBe('saved');
    expect(nativeModule.writeDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///data/files/storage/export/My%20backup.zip'],
      fileName: 'My backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports a cancel', async () => {
    const {saveDialog, nativeModule} = createDevice('android');
    nativeModule.saveDocument.mockRejectedValue(cancellation);

    expect(await saveDialog.saveFile('b.zip', 'application/zip')).toBe('cancelled');
  });

  it('rejects when the write fails', async () => {
    const {saveDialog, nativeModule} = createDevice('android');
    nativeModule.writeDocuments.mockResolvedValue([{uri: 'content://a/2', error: 'ENOSPC'}]);

    await expect(saveDialog.saveFile('b.zip', 'application/zip')).rejects.toThrow('ENOSPC');
  });
});
