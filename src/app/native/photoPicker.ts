import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {CameraAccessError, type PhotoPicker, type PickedFile} from '../../shared/platform';

/** The library never rejects: it reports a failure in `errorCode`. */
function parseResponse(response: ImagePickerResponse): PickedFile | null {
  if (response.didCancel) return null;
  if (response.errorCode === 'permission') throw new CameraAccessError('denied');
  if (response.errorCode === 'camera_unavailable') throw new CameraAccessError('unavailable');

  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`Image picker returned no file: errorMessage=${response.errorMessage}`);
  }
  return {
    uri: asset.uri,
    fileName: asset.fileName ?? null,
    mimeType: asset.type ?? null,
    sizeBytes: asset.fileSize ?? null,
  };
}

export const photoPicker: PhotoPicker = {
  pickFromLibrary: () => launchImageLibrary({mediaType: 'mixed'}).then(parseResponse),
  capturePhoto: () =>
    launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}).then(parseResponse),
};
