import {errorCodes, pick, saveDocuments, types} from '@react-native-documents/picker';
import type {FilePicker, SaveDialog} from '../../shared/platform';
import {hasErrorCode} from './hasErrorCode';
import {resolveFileUri} from './storagePaths';

const DOCUMENT_TYPES = {
  image: types.images,
  audio: types.audio,
  video: types.video,
  any: types.allFiles,
};

/** Both dialogs report a cancellation as a rejection. */
function convertCancellationToNull(error: unknown): null {
  if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return null;
  throw error;
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const documents = await pick({mode: 'import', type: DOCUMENT_TYPES[kind]}).catch(
      convertCancellationToNull,
    );
    if (documents === null) return null;
    const [{uri, name, type, size}] = documents;
    return {uri, fileName: name, mimeType: type, sizeBytes: size};
  },
};

export const saveDialog: SaveDialog = {
  async saveFile(path, mimeType) {
    const documents = await saveDocuments({
      sourceUris: [resolveFileUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      copy: true,
    }).catch(convertCancellationToNull);
    if (documents === null) return 'cancelled';
    // A failed write resolves, with the failure in `error`.
    const [{error}] = documents;
    if (error) throw new Error(`Document write failed: path=${path}, error=${error}`);
    return 'saved';
  },
};
