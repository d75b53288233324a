import {Mutex} from 'async-mutex';
import type {KeyValueStore} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';
import {DEFAULT_SETTINGS, settingsSchema, type Settings} from '../model/settings';

const SETTINGS_KEY = 'settings';
const writeMutex = new Mutex();

export async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  const storedJson = await keyValueStore.getItem(SETTINGS_KEY);
  return storedJson === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(storedJson));
}

export async function saveSettings(services: AppServices, changes: Partial<Settings>) {
  const {keyValueStore} = services.platform;
  await writeMutex.runExclusive(async () => {
    const settings = {...(await readSettings(keyValueStore)), ...changes};
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
  });
  services.publishChange('system');
}
