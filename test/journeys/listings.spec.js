import { createDraftListing, createPublishedListing } from '../factories/listings.js';
import { createImage, createUpload } from '../factories/uploads.js';
import { createProvider } from '../factories/users.js';
import { expect, test } from '../support/fixtures.js';
import {
  completeBasicsStep,
  enterAddress,
  openSection,
  publishNewListing,
  selectChips,
} from '../support/listingEditor.js';
import { getButton, getField, getText, pressButtons } from '../support/screen.js';
import { signUp } from '../support/signIn.js';

const NEW_PROVIDER = { role: 'provider', name: 'Ravi Kumar' };

const listListings = async (provider) => (await provider.get('/my/listings')).items;

/** Runs in the page. Playwright focuses a field without a click, so each typed field adds a tap. */
const startCountingInput = () => {
  const typedFields = new Set();
  let clickCount = 0;
  document.addEventListener('pointerdown', () => (clickCount += 1), true);
  document.addEventListener('input', ({ target }) => typedFields.add(target), true);
  window.getInputCounts = () => ({
    tapCount: clickCount + typedFields.size,
    typedFieldCount: typedFields.size,
  });
};

const openPublishedListing = async (
  { backend, openApp },
  getPath = ({ id }) => `/listing-editor/${id}`,
) => {
  const provider = await createProvider(backend);
  const listing = await createPublishedListing(backend, provider);
  const page = await openApp({ as: provider, path: getPath(listing) });
  return {
    provider,
    listing,
    page,
    getLiveListing: () => backend.guest.get(`/listings/${listing.id}`),
  };
};

test('acceptance check 1: a new provider lands in an empty editor with Publish disabled', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, backend, NEW_PROVIDER);
  await expect(getField(page, 'Listing name')).toHaveValue('');
  await expect(getButton(page, 'Publish')).toBeDisabled();
});

test('acceptance check 2: a draft without a fee plan is not published', async ({
  backend,
  openApp,
}) => {
  const provider = await createProvider(backend);
  const draft = await createDraftListing(provider, { feePlans: [] });
  const page = await openApp({ as: provider, path: `/listing-editor/${draft.id}` });
  await getButton(page, /^Step 1 /).click();
  await getButton(page, 'Publish').click();
  await getButton(page, /^Add at least one fee plan/).click();
  await expect(getField(page, 'Amount')).toBeVisible();
  expect((await listListings(provider))[0].published).toBe(false);
});

test('a tutor publishes from Welcome in at most 30 taps and 7 typed fields', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  await page.evaluate(startCountingInput);
  await signUp(page, backend, NEW_PROVIDER);
  await publishNewListing(page);
  await expect(getText(page, 'Maths, Science · Classes 8–10 · CBSE, ICSE')).toBeVisible();
  const { tapCount, typedFieldCount } = await page.evaluate(() => window.getInputCounts());
  expect(typedFieldCount).toBeGreaterThan(0);
  expect(typedFieldCount).toBeLessThanOrEqual(7);
  expect(tapCount).toBeLessThanOrEqual(30);
});

for (const [category, subjectChips, expected] of [
  ['Hobbies', ['Guitar'], { category: 'hobby', subcategories: ['guitar'] }],
  ['Fitness', ['Yoga', 'Zumba'], { category: 'fitness', subcategories: ['yoga', 'zumba'] }],
  [
    'Languages',
    ['French', 'DELF'],
    { category: 'language', offerings: [{ subject: 'french', exams: ['delf'] }] },
  ],
  ['Pre-schools', ['Nursery'], { category: 'preschool', subcategories: ['nursery'] }],
]) {
  test(`a listing in ${category} is published through the screens`, async ({
    backend,
    openApp,
  }) => {
    const provider = await createProvider(backend);
    const page = await openApp({ as: provider, path: '/listing-editor' });
    await publishNewListing(page, { name: 'Gulmohar House', category, subjectChips });
    expect(await listListings(provider)).toMatchObject([
      { ...expected, published: true, feeFrom: 250000 },
    ]);
  });
}

