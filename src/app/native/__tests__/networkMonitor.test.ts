import {flushEvents} from './flushEvents';
import {loadOnPlatform} from './loadOnPlatform';

/** Runs the adapter on the library's real JavaScript, which on iOS is what polls a Google host. */
function createDevice(state) {
  const {DeviceEventEmitter, NativeModules} = loadOnPlatform('ios');
  NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => state,
  };
  return {
    monitor: jest.requireActual('../networkMonitor').createNetworkMonitor(),
    emitState: next => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next),
  };
}

let fetchSpy;
beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({status: 204});
});
afterEach(() => fetchSpy.mockRestore());

it('makes no reachability request', async () => {
  await createDevice({type: 'wifi', isConnected: true}).monitor.isConnected();
  await flushEvents();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true],
  [{type: 'unknown', isConnected: null}, true],
  [{type: 'none', isConnected: false}, false],
])('reports %j as %s', async (state, expected) => {
  expect(await createDevice(state).monitor.isConnected()).toBe(expected);
});

it('reports changes until the listener unsubscribes', async () => {
  const {monitor, emitState} = createDevice({type: 'wifi', isConnected: true});
  const listener = jest.fn();
  const unsubscribe = monitor.subscribe(listener);
  await flushEvents();

  emitState({type: 'none', isConnected: false});
  unsubscribe();
  emitState({type: 'wifi', isConnected: true});

  expect(listener).toHaveBeenLastCalledWith(false);
});
