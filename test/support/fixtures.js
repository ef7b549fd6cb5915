import { test as baseTest, expect } from '@playwright/test';
import { startTestBackend } from './backend.js';

/** The browser storage of a device on which `client` has signed in. */
const buildStorageState = (client) => ({
  cookies: [],
  origins: [
    {
      origin: process.env.APP_URL,
      localStorage: [
        { name: 'sessionToken', value: client.token },
        { name: 'session:user', value: JSON.stringify(client.user) },
      ],
    },
  ],
});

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
        const context = await browser.newContext({
          baseURL: process.env.APP_URL,
          storageState: client && buildStorageState(client),
          ...contextOptions,
        });
        contexts.push(context);
        await context.addInitScript((url) => {
          globalThis.CHALKLANE_API_URL = url;
        }, apiUrl);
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
