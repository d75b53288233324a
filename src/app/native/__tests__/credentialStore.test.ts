import {createFakeKeyValueStore} from '../../../../dev/fakes/fakeStorage';
import {loadOnPlatform} from './loadOnPlatform';

/** Runs the adapter on the library's real JavaScript. */
function createDevice() {
  const items = new Map();
  const nativeModule = {
    async setGenericPasswordForOptions(options, username, password) {
      items.set(options.service, {options, username, password});
      return {service: options.service};
    },
    getGenericPasswordForOptions: jest.fn(async ({service}) => items.get(service) ?? false),
    resetGenericPasswordForOptions: async ({service}) => items.delete(service),
  };
  loadOnPlatform('ios').NativeModules.RNKeychainManager = nativeModule;
  const {createCredentialStore} = jest.requireActual('../credentialStore');
  const installApp = () => createCredentialStore(createFakeKeyValueStore());
  return {items, nativeModule, installApp, store: installApp()};
}

it('reads the secret that it wrote', async () => {
  const {store} = createDevice();

  await store.writeSecret('token');

  expect(await store.readSecret()).toBe('token');
});

it('returns null after a delete', async () => {
  const {store} = createDevice();
  await store.writeSecret('token');

  await store.deleteSecret();

  expect(await store.readSecret()).toBeNull();
});

it('keeps the secret on this device, readable in the background', async () => {
  const {store, items} = createDevice();

  await store.writeSecret('token');

  expect([...items.values()][0].options.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('deletes the secret of an earlier installation', async () => {
  const {store, items, installApp} = createDevice();
  await store.writeSecret('token');

  expect(await installApp().readSecret()).toBeNull();
  expect(items.size).toBe(0);
});

it.each(['E_INTERNAL_ERROR', 'E_AUTH_INVALIDATED'])(
  'returns null when decryption fails with %s',
  async code => {
    const {store, nativeModule} = createDevice();
    await store.writeSecret('token');
    nativeModule.getGenericPasswordForOptions.mockRejectedValue({code});

    expect(await store.readSecret()).toBeNull();
  },
);

it('rejects while the keystore is unavailable', async () => {
  const {store, nativeModule} = createDevice();
  await store.writeSecret('token');
  nativeModule.getGenericPasswordForOptions.mockRejectedValue({code: 'E_STORAGE_ACCESS_ERROR'});

  await expect(store.readSecret()).rejects.toEqual({code: 'E_STORAGE_ACCESS_ERROR'});
});
