import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {CameraAccessError} from '../../../shared/platform';
import {photoPicker} from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('returns the picked asset', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///tmp/a.mov', fileName: 'a.mov', type: 'video/quicktime', fileSize: 42}],
  });

  expect(await photoPicker.pickFromLibrary()).toEqual({
    uri: 'file:///tmp/a.mov',
    fileName: 'a.mov',
    mimeType: 'video/quicktime',
    sizeBytes: 42,
  });
});

it('offers photos and videos from the library', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await photoPicker.pickFromLibrary();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({mediaType: 'mixed'});
});

it('returns absent metadata as null', async () => {
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///tmp/a.jpg'}]});

  expect(await photoPicker.capturePhoto()).toMatchObject({mimeType: null, sizeBytes: null});
});

it('returns null on cancel', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.capturePhoto()).toBeNull();
});

it.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
])('rejects errorCode %s with reason %s', async (errorCode, reason) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(photoPicker.capturePhoto()).rejects.toStrictEqual(new CameraAccessError(reason));
});

it("rejects another failure with the library's message", async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

  await expect(photoPicker.pickFromLibrary()).rejects.toThrow('Activity error');
});
