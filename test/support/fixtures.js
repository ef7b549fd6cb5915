import { test as baseTest, expect } from '@playwright/test';
import { startTestBackend } from './backend.js';
import { createDeviceContext } from './browser.js';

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

  /**
   * `openApp({as, path, apiUrl, ...contextOptions})` opens the app on a device of its own, signed in
   * as the API client `as` if one is given, and returns its page. An uncaught error fails the test.
   * The option `deviceTime` starts the device's clock at that ISO timestamp.
   */
  async openApp({ browser, backend }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(
      async ({
        as: client,
        path = '/',
        apiUrl = backend.url,
        deviceTime,
        ...contextOptions
      } = {}) => {
        const context = await createDeviceContext(browser, { client, apiUrl, ...contextOptions });
        contexts.push(context);
        if (deviceTime) await context.clock.setSystemTime(deviceTime);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    backend.setTime(new Date());
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
