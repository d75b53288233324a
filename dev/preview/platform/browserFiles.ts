import {del, entries, set} from 'idb-keyval';
import type {
  FilePicker,
  PhotoPicker,
  PickedFile,
  SaveDialog,
  StoragePath,
} from '../../../src/shared/platform';
import {getFileName} from '../../fakes/fakeFileDialogs';
import {createFakeFileStore, type FakeFileStore} from '../../fakes/fakeFileStore';
import {fileContentStore} from './browserStorage';

const objectUrls = new WeakMap<Uint8Array, string>();

function getObjectUrl(bytes: Uint8Array): string {
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes as BlobPart]));
  objectUrls.set(bytes, url);
  return url;
}

export async function createPersistentFileStore(): Promise<FakeFileStore> {
  return createFakeFileStore({
    initialFiles: await entries<StoragePath, Uint8Array>(fileContentStore),
    onChange: (path, bytes) =>
      bytes ? set(path, bytes, fileContentStore) : del(path, fileContentStore),
    createUri: (_path, bytes) => getObjectUrl(bytes ?? new Uint8Array()),
  });
}

function chooseFile(acceptedTypes: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserPicker(fileStore: FakeFileStore): FilePicker & PhotoPicker {
  async function pickBrowserFile(acceptedTypes: string): Promise<PickedFile | null> {
    const file = await chooseFile(acceptedTypes);
    if (!file) return null;
    return {
      uri: fileStore.addExternalFile(async () => new Uint8Array(await file.arrayBuffer())),
      fileName: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
    };
  }

  return {
    pickFile: kind => pickBrowserFile(kind === 'any' ? '' : `${kind}/*`),
    pickFromLibrary: () => pickBrowserFile('image/*,video/*'),
    capturePhoto: () => pickBrowserFile('image/*'),
  };
}

export function createBrowserSaveDialog(fileStore: FakeFileStore): SaveDialog {
  return {
    async saveFile(path) {
      const link = document.createElement('a');
      link.href = getObjectUrl(fileStore.readBytes(path));
      link.download = getFileName(path);
      link.click();
      return 'saved';
    },
  };
}
