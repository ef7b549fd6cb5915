import { createBatch, enrolStudent } from '../factories/batches.js';
import { createPublishedListing } from '../factories/listings.js';
import { createProvider } from '../factories/users.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText, pressButtons } from '../support/screen.js';

/** Creates a provider with three listings, of which the first two have a student each. */
const createBranches = async (backend) => {
  const provider = await createProvider(backend);
  const listings = [];
  for (const name of ['North Branch', 'South Branch', 'West Branch']) {
    listings.push(await createPublishedListing(backend, provider, { name }));
  }
  for (const listing of listings.slice(0, 2)) {
    await enrolStudent(provider, await createBatch(provider, listing));
  }
  return { provider, listings };
};

test('choosing a listing to promote leaves the Dashboard on all listings', async ({
  backend,
  openApp,
}) => {
  const { provider } = await createBranches(backend);
  const page = await openApp({ as: provider, path: '/promote' });
  await pressButtons(page, ['Switch listing: North Branch', /^South Branch/]);
  await expect(getButton(page, 'Switch listing: South Branch')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Switch listing: All listings')).toBeVisible();
});

test('an update to all listings reaches each once, also when a send is retried', async ({
  backend,
  openApp,
}) => {
  const { provider, listings } = await createBranches(backend);
  const page = await openApp({ as: provider, path: '/notify' });
  await pressButtons(page, [/^Send to/, 'All students of all 3 listings']);
  await getText(page, '2 students').waitFor();
  await getField(page, 'Title').fill('Closed tomorrow');
  await getField(page, 'Message').fill('Heavy rain is forecast.');

  await page.route(`${backend.url}/updates`, (route) =>
    route.request().postData().includes(listings[1].id) ? route.abort() : route.continue(),
  );
  await getButton(page, 'Send').click();
  await page.getByRole('alert').waitFor();
  await page.unrouteAll();
  await getButton(page, 'Send').click();
  await getText(page, 'Update sent').waitFor();

  const { items } = await provider.get('/updates');
  expect(items.map(({ listingName }) => listingName)).toEqual(['South Branch', 'North Branch']);
});

test('a holiday is added to all listings at once', async ({ backend, openApp }) => {
  const { provider, listings } = await createBranches(backend);
  const page = await openApp({ as: provider, path: '/holidays' });
  await getButton(page, 'Add a holiday').click();
  await getField(page, 'Name').fill('Pongal');
  await page.getByRole('switch', { name: 'Add to all 3 listings' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const { id } of listings) {
    expect((await provider.get(`/listings/${id}/holidays`)).items).toMatchObject([
      { note: 'Pongal' },
    ]);
  }
});
