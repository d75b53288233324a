import {flushEvents} from './flushEvents';
import {loadOnPlatform} from './loadOnPlatform';

const taskId = 'react-native-background-fetch';

/** Runs the adapter on the library's real JavaScript. */
function createDevice() {
  const {AppRegistry, DeviceEventEmitter, NativeModules} = loadOnPlatform('android');
  const nativeModule = {
    configure: jest.fn(async () => 2),
    stop: jest.fn(async () => true),
    finish: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.RNBackgroundFetch = nativeModule;
  const headlessTasks = new Map();
  AppRegistry.registerHeadlessTask = (name, getTask) => headlessTasks.set(name, getTask);

  const tasks = jest.requireActual('../backgroundTasks').createBackgroundTasks();
  const handler = jest.fn(async () => {});
  tasks.setTaskHandler(handler);
  return {
    tasks,
    handler,
    nativeModule,
    emitEvent: event => DeviceEventEmitter.emit('fetch', event),
    runHeadlessTask: event => headlessTasks.get('BackgroundFetch')()(event),
  };
}

it('requests runs that survive termination and a reboot', async () => {
  const {tasks, nativeModule} = createDevice();

  await tasks.setEnabled(true);

  expect(nativeModule.configure).toHaveBeenCalledWith(
    expect.objectContaining({stopOnTerminate: false, startOnBoot: true, enableHeadless: true}),
  );
});

it('stops runs when disabled', async () => {
  const {tasks, nativeModule} = createDevice();

  await tasks.setEnabled(false);

  expect(nativeModule.stop).toHaveBeenCalled();
});

it('runs the handler once for an event after repeated enabling', async () => {
  const {tasks, handler, emitEvent} = createDevice();
  await tasks.setEnabled(true);
  await tasks.setEnabled(true);

  emitEvent({taskId, timeout: false});

  expect(handler).toHaveBeenCalledTimes(1);
});

it('finishes a headless run only after the handler settles', async () => {
  const {handler, nativeModule, runHeadlessTask} = createDevice();
  let resolveHandler;
  handler.mockReturnValue(new Promise(resolve => (resolveHandler = resolve)));

  const run = runHeadlessTask({taskId, timeout: false});
  await flushEvents();
  expect(nativeModule.finish).not.toHaveBeenCalled();
  resolveHandler();
  await run;

  expect(nativeModule.finish).toHaveBeenCalledWith(taskId);
});

it('finishes a run whose handler rejects', async () => {
  const {handler, nativeModule, runHeadlessTask} = createDevice();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  handler.mockRejectedValue(new Error('Disk full'));

  await runHeadlessTask({taskId, timeout: false});

  expect(nativeModule.finish).toHaveBeenCalledWith(taskId);
});

it('finishes on a timeout event without running the handler', async () => {
  const {handler, nativeModule, runHeadlessTask} = createDevice();

  await runHeadlessTask({taskId, timeout: true});

  expect(nativeModule.finish).toHaveBeenCalledWith(taskId);
  expect(handler).not.toHaveBeenCalled();
});

it('resolves while Background App Refresh is off', async () => {
  const {tasks, nativeModule} = createDevice();
  nativeModule.configure.mockRejectedValue({code: 'configure', message: '1'});

  await expect(tasks.setEnabled(true)).resolves.toBeUndefined();
});
