import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import {installAndroidBack} from '../../../test/androidBack';
import {App, createAppRuntime} from '..';
import {createTestDevice} from '../../../test/createTestDevice';
import {createTestPlatform} from '../../../test/createTestPlatform';
import {createTimedReminder} from '../../../test/reminderFactory';
import {DEFAULT_SETTINGS, saveSettings} from '../../entities/settings';
import {RenderErrorBoundary} from '../errors/RenderErrorBoundary';
import {AppearanceProvider} from '../bootstrap/AppearanceProvider';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function renderAppWithReminder() {
  const device = await createTestDevice();
  await createTimedReminder(device);
  render(<App runtime={device.runtime} />);
  await screen.findByText('Water plants');
}

it('opens on Retry after the database failed to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const platform = await createTestPlatform();
  platform.sqlDriver.failNextOpen();
  render(<App runtime={createAppRuntime(platform)} />);

  fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

it('asks for an update when a newer release wrote the database', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const platform = await createTestPlatform();
  platform.sqlDriver.query('PRAGMA user_version = 999');

  render(<App runtime={createAppRuntime(platform)} />);

  expect(await screen.findByText('Update Bitbell')).toBeOnTheScreen();
});

it('renders the screens again on Retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const renderContent = jest.fn(() => {
    throw new Error('Render failure');
  });
  const Content = () => renderContent();
  render(
    <AppearanceProvider platform={await createTestPlatform()} settings={DEFAULT_SETTINGS}>
      <RenderErrorBoundary>
        <Content />
      </RenderErrorBoundary>
    </AppearanceProvider>,
  );
  renderContent.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('applies the stored theme to the system surfaces on start', async () => {
  const device = await createTestDevice();
  await saveSettings(device, {theme: 'dark'});

  render(<App runtime={device.runtime} />);
  await screen.findByText('No reminders yet');

  expect(device.platform.systemAppearance.getColorScheme()).toBe('dark');
});

it('asks before Android Back discards a draft', async () => {
  const pressAndroidBack = installAndroidBack();
  await renderAppWithReminder();
  fireEvent.press(screen.getByRole('button', {name: 'Add reminder'}));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');

  pressAndroidBack();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('closes the search on Android Back', async () => {
  const pressAndroidBack = installAndroidBack();
  await renderAppWithReminder();
  jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(screen.getByRole('button', {name: 'Search'}));
  await screen.findByLabelText('Search reminders');

  pressAndroidBack();

  expect(screen.queryByLabelText('Search reminders')).not.toBeOnTheScreen();
});

it("deletes through a row's accessibility action", async () => {
  await renderAppWithReminder();
  const row = screen.getByRole('button', {name: 'Water plants'});

  fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});

  expect(await screen.findByText('Deleted “Water plants”')).toBeOnTheScreen();
});
