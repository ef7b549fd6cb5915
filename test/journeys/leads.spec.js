import { PAGE_SIZE } from '@chalklane/backend/platform/pagination';
import { MINUTE_MS } from '@chalklane/common/durations';
import { createLocalPushGateway } from '../../dev/backend/pushGateway.js';
import {
  createLead,
  createParties,
  createThread,
  ENQUIRY_TEXT,
  sendMessage,
} from '../factories/leads.js';
import { createLearner, createProvider } from '../factories/users.js';
import { waitForCachedKeys } from '../support/deviceCache.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText, openTab, pressButtons } from '../support/screen.js';

/** Opens the app and resolves once its socket is ready, so that what follows must arrive live. */
const openLiveApp = async (openApp, { as, path }) => {
  const page = await openApp({ as, path: null });
  const firstFrame = new Promise((resolve) => {
    page.on('websocket', (socket) => socket.once('framereceived', resolve));
  });
  await Promise.all([firstFrame, page.goto(path)]);
  return page;
};

const submitEnquiry = async (page, text) => {
  await getField(page, 'Your message').fill(text);
  await getButton(page, 'Send enquiry').click();
};

const submitMessage = async (page, text) => {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
};

const listStoredTexts = async (client, lead) =>
  (await client.get(`/leads/${lead.id}/messages`)).items.map(({ text }) => text);

test.afterEach(({ backend }) => {
  backend.context.pushGateway = null;
});

test('acceptance check 6: the provider gets a push and a new lead without a phone number', async ({
  backend,
  openApp,
}) => {
  backend.context.pushGateway = createLocalPushGateway(backend.context);
  const { provider, learner, listing } = await createParties(backend);
  const providerPage = await openLiveApp(openApp, { as: provider, path: '/leads' });
  const learnerPage = await openApp({ as: learner, path: `/enquiry/${listing.id}` });
  await expect(learnerPage.getByRole('switch', { name: /Share my phone/ })).not.toBeChecked();
  await submitEnquiry(learnerPage, ENQUIRY_TEXT);

  await expect(providerPage.getByLabel('Push notification')).toContainText(
    'New enquiry from Priya Nair',
  );
  await getButton(providerPage, /Priya Nair.*New/).click();
  await expect(getText(providerPage, 'Phone number not shared')).toBeVisible();
  await expect(getButton(providerPage, /^Call/)).toHaveCount(0);
});

test('without a push gateway, the provider still gets the badge, the feed entry and the e-mail', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, listing } = await createParties(backend);
  const page = await openLiveApp(openApp, { as: provider, path: '/more' });
  await createLead(learner, listing);
  await expect(page.getByRole('tab', { name: 'Leads, 1 unread' })).toBeVisible();

  await backend.advanceTime(3 * MINUTE_MS);
  await expect.poll(() => backend.listMail(provider.user.email).length).toBe(1);

  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, /New enquiry from Priya Nair/).click();
  await expect(getButton(page, /^Priya Nair: Do you have a seat/)).toBeVisible();
});

test('acceptance check 7: a second enquiry joins the existing thread', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, listing } = await createThread(backend);
  const providerPage = await openApp({ as: provider, path: '/leads' });
  const learnerPage = await openApp({ as: learner, path: `/enquiry/${listing.id}` });
  await submitEnquiry(learnerPage, 'Is there a weekend batch too?');

  await expect(getButton(learnerPage, /^You: Do you have a seat/)).toBeVisible();
  await expect(getButton(learnerPage, /^You: Is there a weekend batch/)).toBeVisible();
  await expect(getText(providerPage, 'Is there a weekend batch too?')).toBeVisible();
  await expect(getButton(providerPage, /Priya Nair/)).toHaveCount(1);
});

test('acceptance check 12: another provider’s lead is not found', async ({ backend, openApp }) => {
  const { provider, lead } = await createThread(backend);
  const ownerPage = await openApp({ as: provider, path: `/leads/${lead.id}` });
  const otherPage = await openApp({ as: await createProvider(backend), path: `/leads/${lead.id}` });
  await expect(getText(ownerPage, ENQUIRY_TEXT)).toBeVisible();
  await expect(getText(otherPage, 'Not found')).toBeVisible();
});

test('a ready-made reply arrives live, is read, and marks the lead contacted', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, lead } = await createThread(backend);
  const learnerPage = await openLiveApp(openApp, { as: learner, path: `/leads/${lead.id}` });
  const providerPage = await openApp({ as: provider, path: `/leads/${lead.id}` });
  await getButton(providerPage, 'Quick replies').click();
  await getButton(providerPage, /^Fees/).click();
  await getButton(providerPage, 'Send').click();

  await expect(getText(learnerPage, /Our fees.*₹2,500 \/ month/s)).toBeVisible();
  await expect(getButton(providerPage, /^You: Our fees.*Read$/s)).toBeVisible();
  await expect(getText(providerPage, 'Contacted')).toBeVisible();
});

