import type {CredentialStore, KeyValueStore} from '../../src/shared/platform';

interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  failNextWrite(): void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  let shouldFailWrite = false;

  function triggerPendingFailure(key: string) {
    if (!shouldFailWrite) return;
    shouldFailWrite = false;
    throw new Error(`Key-value write failed: key=${key}`);
  }

  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      triggerPendingFailure(key);
      items.set(key, value);
    },
    async removeItem(key) {
      triggerPendingFailure(key);
      items.delete(key);
    },
    clear: async () => items.clear(),
    items,
    failNextWrite() {
      shouldFailWrite = true;
    },
  };
}

const SECRET_KEY = 'secret';

/** `backingStore` must not be the store that the app receives as its key-value store. */
export function createFakeCredentialStore(
  backingStore: KeyValueStore = createFakeKeyValueStore(),
): CredentialStore {
  return {
    readSecret: () => backingStore.getItem(SECRET_KEY),
    writeSecret: secret => backingStore.setItem(SECRET_KEY, secret),
    deleteSecret: () => backingStore.removeItem(SECRET_KEY),
  };
}
