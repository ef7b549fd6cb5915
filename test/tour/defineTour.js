import AxeBuilder from '@axe-core/playwright';
import { runInTransaction } from '@chalklane/backend/platform/context';
import { seedDemoData } from '../../dev/demo/seed.js';
import { createUserClient } from '../factories/users.js';
import { startTestBackend } from '../support/backend.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { getText } from '../support/screen.js';

/**
 * @typedef {object} TourScreen
 * @property {string} name the screenshot's file name
 * @property {string | ((backend) => Promise<object>)} [account] a key of DEMO_ACCOUNTS, or a factory
 * @property {string | ((demo, backend) => string | Promise<string>)} [path]
 * @property {(page, backend) => Promise<void>} [navigate] the taps that lead from `path` to the screen
 * @property {string | RegExp} expectedText shows that the screen has loaded
 */

const SCREENSHOT_DIRECTORY = '.data/screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
};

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

/** Runs in the page. Lists the texts and controls that cross a side of the screen. */
const listOverflowingElements = () => {
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input, button')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return (
        isOutside &&
        !element.closest('[aria-hidden="true"], [role="application"]') &&
        !isInHorizontalScroller(element)
      );
    })
    .map((element) => element.textContent || element.outerHTML);
};

const describeViolations = ({ violations }) =>
  violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );

/** Chromium's own line for a refused request is not an error of the app. */
const listConsoleErrors = async (page) =>
  (await page.consoleMessages())
    .filter(
      (message) =>
        message.type() === 'error' &&
        !/^(Failed to load resource|WebSocket connection)/.test(message.text()),
    )
    .map((message) => message.text());

const waitForIdleScreen = async (page) => {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  // Lets a sheet's entry animation and a list's second layout pass finish.
  await page.waitForTimeout(200);
};

const saveScreenshots = async (page, name) => {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForIdleScreen(page);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${colorScheme}-${page.viewportSize().width}/${name}.png`,
    });
  }
};

const checkScreen = async (page, name) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForIdleScreen(page);
    if (process.env.SAVE_SCREENSHOTS) await saveScreenshots(page, name);
    await expect.poll(() => page.evaluate(listOverflowingElements), { timeout: 5000 }).toEqual([]);
  }
  await page.setViewportSize(VIEWPORTS[0]);
  const axeBuilder = new AxeBuilder({ page }).options(AXE_OPTIONS).setLegacyMode();
  expect(describeViolations(await axeBuilder.analyze())).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForIdleScreen(page);
  const darkResults = await page.evaluate((options) => window.axe.run(options), {
    ...AXE_OPTIONS,
    runOnly: ['color-contrast'],
  });
  expect(describeViolations(darkResults)).toEqual([]);
  expect(await listConsoleErrors(page)).toEqual([]);
};

/** Defines a test for each TourScreen that fails on a console error, overflow or an axe violation. */
export const defineTour = (screens) => {
  for (const { name, account, path, navigate, expectedText, ...contextOptions } of screens) {
    test(name, async ({ backend, openApp }) => {
      const client =
        typeof account === 'string'
          ? await createUserClient(backend, backend.demo.accounts[account].email)
          : await account?.(backend);
      const page = await openApp({
        as: client,
        path: typeof path === 'function' ? await path(backend.demo, backend) : path,
        ...contextOptions,
      });
      await navigate?.(page, backend);
      await expect(getText(page, expectedText)).toBeVisible();
      await checkScreen(page, name);
    });
  }
};
