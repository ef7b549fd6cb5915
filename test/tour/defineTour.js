import { runInTransaction } from '@chalklane/backend/platform/context';
import { seedDemoData } from '../../dev/demo/seed.js';
import { createUserClient } from '../factories/users.js';
import { startTestBackend } from '../support/backend.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { getText } from '../support/screen.js';
import { checkScreen, saveScreenshots } from './screenChecks.js';

/**
 * @typedef {object} TourScreen
 * @property {string} name the screenshot's file name
 * @property {string | ((backend) => Promise<object>)} [account] a key of DEMO_ACCOUNTS, or a factory
 * @property {string | ((demo, backend) => string | Promise<string>)} [path]
 * @property {(page, backend) => Promise<void>} [navigate] the taps that lead from `path` to the screen
 * @property {string | RegExp} expectedText shows that the screen has loaded
 */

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
});

/** Returns an array that receives the text of each later console error of `page`. */
const collectConsoleErrors = (page) => {
  const errors = [];
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
};

/** Defines a test for each TourScreen. With SAVE_SCREENSHOTS, it saves pictures and checks no layout. */
export const defineTour = (screens) => {
  for (const { name, account, path = '/', navigate, expectedText } of screens) {
    test(name, async ({ backend, openApp }) => {
      const client =
        typeof account === 'string'
          ? await createUserClient(backend, backend.demo.accounts[account].email)
          : await account?.(backend);
      const page = await openApp({ as: client, path: null });
      const consoleErrors = collectConsoleErrors(page);
      await page.goto(typeof path === 'function' ? await path(backend.demo, backend) : path);
      await navigate?.(page, backend);
      await expect(getText(page, expectedText)).toBeVisible();
      await (process.env.SAVE_SCREENSHOTS ? saveScreenshots(page, name) : checkScreen(page));
      expect(consoleErrors).toEqual([]);
    });
  }
};
