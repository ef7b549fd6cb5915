import { test as baseTest, expect } from '@playwright/test';
import { startTestBackend } from './backend.js';
import { createDeviceContext } from './browser.js';
import { createDevicePool } from './devicePool.js';

/** `deviceTime` starts the device's clock at that ISO timestamp. The rest are the context's options. */
const createCustomPage = async (browser, { deviceTime, ...contextOptions }) => {
  const context = await createDeviceContext(browser, contextOptions);
  if (deviceTime) await context.clock.setSystemTime(deviceTime);
  return context.newPage();
};

export const test = baseTest.extend({
  /** The tests of one worker share a backend, so each test creates its own accounts and records. */
  backend: [
    async ({}, provideFixture) => {
      const backend = await startTestBackend({ hasWorker: true });
      await provideFixture(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  devicePool: [
    ({ browser, backend }, provideFixture) =>
      provideFixture(createDevicePool(browser, backend.url)),
    { scope: 'worker' },
  ],

  /**
   * `openApp({as, path, ...deviceOptions})` opens the app on a device of its own, signed in as the API
   * client `as` if one is given, and returns its page. An uncaught error fails the test. With a null
   * `path`, the caller starts the app.
   */
  async openApp({ browser, backend, devicePool }, provideFixture, testInfo) {
    const cleanups = [];
    const pageErrors = [];
    await provideFixture(async ({ as: client, path = '/', ...deviceOptions } = {}) => {
      const isPooled = Object.keys(deviceOptions).length === 0;
      const page = isPooled
        ? await devicePool.acquirePage(client)
        : await createCustomPage(browser, { client, apiUrl: backend.url, ...deviceOptions });
      cleanups.push(() => (isPooled ? devicePool.releasePage(page) : page.context().close()));
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      if (path !== null) await page.goto(path);
      return page;
    });
    // After a failure, Playwright takes the pages' screenshots and then replaces the worker.
    if (testInfo.status === 'passed') await Promise.all(cleanups.map((cleanUp) => cleanUp()));
    backend.setTime(new Date());
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
