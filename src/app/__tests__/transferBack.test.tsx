import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {installAndroidBack} from '../../../test/androidBack';
import {createTestDevice} from '../../../test/createTestDevice';
import {createTimedReminder} from '../../../test/reminderFactory';
import {addSampleUserData} from '../../../test/sampleUserData';
import {listReminders, saveBackup} from '../../../test/transferHelpers';
import {DEFAULT_SETTINGS} from '../../entities/settings';
import {BackupPage} from '../../pages/backup/ui/BackupPage';
import {RestorePage} from '../../pages/restore/ui/RestorePage';
import {AppearanceProvider} from '../bootstrap/AppearanceProvider';
import {createQueryClient} from '../bootstrap/queryClient';
import {SessionProvider} from '../bootstrap/SessionProvider';

const Stack = createNativeStackNavigator();
const EmptyPage = () => null;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

const pressButton = async name => fireEvent.press(await screen.findByRole('button', {name}));

/** Puts `Page` above another screen. The app's own stack needs `import()`, which Jest lacks. */
async function renderPage(Page) {
  const device = await createTestDevice();
  await createTimedReminder(device);
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={createQueryClient()}>
        <AppearanceProvider platform={device.platform} settings={DEFAULT_SETTINGS}>
          <SessionProvider session={device.session}>
            <NavigationContainer initialState={{routes: [{name: 'Previous'}, {name: 'Transfer'}]}}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Previous" component={EmptyPage} />
                <Stack.Screen name="Transfer" component={Page} />
              </Stack.Navigator>
            </NavigationContainer>
          </SessionProvider>
        </AppearanceProvider>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  return device;
}

/** Delays each call of `methodName` until the returned function is called. */
function blockMethod(target, methodName) {
  let unblock;
  const blocker = new Promise(resolve => (unblock = resolve));
  const method = target[methodName];
  target[methodName] = (...parameters) => blocker.then(() => method(...parameters));
  return unblock;
}

it('cancels a backup on Android Back, and stays on its screen', async () => {
  const pressAndroidBack = installAndroidBack();
  const {platform} = await renderPage(BackupPage);
  const unblock = blockMethod(platform.archiver, 'createArchive');
  await pressButton('Back up now');
  await screen.findByRole('progressbar');

  pressAndroidBack();
  unblock();

  expect(await screen.findByRole('button', {name: 'Back up now'})).toBeOnTheScreen();
  expect(platform.saveDialog.savedFiles).toEqual([]);
  expect(platform.fileStore.listPaths()).toEqual([]);
});

it('cancels a restore on Android Back, and changes nothing', async () => {
  const pressAndroidBack = installAndroidBack();
  const source = await createTestDevice();
  await addSampleUserData(source);
  const content = await saveBackup(source);
  const device = await renderPage(RestorePage);
  const expectedReminders = await listReminders(device);
  device.platform.filePicker.enqueueResult({content});
  await pressButton('Choose a file');
  const mergeButton = await screen.findByRole('button', {name: 'Merge'});
  const unblock = blockMethod(device.platform.fileStore, 'moveFile');
  fireEvent.press(mergeButton);
  await screen.findByRole('progressbar');

  pressAndroidBack();
  unblock();

  expect(await screen.findByRole('button', {name: 'Choose a file'})).toBeOnTheScreen();
  expect(await listReminders(device)).toEqual(expectedReminders);
  expect(device.platform.fileStore.listPaths()).toEqual([]);
});
