import {queryOptions, useSuspenseQuery} from '@tanstack/react-query';
import type {KeyValueStore} from '../../../shared/platform';
import {useServices} from '../../../shared/services';
import {readSettings} from '../api/settingsStorage';
import type {Settings} from './settings';

export function getSettingsQuery(keyValueStore: KeyValueStore) {
  return queryOptions({queryKey: ['settings'], queryFn: () => readSettings(keyValueStore)});
}

/** Does not suspend in practice: the app loads the settings before its first frame. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQuery(useServices().platform.keyValueStore)).data;
}
