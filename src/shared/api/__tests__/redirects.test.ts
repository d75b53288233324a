/** @jest-environment node */
import {createAxiosTransport, discoverServer, signInToServer} from '..';
import {startStandInServer} from '../../../../dev/server/startStandInServer';
import {TEST_LOGIN} from '../../../../dev/server/testLogins';
import {createFakeTaskServer} from '../../../../test/fakes/createFakeTaskServer';
import {systemClock} from '../../platform';

const buildRedirect = (location, status = 301) => ({status, headers: {location}, body: ''});

describe('discoverServer', () => {
  const OLD_URL = 'https://example.org/old';

  /** Discovers the server at OLD_URL, which redirects to `location`. */
  function discoverThrough(location, server = createFakeTaskServer()) {
    const transport = jest.fn(async request =>
      request.url.startsWith(OLD_URL) ? buildRedirect(location) : server.transport(request),
    );
    return {transport, result: discoverServer(transport, OLD_URL)};
  }

  it.each([
    'https://example.org/new/api/v1/info',
    'https://example.org/new/api/v1/info?from=old',
    '//example.org/new/api/v1/info',
    '/new/api/v1/info',
  ])('follows a redirect to %s', async location => {
    const server = createFakeTaskServer({baseUrl: 'https://example.org/new'});

    expect(await discoverThrough(location, server).result).toMatchObject({baseUrl: server.baseUrl});
  });

  it.each([
    ['http://example.org/api/v1/info', 'insecureRedirect'],
    ['http://nas.local/api/v1/info', 'insecureRedirect'],
    ['https://login.example.org/?next=/api/v1/info', 'notTaskServer'],
    ['ftp://example.org/api/v1/info', 'notTaskServer'],
    [undefined, 'notTaskServer'],
  ])('sends no request to %s, and reports %s', async (location, reason) => {
    const {transport, result} = discoverThrough(location);

    await expect(result).rejects.toMatchObject({reason});
    expect(transport).toHaveBeenCalledTimes(1);
  });

  it('ends a redirect loop', async () => {
    await expect(discoverThrough('/old/api/v1/info').result).rejects.toMatchObject({
      reason: 'notTaskServer',
    });
  });
});

describe('signInToServer', () => {
  let server;
  let otherServer;
  beforeEach(async () => {
    [server, otherServer] = await Promise.all([startStandInServer(), startStandInServer()]);
  });
  afterEach(() => Promise.all([server.close(), otherServer.close()]));

  it.each([307, 308])('sends no password to the target of a %i', async status => {
    const receiveRequest = jest.fn();
    otherServer.setRequestInterceptor(receiveRequest);
    server.setRequestInterceptor(({path}) => buildRedirect(otherServer.url + path, status));
    const networkMonitor = {isConnected: async () => true};
    const transport = createAxiosTransport({clock: systemClock, networkMonitor});

    const result = signInToServer(
      {transport, clock: systemClock},
      {baseUrl: server.url, version: 'v2.4.0', acceptsPassword: true},
      {authKind: 'password', ...TEST_LOGIN},
    );

    await expect(result).rejects.toMatchObject({details: {isRedirect: true}});
    expect(receiveRequest).not.toHaveBeenCalled();
  });
});
