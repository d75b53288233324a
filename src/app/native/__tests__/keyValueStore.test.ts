import {createKeyValueStore} from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('reads a value that an earlier run wrote', async () => {
  await createKeyValueStore().setItem('theme', 'dark');

  expect(await createKeyValueStore().getItem('theme')).toBe('dark');
});

it('returns null for a removed key', async () => {
  const store = createKeyValueStore();
  await store.setItem('theme', 'dark');

  await store.removeItem('theme');

  expect(await store.getItem('theme')).toBeNull();
});
