/** @jest-environment node */
import {createAxiosTransport} from '..';
import {startStandInServer} from '../../../../dev/server/startStandInServer';

const SERVER_TIMESTAMP = Date.parse('2031-05-06T07:08:09Z');

let server;
beforeEach(async () => {
  server = await startStandInServer({clock: {getTimestamp: () => SERVER_TIMESTAMP}});
});
afterEach(() => server.close());

function setUpTransport({isConnected = true} = {}) {
  const startTimer = jest.fn(() => () => {});
  const transport = createAxiosTransport({
    clock: {getTimestamp: () => 0, startTimer},
    networkMonitor: {isConnected: async () => isConnected},
  });
  const requestInfo = (baseUrl = server.url) =>
    transport({method: 'GET', url: `${baseUrl}/api/v1/info`, headers: {Authorization: 'secret'}});
  return {requestInfo, startTimer};
}

it("reads the server's time from the Date header", async () => {
  expect((await setUpTransport().requestInfo()).serverTimestamp).toBe(SERVER_TIMESTAMP);
});

it('sends nothing while the device is offline', async () => {
  const interceptor = jest.fn();
  server.setRequestInterceptor(interceptor);

  await expect(setUpTransport({isConnected: false}).requestInfo()).rejects.toMatchObject({
    kind: 'offline',
  });
  expect(interceptor).not.toHaveBeenCalled();
});

it('aborts a request at its 15 s deadline', async () => {
  const {requestInfo, startTimer} = setUpTransport();
  server.setRequestInterceptor(() => new Promise(() => startTimer.mock.calls[0][0]()));

  await expect(requestInfo()).rejects.toMatchObject({kind: 'timeout'});
  expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 15_000);
});

it('reports a stopped server as unreachable, without the request in the error', async () => {
  const stoppedServer = await startStandInServer();
  await stoppedServer.close();

  const error = await setUpTransport()
    .requestInfo(stoppedServer.url)
    .catch(reason => reason);

  expect({...error}).toEqual({name: 'TaskServerError', kind: 'unreachable', details: {}});
});
