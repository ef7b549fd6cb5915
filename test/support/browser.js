import which from 'which';

// The headless shell comes first, because it opens a context without building a browser window.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const PHONE_CONTEXT = {
  viewport: PHONE_VIEWPORT,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
};

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    // Fails every request that is not to loopback.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
});

/** The localStorage entries of a device on which `client` has signed in. */
export const listSessionEntries = (client) => [
  { name: 'sessionToken', value: client.token },
  { name: 'session:user', value: JSON.stringify(client.user) },
];

/** Creates a browser context that stands for one phone, signed in as `client` if one is given. */
export const createDeviceContext = async (browser, { client, apiUrl, ...contextOptions }) => {
  const context = await browser.newContext({
    baseURL: process.env.APP_URL,
    storageState: client && {
      cookies: [],
      origins: [{ origin: process.env.APP_URL, localStorage: listSessionEntries(client) }],
    },
    ...PHONE_CONTEXT,
    ...contextOptions,
  });
  await context.addInitScript((url) => {
    globalThis.CHALKLANE_API_URL = url;
  }, apiUrl);
  return context;
};
