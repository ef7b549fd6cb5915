import { createPublishedListing } from '../factories/listings.js';
import { createProvider } from '../factories/users.js';
import { listAxeViolations } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getText } from '../support/screen.js';

const NAME = 'Ravi’s <b>"A+"</b> Maths';

test('a shared link opens without scripts, and its view is counted', async ({
  backend,
  openApp,
}) => {
  const provider = await createProvider(backend);
  await createPublishedListing(backend, provider, { name: NAME });
  const page = await openApp({ as: provider, path: '/promote' });
  await expect(getText(page, 'No views yet')).toBeVisible();

  // In a browser, the share sheet's stand-in is a prompt that holds the text.
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await getButton(page, 'Share my link').click();
  const webPage = await openApp({
    path: (await sharedText).match(/http\S+/)[0],
    javaScriptEnabled: false,
  });
  await expect(webPage.getByRole('heading', { level: 1 })).toHaveText(NAME);
  await expect(webPage.getByRole('link', { name: 'Open in the app' })).toBeInViewport();

  const laterPage = await openApp({ as: provider, path: '/promote' });
  await expect(getText(laterPage, /^View$/)).toBeVisible();
  const download = laterPage.waitForEvent('download');
  await getButton(laterPage, /^Make a poster/).click();
  expect((await download).suggestedFilename()).toMatch(/poster\.pdf$/);
});

test('the public page is accessible at phone and desktop widths', async ({ backend, openApp }) => {
  const listing = await createPublishedListing(backend, await createProvider(backend), {
    name: 'W'.repeat(80),
  });
  const page = await openApp({ path: listing.publicUrl });
  for (const [width, colorScheme] of [
    [320, 'light'],
    [1280, 'dark'],
  ]) {
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    expect(await listAxeViolations(page)).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
});
