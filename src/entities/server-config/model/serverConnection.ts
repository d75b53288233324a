import {Mutex} from 'async-mutex';
import {
  createVikunjaClient,
  discoverServer,
  endSession,
  signInToServer,
  TaskServerError,
  type HttpTransport,
  type ServerAccount,
  type ServerLogin,
  type TaskServerClient,
} from '../../../shared/api';
import {logError} from '../../../shared/lib';
import type {Clock} from '../../../shared/platform';
import {createConnectionStorage, type ConnectionStores} from './connectionStorage';
import type {ServerConfig} from './serverConfig';

type ServerConfigChanges = Partial<Omit<ServerConfig, 'baseUrl' | 'authKind' | 'username'>>;

/** The stored connection. A process has one, so that all requests share one session. */
export interface ServerConnection {
  /** Returns null when no server is connected. */
  getConfig(): Promise<ServerConfig | null>;
  /** Has no effect when no server is connected. */
  updateConfig(changes: ServerConfigChanges): Promise<void>;
  /**
   * Returns null when no server is connected. After `connect` or `disconnect`, an earlier client
   * sends nothing more and rejects as `offline`.
   */
  getClient(): Promise<TaskServerClient | null>;
  /** Checks the address and the login, and stores nothing. See `signInToServer` for failures. */
  signIn(baseUrl: string, login: ServerLogin): Promise<ServerAccount>;
  /** Returns a client for use before `connect`. It does not refresh the session. */
  createTemporaryClient(account: ServerAccount): TaskServerClient;
  connect(account: ServerAccount, defaultProjectId: number): Promise<void>;
  /** Clears the config and the credentials. Sends no request. */
  disconnect(): Promise<void>;
  /** Disconnects, and then asks the server to end the session, without waiting for its answer. */
  signOut(): Promise<void>;
  /** Calls `listener` after each change of the config. Returns a function that unsubscribes. */
  subscribe(listener: (config: ServerConfig | null) => void): () => void;
}

interface ServerConnectionDependencies extends ConnectionStores {
  clock: Pick<Clock, 'getTimestamp'>;
  transport: HttpTransport;
}

export function createServerConnection({
  clock,
  transport,
  ...stores
}: ServerConnectionDependencies): ServerConnection {
  const storage = createConnectionStorage(stores);
  const mutex = new Mutex();
  const listeners = new Set<(config: ServerConfig | null) => void>();
  let currentClient: TaskServerClient | null = null;

  async function saveConfig(config: ServerConfig | null): Promise<void> {
    await (config ? storage.writeConfig(config) : storage.deleteConfig());
    listeners.forEach(listener => listener(config));
  }

  async function applyConfigChanges(changes: ServerConfigChanges): Promise<void> {
    const config = await storage.readConfig();
    if (config) await saveConfig({...config, ...changes});
  }

  async function clearConnection(): Promise<void> {
    currentClient = null;
    await storage.deleteCredentials();
    await saveConfig(null);
  }

  async function loadClient(): Promise<TaskServerClient | null> {
    const config = await storage.readConfig();
    if (!config) return null;

    const runWhileCurrent = (write: () => Promise<void>) =>
      mutex.runExclusive(() => (client === currentClient ? write() : undefined));
    const client: TaskServerClient = createVikunjaClient({
      ...config,
      clock,
      credentials: await storage.readCredentials(config.baseUrl),
      transport: request =>
        client === currentClient
          ? transport(request)
          : Promise.reject(new TaskServerError('offline')),
      saveCredentials: credentials =>
        runWhileCurrent(() => storage.writeCredentials(config.baseUrl, credentials)),
      saveServerVersion: serverVersion =>
        runWhileCurrent(() => applyConfigChanges({serverVersion})),
    });
    return client;
  }

  return {
    getConfig: () => mutex.runExclusive(() => storage.readConfig()),

    updateConfig: changes => mutex.runExclusive(() => applyConfigChanges(changes)),

    getClient: () => mutex.runExclusive(async () => (currentClient ??= await loadClient())),

    signIn: async (baseUrl, login) =>
      signInToServer({transport, clock}, await discoverServer(transport, baseUrl), login),

    createTemporaryClient: account =>
      createVikunjaClient({
        ...account,
        transport,
        clock,
        credentials: {...account.credentials, refreshToken: null, renewAt: null},
        saveCredentials: () => Promise.resolve(),
        saveServerVersion: () => Promise.resolve(),
      }),

    connect: ({baseUrl, serverVersion, authKind, username, credentials}, defaultProjectId) =>
      mutex.runExclusive(async () => {
        currentClient = null;
        const previousConfig = await storage.readConfig();
        await storage.writeCredentials(baseUrl, credentials);
        await saveConfig({
          baseUrl,
          serverVersion,
          authKind,
          username,
          defaultProjectId,
          lastSyncAt: previousConfig?.baseUrl === baseUrl ? previousConfig.lastSyncAt : null,
          status: 'ok',
        });
      }),

    disconnect: () => mutex.runExclusive(clearConnection),

    signOut: () =>
      mutex.runExclusive(async () => {
        const config = await storage.readConfig();
        if (!config) return;
        const {baseUrl} = config;
        // An unreadable keystore must not prevent the disconnect.
        const credentials = await storage.readCredentials(baseUrl).catch(() => null);
        await clearConnection();
        endSession({transport, clock, baseUrl, credentials}).catch(error =>
          logError('endSession', error),
        );
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
