import {createAppRuntime} from '../src/app/runtime';
import {
  createTestPlatform,
  type TestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

/** Starts the app without its screens. The result is also the `AppServices` of every use case. */
export async function startTestDevice(platform: TestPlatform) {
  const runtime = createAppRuntime(platform);
  const session = await runtime.getSession();
  await session.waitForIdle();
  return {...session.services, platform, runtime, session};
}

export async function createTestDevice(options: TestPlatformOptions = {}) {
  return startTestDevice(await createTestPlatform(options));
}

/** Kills the app and starts it again on the same storage. */
export function restartTestDevice({platform}: TestDevice) {
  platform.killProcess();
  return startTestDevice(platform);
}
