import { createParties, createThread } from '../factories/leads.js';
import { createProvider } from '../factories/users.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText, openTab } from '../support/screen.js';
import { submitEmailCode } from '../support/signIn.js';

test('a link that needs an account opens after sign-in', async ({ backend, openApp }) => {
  const { user } = await createProvider(backend);
  const page = await openApp({ path: '/pending-changes' });
  await getButton(page, 'Continue with e-mail').click();
  await submitEmailCode(page, backend, user.email);
  await expect(getText(page, 'Everything is synced')).toBeVisible();
});

test('signing out returns to Welcome and leaves nothing of the account on the device', async ({
  backend,
  openApp,
}) => {
  const provider = await createProvider(backend);
  const page = await openApp({ as: provider, path: '/settings' });
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).not.toContain(provider.token);
  expect(storage).not.toContain(provider.user.id);
});

test('a 401 clears the token and returns to Welcome', async ({ backend, openApp }) => {
  const provider = await createProvider(backend);
  await provider.post('/auth/sign-out');
  const page = await openApp({ as: provider });
  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('sessionToken'))).toBeNull();
});

test('the offline bar follows the connection', async ({ backend, openApp }) => {
  const page = await openApp({ as: await createProvider(backend), path: '/more' });
  await getText(page, 'My listings').waitFor();
  await page.context().setOffline(true);
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, /^Offline$/)).toBeHidden();
});

test('signing out warns about an unsent message', async ({ backend, openApp }) => {
  const { learner, lead } = await createThread(backend);
  const page = await openApp({ as: learner, path: `/leads/${lead.id}` });
  await getField(page, 'Message').fill('See you on Monday');
  await page.context().setOffline(true);
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getText(page, 'Sign out and lose 1 unsent change?')).toBeVisible();
});

test('a slow API shows a spinner, then a Retry that loads the screen', async ({
  backend,
  openApp,
}) => {
  const { listing } = await createParties(backend);
  const page = await openApp();
  await page.route(`${backend.url}/listings/${listing.id}`, () => {}, { times: 1 });
  await page.goto(`/listings/${listing.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(getText(page, listing.name)).toBeVisible();
});
