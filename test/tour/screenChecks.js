import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { applyFontScale, listClippedTexts, listOverflowingElements } from './pageScripts.js';

const SCREENSHOT_DIRECTORY = '.data/screenshots';
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Android's largest setting, and the most that the app's `Text` allows. */
const LARGE_FONT_SCALE = 2;
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
};

const describeViolations = ({ violations }) =>
  violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );

const waitForIdleScreen = async (page) => {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  // Lets a sheet's entry animation and a list's second layout pass finish.
  await page.waitForTimeout(200);
};

const setDisplay = async (page, { viewport, colorScheme }) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
};

export const resetDisplay = (page) =>
  setDisplay(page, { viewport: STANDARD_VIEWPORT, colorScheme: 'light' });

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
  const axeBuilder = new AxeBuilder({ page }).options(AXE_OPTIONS).setLegacyMode();
  expect(describeViolations(await axeBuilder.analyze())).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForIdleScreen(page);
  const darkResults = await page.evaluate((options) => window.axe.run(options), {
    ...AXE_OPTIONS,
    runOnly: ['color-contrast'],
  });
  expect(describeViolations(darkResults)).toEqual([]);

  await page.setViewportSize(NARROW_VIEWPORT);
  await checkLayout(page, '320 points');

  await page.setViewportSize(STANDARD_VIEWPORT);
  await page.evaluate(applyFontScale, LARGE_FONT_SCALE);
  await checkLayout(page, 'large text');
};

export const saveScreenshots = async (page, name) => {
  const saveScreenshot = async (directoryName) => {
    await waitForIdleScreen(page);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${directoryName}/${name}.png` });
  };
  for (const viewport of [STANDARD_VIEWPORT, NARROW_VIEWPORT]) {
    for (const colorScheme of ['light', 'dark']) {
      await setDisplay(page, { viewport, colorScheme });
      await saveScreenshot(`${colorScheme}-${viewport.width}`);
    }
  }
  await resetDisplay(page);
  await page.evaluate(applyFontScale, LARGE_FONT_SCALE);
  await saveScreenshot('large-text');
};
