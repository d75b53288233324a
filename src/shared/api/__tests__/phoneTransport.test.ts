import {createAxiosTransport} from '..';
import {systemClock} from '../../platform';

// These tests run axios on React Native's own XMLHttpRequest. Only the native side is replaced.
const mockListeners = {};
const mockSendRequest = jest.fn();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    addListener(eventName, listener) {
      mockListeners[eventName] = listener;
      return {remove() {}};
    },
    sendRequest: (...parameters) => mockSendRequest(...parameters),
  },
}));

// axios chooses its adapter when it loads.
jest.mock('axios', () => {
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  return jest.requireActual('axios');
});

const REQUEST_ID = 1;
const REQUEST_URL = 'https://tasks.example.org/api/v1/info';

/** Sends one request, to which the native side answers with `headers` or fails with `error`. */
function sendRequest({headers = {}, responseUrl = REQUEST_URL, error = ''} = {}) {
  mockSendRequest.mockImplementation((...parameters) => {
    parameters.find(parameter => typeof parameter === 'function')(REQUEST_ID);
    if (!error) {
      mockListeners.didReceiveNetworkResponse([REQUEST_ID, 200, headers, responseUrl]);
      mockListeners.didReceiveNetworkData([REQUEST_ID, '{}']);
    }
    mockListeners.didCompleteNetworkResponse([REQUEST_ID, error, false]);
  });
  const networkMonitor = {isConnected: async () => true};
  const transport = createAxiosTransport({clock: systemClock, networkMonitor});
  return transport({method: 'GET', url: REQUEST_URL, headers: {Cookie: 'name=value'}});
}

it("sends its own cookie, with the platform's cookie jar and cache off", async () => {
  await sendRequest();

  const [, , , headers, , , , , , withCredentials] = mockSendRequest.mock.lastCall;
  expect(headers).toMatchObject({cookie: 'name=value', 'cache-control': 'no-cache, no-store'});
  expect(withCredentials).toBe(false);
});

it('reads Set-Cookie', async () => {
  const response = await sendRequest({headers: {'Set-Cookie': 'a=1; HttpOnly, b=2; HttpOnly'}});

  expect(response.headers['set-cookie']).toBe('a=1; HttpOnly, b=2; HttpOnly');
});

it('reports the URL that answered after a redirect', async () => {
  const response = await sendRequest({responseUrl: 'https://example.org/login?next=1'});

  expect(response.url).toBe('https://example.org/login');
});

it.each([
  ['java.security.cert.CertPathValidatorException: Trust anchor not found', 'untrustedCertificate'],
  ['The certificate for this server is invalid.', 'untrustedCertificate'],
  ['Failed to connect to tasks.example.org', 'unreachable'],
])('reports the native error "%s" as %s', async (error, kind) => {
  await expect(sendRequest({error})).rejects.toMatchObject({kind});
});
