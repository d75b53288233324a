import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../../shared/platform';

export function createKeyValueStore(): KeyValueStore {
  return createAsyncStorage('bitbell');
}
