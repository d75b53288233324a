import {DEFAULT_SETTINGS, readSettings, saveSettings} from '..';
import {createTestDevice} from '../../../../test/createTestDevice';

it('keeps both of two concurrent changes', async () => {
  const device = await createTestDevice();

  await Promise.all([
    saveSettings(device, {theme: 'dark'}),
    saveSettings(device, {defaultAlertTime: '07:30'}),
  ]);

  expect(await readSettings(device.platform.keyValueStore)).toMatchObject({
    theme: 'dark',
    defaultAlertTime: '07:30',
  });
});

it('replaces only an invalid stored value with its default', async () => {
  const {keyValueStore} = (await createTestDevice()).platform;
  await keyValueStore.setItem('settings', '{"theme":"dark","defaultAlertTime":"25:00"}');

  expect(await readSettings(keyValueStore)).toEqual({...DEFAULT_SETTINGS, theme: 'dark'});
});