test('a draft that never reached the server survives a restart and is sent then', async ({
  backend,
  openApp,
}) => {
  const provider = await createProvider(backend);
  const page = await openApp({ as: provider, path: '/listing-editor' });
  await page.route(`${backend.url}/listings`, (route) => route.abort());
  await completeBasicsStep(page, { name: 'Offline Tutorials' });
  await selectChips(page, ['Physics']);

  await page.goto('/my-listings');
  await expect(getText(page, 'Draft on this phone')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Draft saved')).toBeVisible();
  expect(await listListings(provider)).toMatchObject([
    { name: 'Offline Tutorials', subcategories: ['physics'] },
  ]);
});

test('a change to a published listing survives a restart and goes live only on Save', async ({
  backend,
  openApp,
}) => {
  const { page, getLiveListing } = await openPublishedListing({ backend, openApp });
  await openSection(page, 'Fees');
  await getField(page, 'Amount').fill('Rs. 1,800/-');
  await getButton(page, 'Done').click();
  await page.reload();
  await getButton(page, 'Preview').click();
  await expect(getText(page, 'As learners will see it')).toBeVisible();
  await expect(getText(page, '₹1,800 / month')).toBeVisible();
  expect((await getLiveListing()).feeFrom).toBe(250000);

  await getButton(page, 'Back').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Your changes are live')).toBeVisible();
  expect((await getLiveListing()).feeFrom).toBe(180000);
});

test('a photo whose upload failed is retried and made the cover', async ({ backend, openApp }) => {
  const { page, getLiveListing } = await openPublishedListing({ backend, openApp });
  const buffer = await createImage({ width: 2400, height: 1800 }).png().toBuffer();
  await page.route(`${backend.url}/uploads?*`, (route) => route.abort(), { times: 1 });
  page.once('filechooser', (chooser) =>
    chooser.setFiles(['a.png', 'b.png'].map((name) => ({ name, mimeType: 'image/png', buffer }))),
  );
  await openSection(page, 'Photos');
  await getButton(page, 'Add photos').click();
  await getButton(page, 'Photo 1, cover').waitFor();

  const retryResponse = page.waitForResponse((response) => response.status() === 201);
  await getButton(page, 'Retry').click();
  await getButton(page, 'Photo 2').click();
  await getButton(page, 'Make it the cover').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Your changes are live')).toBeVisible();
  const { url } = await (await retryResponse).json();
  expect((await getLiveListing()).photos).toEqual([url, expect.any(String)]);
});

test('photos are reordered and removed', async ({ backend, openApp }) => {
  const provider = await createProvider(backend);
  const photos = [
    await createUpload(provider),
    await createUpload(provider),
    await createUpload(provider),
  ];
  const { id } = await createPublishedListing(backend, provider, {
    photos: photos.map((photo) => photo.id),
  });
  const page = await openApp({ as: provider, path: `/listing-editor/${id}` });
  await openSection(page, 'Photos');
  await pressButtons(page, ['Photo 3', 'Move earlier', 'Photo 1, cover', 'Remove', 'Done', 'Save']);
  await getText(page, 'Your changes are live').waitFor();
  expect((await backend.guest.get(`/listings/${id}`)).photos).toEqual([
    photos[2].url,
    photos[1].url,
  ]);
});

test('a duplicate needs only an address to become a second branch', async ({
  backend,
  openApp,
}) => {
  const { page, provider } = await openPublishedListing({ backend, openApp }, () => '/my-listings');
  await getButton(page, /^More actions/).click();
  await getButton(page, /^Duplicate for another branch/).click();
  await enterAddress(page, 'Indiranagar, Bengaluru 560038');
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Your listing is live')).toBeVisible();
  expect(await listListings(provider)).toMatchObject([
    { published: true, locality: 'Koramangala, Bengaluru' },
    { published: true, locality: 'Indiranagar, Bengaluru' },
  ]);
});
