import { expect } from '@playwright/test';
import { listAxeViolations } from '../support/axe.js';
import { PHONE_VIEWPORT } from '../support/browser.js';
import { applyFontScale, listClippedTexts, listOverflowingElements } from './pageScripts.js';

const SCREENSHOT_DIRECTORY = '.data/screenshots';
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Android's largest setting, and the most that the app's `Text` allows. */
const LARGE_FONT_SCALE = 2;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const waitForIdleScreen = async (page) => {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  // Lets a sheet's entry animation and a list's second layout pass finish.
  await page.waitForTimeout(200);
};

const setDisplay = async (page, { viewport, colorScheme }) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
};

const checkLayout = async (page, displayName) => {
  await waitForIdleScreen(page);
  for (const listFaults of [listOverflowingElements, listClippedTexts]) {
    const options = {
      message: `${listFaults.name} at ${displayName}`,
      timeout: 5000,
    };
    await expect.poll(() => page.evaluate(listFaults), options).toEqual([]);
  }
};

/** Fails on overflow, clipped text or an axe violation. The page must have its initial display. */
export const checkScreen = async (page) => {
  await checkLayout(page, '390 points');
  expect(await listAxeViolations(page, WCAG_TAGS)).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForIdleScreen(page);
  expect(await listAxeViolations(page, ['color-contrast'])).toEqual([]);

  await page.setViewportSize(NARROW_VIEWPORT);
  await checkLayout(page, '320 points');

  await page.setViewportSize(PHONE_VIEWPORT);
  await page.evaluate(applyFontScale, LARGE_FONT_SCALE);
  await checkLayout(page, 'large text');
};

export const saveScreenshots = async (page, name) => {
  const saveScreenshot = async (directoryName) => {
    await waitForIdleScreen(page);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${directoryName}/${name}.png` });
  };
  for (const viewport of [PHONE_VIEWPORT, NARROW_VIEWPORT]) {
    for (const colorScheme of ['light', 'dark']) {
      await setDisplay(page, { viewport, colorScheme });
      await saveScreenshot(`${colorScheme}-${viewport.width}`);
    }
  }
  await setDisplay(page, { viewport: PHONE_VIEWPORT, colorScheme: 'light' });
  await page.evaluate(applyFontScale, LARGE_FONT_SCALE);
  await saveScreenshot('large-text');
};
