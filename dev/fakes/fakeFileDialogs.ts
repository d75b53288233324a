import type {
  FilePicker,
  PhotoPicker,
  PickedFile,
  SaveDialog,
  StoragePath,
} from '../../src/shared/platform';
import type {FakeFileStore} from './fakeFileStore';

export interface FakePickedFile {
  content: Uint8Array | string;
  fileName?: string | null;
  mimeType?: string | null;
  /** The size that the picker reports. Defaults to the real size; null is an unknown size. */
  sizeBytes?: number | null;
}

interface FakePicker extends FilePicker, PhotoPicker {
  /** Queues the next result. An Error rejects the call. With an empty queue, the user cancels. */
  enqueueResult(result: FakePickedFile | Error): void;
}

export function createFakePicker(fileStore: FakeFileStore): FakePicker {
  const results: (FakePickedFile | Error)[] = [];

  async function takeNextResult(): Promise<PickedFile | null> {
    const result = results.shift();
    if (!result) return null;
    if (result instanceof Error) throw result;
    const {content, fileName = null, mimeType = null, sizeBytes} = result;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return {
      uri: fileStore.addExternalFile(async () => bytes),
      fileName,
      mimeType,
      sizeBytes: sizeBytes === undefined ? bytes.length : sizeBytes,
    };
  }

  return {
    pickFile: takeNextResult,
    pickFromLibrary: takeNextResult,
    capturePhoto: takeNextResult,
    enqueueResult(result) {
      results.push(result);
    },
  };
}

interface SavedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

interface FakeSaveDialog extends SaveDialog {
  savedFiles: SavedFile[];
  cancelNextSave(): void;
}

export function getFileName(path: StoragePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createFakeSaveDialog(fileStore: FakeFileStore): FakeSaveDialog {
  const savedFiles: SavedFile[] = [];
  let shouldCancel = false;

  return {
    async saveFile(path, mimeType) {
      if (shouldCancel) {
        shouldCancel = false;
        return 'cancelled';
      }
      savedFiles.push({fileName: getFileName(path), mimeType, content: fileStore.readBytes(path)});
      return 'saved';
    },
    savedFiles,
    cancelNextSave() {
      shouldCancel = true;
    },
  };
}
