import {z} from 'zod';
import type {ServerCredentials} from '../../../shared/api';
import type {CredentialStore, KeyValueStore} from '../../../shared/platform';
import {serverConfigSchema, type ServerConfig} from './serverConfig';

const CONFIG_KEY = 'serverConfig';

// The secret names its server. If the app is killed between the writes of the secret and of the
// config, one server's token is not sent to another.
const secretSchema = z.object({
  baseUrl: z.string(),
  credentials: z.object({
    accessToken: z.string(),
    refreshToken: z.string().nullable(),
    renewAt: z.number().nullable(),
  }),
});

export interface ConnectionStores {
  keyValueStore: KeyValueStore;
  credentialStore: CredentialStore;
}

export function createConnectionStorage({keyValueStore, credentialStore}: ConnectionStores) {
  return {
    async readConfig(): Promise<ServerConfig | null> {
      return parseStoredValue(await keyValueStore.getItem(CONFIG_KEY), serverConfigSchema);
    },
    writeConfig: (config: ServerConfig) =>
      keyValueStore.setItem(CONFIG_KEY, JSON.stringify(config)),
    deleteConfig: () => keyValueStore.removeItem(CONFIG_KEY),

    async readCredentials(baseUrl: string): Promise<ServerCredentials | null> {
      const secret = parseStoredValue(await credentialStore.readSecret(), secretSchema);
      return secret?.baseUrl === baseUrl ? secret.credentials : null;
    },
    writeCredentials: (baseUrl: string, credentials: ServerCredentials) =>
      credentialStore.writeSecret(JSON.stringify({baseUrl, credentials})),
    deleteCredentials: () => credentialStore.deleteSecret(),
  };
}

/** A damaged value reads as absent. The user then signs in again, and no reminder is affected. */
function parseStoredValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
