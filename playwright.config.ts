import {defineConfig} from '@playwright/test';
import {findChromiumPath} from './e2e/support/findChromiumPath';

const port = process.env.PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: {executablePath: findChromiumPath()},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: {
    command: 'vite build --logLevel warn && vite preview',
    env: {PORT: port},
    url: baseURL,
    timeout: 300_000,
  },
});
