import {DAY_MS, MINUTE_MS} from '../../../shared/time';
import {createServerConnection} from '..';
import {
  createFakeCredentialStore,
  createFakeKeyValueStore,
} from '../../../../dev/fakes/fakeStorage';
import {TEST_API_TOKEN, TEST_LOGIN} from '../../../../dev/server/testLogins';
import {createFakeTaskServer} from '../../../../test/fakes/createFakeTaskServer';

const isRefreshRequest = request => request.path === '/user/token/refresh';

async function setUpConnection({login = undefined, ...serverOptions} = {}) {
  const server = createFakeTaskServer(serverOptions);
  const stores = {
    keyValueStore: createFakeKeyValueStore(),
    credentialStore: createFakeCredentialStore(),
  };
  /** Each call stands for a new process on the same storage. */
  const loadConnection = () =>
    createServerConnection({...stores, clock: server.clock, transport: server.transport});
  const connection = loadConnection();
  await server.connectDevice(connection, login);
  server.requests.length = 0;
  const advanceTime = durationMs => server.setTimestamp(server.clock.getTimestamp() + durationMs);
  return {server, connection, loadConnection, advanceTime, ...stores};
}

async function requestSummary(connection) {
  return (await (await connection.getClient()).getTaskSummary()).data;
}

describe('storage', () => {
  it('keeps the token out of the key-value store', async () => {
    const login = {authKind: 'token', token: TEST_API_TOKEN};
    const {keyValueStore, credentialStore} = await setUpConnection({login});

    expect([...keyValueStore.items.values()].join()).not.toContain(TEST_API_TOKEN);
    expect(await credentialStore.readSecret()).toContain(TEST_API_TOKEN);
  });

  it('stores the password nowhere', async () => {
    const {keyValueStore, credentialStore} = await setUpConnection();

    const storedText = [...keyValueStore.items.values(), await credentialStore.readSecret()].join();

    expect(storedText).not.toContain(TEST_LOGIN.password);
  });

  it('asks for a sign-in, without a request, when the keystore has lost the secret', async () => {
    const {server, credentialStore, loadConnection} = await setUpConnection();
    await credentialStore.deleteSecret();

    await expect(requestSummary(loadConnection())).rejects.toMatchObject({kind: 'unauthorized'});
    expect(server.requests).toEqual([]);
  });

  it("does not send another server's token after an interrupted connect", async () => {
    const {server, connection, keyValueStore, loadConnection} = await setUpConnection();
    keyValueStore.failNextWrite();
    const otherServer = createFakeTaskServer({baseUrl: 'https://other.example.org'});
    await expect(otherServer.connectDevice(connection)).rejects.toThrow();

    await expect(requestSummary(loadConnection())).rejects.toMatchObject({kind: 'unauthorized'});
    expect(server.requests).toEqual([]);
  });

  it('stores the version of an upgraded server', async () => {
    const {server, connection} = await setUpConnection({version: 'v0.24.6'});
    server.setVersion('v1.1.0');

    await requestSummary(connection);

    expect(await connection.getConfig()).toMatchObject({serverVersion: 'v1.1.0'});
  });
});

describe('disconnect', () => {
  it('clears the config and the credentials', async () => {
    const {connection, keyValueStore, credentialStore} = await setUpConnection();

    await connection.disconnect();

    expect(keyValueStore.items.size).toBe(0);
    expect(await credentialStore.readSecret()).toBeNull();
  });

  it('stops a client that is still in use', async () => {
    const {server, connection} = await setUpConnection();
    const client = await connection.getClient();

    await connection.disconnect();

    await expect(client.getTaskSummary()).rejects.toMatchObject({kind: 'offline'});
    expect(server.requests).toEqual([]);
  });

  it('does not store the token of a refresh that ends afterwards', async () => {
    const {server, connection, credentialStore, advanceTime} = await setUpConnection();
    advanceTime(11 * MINUTE_MS);
    server.setRequestInterceptor(async request => {
      if (isRefreshRequest(request)) await connection.disconnect();
    });

    await expect(requestSummary(connection)).rejects.toMatchObject({kind: 'offline'});
    expect(await credentialStore.readSecret()).toBeNull();
  });
});

