import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createTestDevice} from '../../../../test/createTestDevice';
import {CameraAccessError} from '../../../shared/platform';
import {ServicesContext} from '../../../shared/services';
import {useDraftAttachments} from '../model/useDraftAttachments';

async function renderDraft() {
  const device = await createTestDevice();
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  const wrapper = ({children}) => (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={device}>{children}</ServicesContext>
    </QueryClientProvider>
  );
  const hook = renderHook(() => useDraftAttachments(undefined), {wrapper});
  await waitFor(() => expect(hook.result.current.savedQuery.isSuccess).toBe(true));
  return {...hook, platform: device.platform};
}

afterEach(() => jest.useRealTimers());

it('deletes a copy that finishes after the editor has closed', async () => {
  const {result, unmount, platform} = await renderDraft();
  platform.filePicker.enqueueResult({content: 'audio', mimeType: 'audio/mpeg'});
  let importPromise;
  act(() => void (importPromise = result.current.addAttachment('audio')));

  unmount();
  await importPromise;
  await platform.clock.advanceBy(0);

  expect(platform.fileStore.listPaths()).toEqual([]);
});

it('has no changes once an added file is removed again', async () => {
  const {result, platform} = await renderDraft();
  platform.filePicker.enqueueResult({content: 'audio', mimeType: 'audio/mpeg'});
  await act(() => result.current.addAttachment('audio'));

  act(() => result.current.removeAttachment(result.current.attachments[0]));

  expect(result.current.hasChanges).toBe(false);
});

it('points to the system settings when camera access is denied', async () => {
  const {result, platform} = await renderDraft();
  platform.photoPicker.enqueueResult(new CameraAccessError('denied'));

  await act(() => result.current.addAttachment('camera'));

  expect(result.current.failure).toMatchObject({needsPermission: true});
});

it('never shows a refused size as equal to the limit', async () => {
  const {result, platform} = await renderDraft();
  platform.filePicker.enqueueResult({content: '', fileName: 'clip.mp4', sizeBytes: 100_000_001});

  await act(() => result.current.addAttachment('video'));

  expect(result.current.failure.message).toContain('“clip.mp4” is 100.1\u00a0MB');
});
