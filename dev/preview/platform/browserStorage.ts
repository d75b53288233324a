import {clear, createStore} from 'idb-keyval';
import type {KeyValueStore} from '../../../src/shared/platform';

export const snapshotStore = createStore('bitbell-snapshot', 'entries');
export const journalStore = createStore('bitbell-journal', 'entries');
export const fileContentStore = createStore('bitbell-files', 'entries');

export function readStoredJson<Value>(key: string): Value | undefined {
  const json = localStorage.getItem(key);
  return json === null ? undefined : (JSON.parse(json) as Value);
}

export function writeStoredJson(key: string, value: unknown): void {
  localStorage.setItem(key, JSON.stringify(value));
}

export function createBrowserKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
    async clear() {
      const keys = Object.keys(localStorage).filter(key => key.startsWith(keyPrefix));
      keys.forEach(key => localStorage.removeItem(key));
    },
  };
}

const RESET_REQUEST_KEY = 'isResetRequested';

/** Restarts as a fresh install. The next load erases the storage, when nothing writes to it. */
export function requestReset(): void {
  writeStoredJson(RESET_REQUEST_KEY, true);
  location.reload();
}

export async function applyRequestedReset(): Promise<void> {
  if (!readStoredJson(RESET_REQUEST_KEY)) return;
  await Promise.all([snapshotStore, journalStore, fileContentStore].map(store => clear(store)));
  localStorage.clear();
}
