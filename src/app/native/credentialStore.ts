import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {CredentialStore, KeyValueStore} from '../../shared/platform';
import {hasErrorCode} from './hasErrorCode';

const SERVICE = 'app.bitbell.server';
const ACCOUNT = 'session';

/**
 * An iOS keychain item outlives an uninstall and this key does not, so a secret without the key
 * belongs to an earlier installation.
 */
const SECRET_WRITTEN_KEY = 'keychain.isSecretWritten';

const DECRYPTION_ERROR_CODES = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

export function createCredentialStore(keyValueStore: KeyValueStore): CredentialStore {
  async function deleteSecret(): Promise<void> {
    await resetGenericPassword({service: SERVICE});
  }

  return {
    deleteSecret,

    async readSecret() {
      if ((await keyValueStore.getItem(SECRET_WRITTEN_KEY)) === null) {
        await deleteSecret();
        return null;
      }
      try {
        const credentials = await getGenericPassword({service: SERVICE});
        return credentials ? credentials.password : null;
      } catch (error) {
        if (DECRYPTION_ERROR_CODES.some(code => hasErrorCode(error, code))) return null;
        throw error;
      }
    },

    async writeSecret(secret) {
      await keyValueStore.setItem(SECRET_WRITTEN_KEY, 'true');
      const result = await setGenericPassword(ACCOUNT, secret, {
        service: SERVICE,
        // Background sync reads the secret while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`Keystore write failed: service=${SERVICE}`);
    },
  };
}