test('offline, the enquiry form keeps its text and the number that it asked for', async ({
  backend,
  openApp,
}) => {
  const { provider, listing } = await createParties(backend);
  const page = await openApp({ as: await createLearner(backend), path: `/enquiry/${listing.id}` });
  await page.getByRole('switch', { name: /Share my phone/ }).click();
  await getField(page, 'Your phone number').fill('98450 11223');
  await page.context().setOffline(true);
  await submitEnquiry(page, ENQUIRY_TEXT);
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await page.context().setOffline(false);
  await getButton(page, 'Send enquiry').click();
  await expect(getButton(page, /^You: Do you have a seat/)).toBeVisible();
  expect((await provider.get('/leads')).items[0].learnerPhone).toBe('+919845011223');
});

test('retrying a message whose reply was lost stores it once', async ({ backend, openApp }) => {
  const { learner, lead } = await createThread(backend);
  const page = await openApp({ as: learner, path: `/leads/${lead.id}` });
  await getText(page, ENQUIRY_TEXT).waitFor();
  await page.route(/\/messages/, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 502, body: '' }),
  );
  await submitMessage(page, 'Any news?');
  await expect(getButton(page, /^You: Any news.*Not sent$/)).toBeVisible();

  await page.route(/\/messages$/, (route) => route.continue());
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^You: Any news.*Sent$/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  expect(await listStoredTexts(learner, lead)).toEqual([ENQUIRY_TEXT, 'Any news?']);
});

test('after a spell offline, a thread sends what waited and fetches what it missed', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, lead } = await createThread(backend);
  const page = await openApp({ as: learner, path: `/leads/${lead.id}` });
  await getText(page, ENQUIRY_TEXT).waitFor();
  await page.context().setOffline(true);
  await submitMessage(page, 'Any news?');
  await expect(getButton(page, /^You: Any news.*Sending$/)).toBeVisible();
  await sendMessage(provider, lead, 'Yes, on Mondays');

  await page.context().setOffline(false);
  await expect(getText(page, 'Yes, on Mondays')).toBeVisible();
  await expect(getButton(page, /^You: Any news.*Sent$/)).toHaveCount(1);
});

test('a long thread opens at its end and loads older messages on scroll', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, lead } = await createThread(backend);
  for (let index = 1; index <= 56; index += 1) {
    await sendMessage(index % 2 ? learner : provider, lead, `Message ${index}`);
  }
  const page = await openApp({ as: learner, path: `/leads/${lead.id}` });
  await expect(getText(page, 'Message 56')).toBeInViewport();
  await getText(page, 'Message 56').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(getText(page, ENQUIRY_TEXT)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a lead past the first page is found offline, with its whole conversation', async ({
  backend,
  openApp,
}) => {
  const { provider, listing, lead } = await createThread(backend, { studentName: 'Tara' });
  await sendMessage(provider, lead, 'Yes, from Monday');
  for (let count = 0; count < PAGE_SIZE; count += 1) {
    await createLead(await createLearner(backend), listing);
  }
  const page = await openApp({ as: provider });
  await waitForCachedKeys(page, [`"thread","${lead.id}"`]);
  await page.context().setOffline(true);

  await openTab(page, 'Leads');
  await getField(page, 'Search leads').fill('tara');
  await getButton(page, /For Tara/).click();
  await expect(getButton(page, /^You: Yes, from Monday/)).toBeVisible();
  await expect(getButton(page, /^Priya Nair: Do you have a seat/)).toBeVisible();
});

test('offline, a thread also shows the message that arrived after it was fetched ahead', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, lead } = await createThread(backend);
  const page = await openLiveApp(openApp, { as: provider, path: '/leads' });
  await waitForCachedKeys(page, [`"thread","${lead.id}"`]);
  await sendMessage(learner, lead, 'Any news?');
  await getText(page, 'Any news?').waitFor();
  await page.context().setOffline(true);

  await getButton(page, /Any news/).click();
  await expect(getButton(page, /^Priya Nair: Do you have a seat/)).toBeVisible();
  await expect(getButton(page, /^Priya Nair: Any news/)).toBeVisible();
});

test('a deleted learner’s conversation is removed from the provider’s phone', async ({
  backend,
  openApp,
}) => {
  const { provider, learner, lead } = await createThread(backend);
  const page = await openApp({ as: provider });
  await waitForCachedKeys(page, [`"thread","${lead.id}"`]);
  await learner.delete('/me');
  await page.reload();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ENQUIRY_TEXT);
});

test('a lead that is marked lost reopens as contacted', async ({ backend, openApp }) => {
  const { provider, lead } = await createThread(backend);
  const page = await openApp({ as: provider, path: `/leads/${lead.id}` });
  await pressButtons(page, ['More actions', /^Mark lost/, 'Reopen']);
  await expect.poll(() => provider.get(`/leads/${lead.id}`)).toMatchObject({ status: 'contacted' });
});
