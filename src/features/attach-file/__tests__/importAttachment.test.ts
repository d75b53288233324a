import {createTestDevice} from '../../../../test/createTestDevice';
import {importAttachment, pickAttachmentFile} from '../model/importAttachment';

const VIDEO = {content: 'video bytes', fileName: 'clip.mp4', mimeType: 'video/mp4'};

async function importFile(device, overrides = {}) {
  device.platform.filePicker.enqueueResult({...VIDEO, ...overrides});
  return importAttachment(device, await pickAttachmentFile(device.platform, 'video'), 'video');
}

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('the copy', () => {
  it('holds the picked bytes', async () => {
    const {localUri} = await importFile(device);

    expect(await device.platform.fileStore.readText(localUri)).toBe('video bytes');
  });

  it('has a path that takes nothing from the file name', async () => {
    const {id, localUri} = await importFile(device, {fileName: '../../notes.x/y'});

    expect(localUri).toBe(`attachments/${id}.mp4`);
  });

  it('is measured when the picker reports no size', async () => {
    expect(await importFile(device, {sizeBytes: null})).toMatchObject({sizeBytes: 11});
  });

  it.each([null, 'rn_image_picker_lib_temp_0b1c2d3e-1111-4222-8333-444455556666.mp4'])(
    'is named by its time when the picker reports the name %s',
    async fileName => {
      const attachment = await importFile(device, {fileName});

      expect(attachment.fileName).toBe('Video 2027-01-11 09.00.mp4');
    },
  );
});

describe('the size limit', () => {
  it('accepts exactly 100,000,000 bytes', async () => {
    const attachment = await importFile(device, {content: new Uint8Array(100_000_000)});

    expect(attachment.sizeBytes).toBe(100_000_000);
  });

  it('refuses a reported size one byte over it', async () => {
    await expect(importFile(device, {sizeBytes: 100_000_001})).rejects.toMatchObject({
      reason: 'tooLarge',
      fileName: 'clip.mp4',
      sizeBytes: 100_000_001,
    });
  });

  it.each([null, 5])('refuses the real size when the picker reports %s', async sizeBytes => {
    const content = new Uint8Array(150_000_000);

    await expect(importFile(device, {content, sizeBytes})).rejects.toMatchObject({
      reason: 'tooLarge',
      sizeBytes: 150_000_000,
    });
    expect(device.platform.fileStore.listPaths()).toEqual([]);
  });
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  it.each([11, null])('reports a full disk and leaves no file, at size %s', async sizeBytes => {
    device.platform.fileStore.setFreeBytes(4);

    await expect(importFile(device, {sizeBytes})).rejects.toMatchObject({reason: 'diskFull'});
    expect(device.platform.fileStore.listPaths()).toEqual([]);
  });

  it('reports a source that cannot be read', async () => {
    const file = {...VIDEO, uri: 'content://revoked', sizeBytes: 11};

    await expect(importAttachment(device, file, 'video')).rejects.toMatchObject({
      reason: 'copyFailed',
    });
  });

  it('refuses an empty file', async () => {
    await expect(importFile(device, {content: ''})).rejects.toMatchObject({reason: 'emptyFile'});
  });

  it('refuses a document', async () => {
    const document = {fileName: 'form.pdf', mimeType: 'application/pdf'};

    await expect(importFile(device, document)).rejects.toMatchObject({reason: 'unsupportedType'});
  });
});