describe('signOut', () => {
  async function signOut(connection) {
    await connection.signOut();
    // The fake server answers without timers, so the logout has ended by the next macrotask.
    await new Promise(resolve => setImmediate(resolve));
  }

  it.each([
    ['a valid', 0],
    ['an expired', 11 * MINUTE_MS],
  ])('ends the session on the server with %s access token', async (_, elapsedMs) => {
    const {server, connection, advanceTime} = await setUpConnection();
    advanceTime(elapsedMs);

    await signOut(connection);

    expect(server.web.countSessions()).toBe(0);
  });

  it('clears the config and the credentials while the server does not answer', async () => {
    const {server, connection, credentialStore} = await setUpConnection();
    server.setRequestInterceptor(() => new Promise(() => {}));

    await signOut(connection);

    expect(await connection.getConfig()).toBeNull();
    expect(await credentialStore.readSecret()).toBeNull();
  });

  it('stores nothing from the refresh that precedes the logout', async () => {
    const {connection, credentialStore, advanceTime} = await setUpConnection();
    advanceTime(11 * MINUTE_MS);

    await signOut(connection);

    expect(await credentialStore.readSecret()).toBeNull();
  });

  it.each([
    ['an API token', {login: {authKind: 'token', token: TEST_API_TOKEN}}],
    ['a server before 2.0', {version: 'v1.1.0'}],
  ])('sends nothing for %s', async (_, options) => {
    const {server, connection} = await setUpConnection(options);

    await signOut(connection);

    expect(server.requests).toEqual([]);
  });
});

describe('session', () => {
  it('outlives the 10-minute token across restarts', async () => {
    const {loadConnection, advanceTime} = await setUpConnection();
    advanceTime(11 * MINUTE_MS);
    await requestSummary(loadConnection());
    advanceTime(11 * MINUTE_MS);

    expect(await requestSummary(loadConnection())).toMatchObject({taskCount: 0});
  });

  it('refreshes once for concurrent requests', async () => {
    const {server, connection, advanceTime} = await setUpConnection();
    advanceTime(11 * MINUTE_MS);

    await Promise.all([1, 2, 3, 4].map(() => requestSummary(connection)));

    expect(server.requests.filter(isRefreshRequest)).toHaveLength(1);
  });

  it('reports a revoked session as unauthorized', async () => {
    const {server, connection} = await setUpConnection();
    server.web.revokeSessions();

    await expect(requestSummary(connection)).rejects.toMatchObject({kind: 'unauthorized'});
  });

  it.each(['serverError', 'rateLimited', 'timeout'])('survives a refresh with %s', async fault => {
    const {server, connection, advanceTime} = await setUpConnection();
    advanceTime(11 * MINUTE_MS);
    server.failNextRequest(fault, isRefreshRequest);

    await expect(requestSummary(connection)).rejects.toMatchObject({kind: fault});
    expect(await requestSummary(connection)).toMatchObject({taskCount: 0});
  });

  it('outlives the 30-day token of a server before 2.0', async () => {
    const {loadConnection, advanceTime} = await setUpConnection({version: 'v1.1.0'});
    advanceTime(20 * DAY_MS);
    await requestSummary(loadConnection());
    advanceTime(20 * DAY_MS);

    expect(await requestSummary(loadConnection())).toMatchObject({taskCount: 0});
  });

  it('uses the current token when its renewal fails', async () => {
    const {server, connection, advanceTime} = await setUpConnection({version: 'v1.1.0'});
    advanceTime(2 * DAY_MS);
    server.failNextRequest('serverError', request => request.path === '/user/token');

    expect(await requestSummary(connection)).toMatchObject({taskCount: 0});
  });
});
