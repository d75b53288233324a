import {test as base, expect, type BrowserContext, type Page} from '@playwright/test';
import {AppDriver} from './AppDriver';

interface AppFixtures {
  app: AppDriver;
  /** Returns another phone, with storage of its own. */
  createApp: () => Promise<AppDriver>;
}

/** Fails the running test when the page throws, or leaves a rejection unhandled. */
function createDriver(page: Page): AppDriver {
  page.on('pageerror', error => expect.soft(error.stack ?? error.message, 'page error').toBeNull());
  return new AppDriver(page);
}

export const test = base.extend<AppFixtures>({
  app: ({page}, provide) => provide(createDriver(page)),
  async createApp({browser}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return createDriver(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
