import { runInTransaction } from '@chalklane/backend/platform/context';
import { test as baseTest, expect } from '@playwright/test';
import { seedDemoData } from '../../dev/demo/seed.js';
import { createUserClient } from '../factories/users.js';
import { startTestBackend } from '../support/backend.js';
import { createDeviceContext, listSessionEntries } from '../support/browser.js';
import { getText } from '../support/screen.js';
import { checkScreen, resetDisplay, saveScreenshots } from './screenChecks.js';

/**
 * @typedef {object} TourScreen
 * @property {string} name the screenshot's file name
 * @property {string | ((backend) => Promise<object>)} [account] a key of DEMO_ACCOUNTS, or a factory
 * @property {string | ((demo, backend) => string | Promise<string>)} [path]
 * @property {(page, backend) => Promise<void>} [navigate] the taps that lead from `path` to the screen
 * @property {string | RegExp} expectedText shows that the screen has loaded
 */

/** A file of the web build: it has the app's origin, and does not start the app. */
const STATIC_FILE_PATH = '/metadata.json';
/** Chromium's own line for a refused request is not an error of the app. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

const test = baseTest.extend({
  backend: [
    async ({}, provideFixture) => {
      const backend = await startTestBackend();
      const demo = await runInTransaction(backend.context, (context) =>
        seedDemoData(context, () => {}),
      );
      await provideFixture({ ...backend, demo });
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** A worker's screens share one page, so that Chromium compiles the bundle once. */
  sharedPage: [
    async ({ browser, backend }, provideFixture) => {
      const context = await createDeviceContext(browser, { apiUrl: backend.url });
      await provideFixture(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],

  /** The shared page. An uncaught error or a console error fails the test. */
  async page({ sharedPage }, provideFixture) {
    const errors = [];
    const recordPageError = (error) => errors.push(error.stack ?? error.message);
    const recordConsoleError = (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
        errors.push(message.text());
    };
    sharedPage.on('pageerror', recordPageError).on('console', recordConsoleError);
    await provideFixture(sharedPage);
    sharedPage.off('pageerror', recordPageError).off('console', recordConsoleError);
    expect(errors).toEqual([]);
  },
});

/** Stops the app, and leaves in its storage only the session of `client`, if one is given. */
const resetDevice = async (page, client) => {
  await page.goto(STATIC_FILE_PATH);
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const { name, value } of entries) localStorage.setItem(name, value);
    },
    client ? listSessionEntries(client) : [],
  );
  await resetDisplay(page);
};

/** Defines a test for each TourScreen. With SAVE_SCREENSHOTS, it saves pictures and checks no layout. */
export const defineTour = (screens) => {
  for (const { name, account, path = '/', navigate, expectedText } of screens) {
    test(name, async ({ backend, page }) => {
      const client =
        typeof account === 'string'
          ? await createUserClient(backend, backend.demo.accounts[account].email)
          : await account?.(backend);
      await resetDevice(page, client);
      await page.goto(typeof path === 'function' ? await path(backend.demo, backend) : path);
      await navigate?.(page, backend);
      await expect(getText(page, expectedText)).toBeVisible();
      await (process.env.SAVE_SCREENSHOTS ? saveScreenshots(page, name) : checkScreen(page));
    });
  }
};
