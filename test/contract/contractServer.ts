import {randomUUID} from 'node:crypto';
import {startStandInServer} from '../../dev/server/startStandInServer';
import {
  createAxiosTransport,
  createVikunjaClient,
  discoverServer,
  signInToServer,
} from '../../src/shared/api';
import {systemClock} from '../../src/shared/platform';

const PASSWORD = 'contract-test-password';
const STAND_IN_VERSIONS = ['v2.4.0', 'v1.1.0', 'v0.24.6'];

export const transport = createAxiosTransport({
  clock: systemClock,
  networkMonitor: {isConnected: async () => true, subscribe: () => () => {}},
});

/**
 * Defines the tests for the real server at VIKUNJA_URL, or else for one stand-in of each
 * generation of the API. `defineTests` receives a function that registers a user there.
 */
export function describeContract(title, defineTests) {
  const realServerUrl = process.env.VIKUNJA_URL;
  if (realServerUrl) {
    describe(`${title} (${realServerUrl})`, () => {
      defineTests(() => registerTestUser(realServerUrl));
    });
    return;
  }
  describe.each(STAND_IN_VERSIONS)(`${title} (stand-in %s)`, version => {
    let server;
    beforeAll(async () => {
      server = await startStandInServer({version, utcOffsetMinutes: 540});
    });
    afterAll(() => server.close());
    defineTests(() => registerTestUser(server.url));
  });
}

export function createTaskFields(overrides = {}) {
  return {
    title: 'Water plants',
    description: '',
    isDone: false,
    dueAt: null,
    repeatAfterSeconds: 0,
    repeatMode: 0,
    ...overrides,
  };
}

export function createAccountClient(account, overrides = {}) {
  return createVikunjaClient({
    ...account,
    transport,
    clock: systemClock,
    saveCredentials: async () => {},
    saveServerVersion: async () => {},
    ...overrides,
  });
}

/** Registers a new user, so that a test sees no other test's data and touches no real account. */
async function registerTestUser(baseUrl) {
  const username = `contract-${randomUUID()}`;
  const login = {authKind: 'password', username, password: PASSWORD};
  await sendJson(baseUrl, 'POST', '/register', {...login, email: `${username}@example.org`});

  const server = await discoverServer(transport, baseUrl);
  const signIn = serverLogin =>
    signInToServer({transport, clock: systemClock}, server, serverLogin);
  const account = await signIn(login);

  /** Sends a request as the server's web app does, and returns the JSON body. */
  const callApi = (method, path, body?) =>
    sendJson(baseUrl, method, path, body, account.credentials.accessToken);

  const client = createAccountClient(account);
  const projectId = account.writableProjects[0].id;

  return {
    login,
    account,
    signIn,
    callApi,
    client,
    projectId,

    async createTask(overrides = {}, taskProjectId = projectId) {
      return (await client.createTask(taskProjectId, createTaskFields(overrides))).data;
    },

    /** Reads the task, writes `changes`, and returns the task as stored. */
    async editTask(taskId, changes) {
      await client.updateTask((await client.getTask(taskId)).data.document, changes);
      return (await client.getTask(taskId)).data.task;
    },

    async createApiToken(permissions) {
      const body = {title: 'Contract test', expires_at: '2099-01-01T00:00:00Z', permissions};
      return (await callApi('PUT', '/tokens', body)).token;
    },

    /** `permission` is 0 for read and 1 for write. Servers before 1.0 use the other two names. */
    shareProject: (sharedProjectId, otherUsername, permission) =>
      callApi('PUT', `/projects/${sharedProjectId}/users`, {
        username: otherUsername,
        permission,
        user_id: otherUsername,
        right: permission,
      }),
  };
}

async function sendJson(baseUrl, method, path, body, token?) {
  const headers = token ? {Authorization: `Bearer ${token}`} : {};
  const response = await transport({method, url: `${baseUrl}/api/v1${path}`, headers, body});
  if (response.status >= 300) {
    throw new Error(`${method} ${path} failed: status=${response.status}, body=${response.body}`);
  }
  return JSON.parse(response.body);
}
