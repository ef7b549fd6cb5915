import { createDeviceContext, listSessionEntries, PHONE_VIEWPORT } from './browser.js';

/** A file of the web build: it has the app's origin, and does not start the app. */
const STATIC_FILE_PATH = '/metadata.json';

/**
 * Lends pages, each in a browser context of its own, and resets them for the next test. A page that has
 * run the app keeps its compiled code, and starts it in a third of the time.
 */
export const createDevicePool = (browser, apiUrl) => {
  const idlePages = [];

  const createPage = async () => {
    const page = await (await createDeviceContext(browser, { apiUrl })).newPage();
    await page.goto(STATIC_FILE_PATH);
    return page;
  };

  return {
    /** Resolves to a page whose storage holds only the session of `client`, if one is given. */
    async acquirePage(client) {
      const page = idlePages.pop() ?? (await createPage());
      await page.evaluate(
        (entries) => {
          localStorage.clear();
          for (const { name, value } of entries) localStorage.setItem(name, value);
        },
        client ? listSessionEntries(client) : [],
      );
      return page;
    },

    async releasePage(page) {
      await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().setOffline(false);
      await page.goto(STATIC_FILE_PATH);
      await page.setViewportSize(PHONE_VIEWPORT);
      await page.emulateMedia({ colorScheme: 'light' });
      idlePages.push(page);
    },
  };
};
