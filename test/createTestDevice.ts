import {createAppRuntime} from '../src/app/runtime';
import type {HttpTransport, ServerLogin} from '../src/shared/api';
import {
  createTestPlatform,
  type TestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';
import type {FakeTaskServer} from './fakes/createFakeTaskServer';

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

interface TestDeviceOptions extends TestPlatformOptions {
  /** Receives the device's requests. The device is not connected to it yet. */
  server?: {transport: HttpTransport};
}

/** Starts the app without its screens. The result is also the `AppServices` of every use case. */
export async function startTestDevice(platform: TestPlatform, transport?: HttpTransport) {
  const runtime = createAppRuntime(platform, transport);
  const session = await runtime.getSession();
  await session.waitForIdle();
  return {...session.services, platform, transport, runtime, session};
}

export async function createTestDevice({server, ...options}: TestDeviceOptions = {}) {
  return startTestDevice(await createTestPlatform(options), server?.transport);
}

/** Kills the app and starts it again on the same storage. */
export function restartTestDevice({platform, transport}: TestDevice) {
  platform.killProcess();
  return startTestDevice(platform, transport);
}

/** Kills the app. The next notification event starts it again, without its screens. */
export function killApp({platform, transport}: TestDevice) {
  platform.killProcess();
  platform.notificationScheduler.setAppLauncher(() => createAppRuntime(platform, transport));
}

/** Signs in, by default with the test password, and waits for the first sync. */
export async function connectTestDevice(
  {session}: TestDevice,
  server: FakeTaskServer,
  login?: ServerLogin,
) {
  const {syncEngine, serverConnection} = session;
  await syncEngine.runWhilePaused(() => server.connectDevice(serverConnection, login));
  await session.waitForIdle();
}
