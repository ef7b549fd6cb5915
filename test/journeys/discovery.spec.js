import { createPublishedListing } from '../factories/listings.js';
import { createLearner, createProvider } from '../factories/users.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText, openTab } from '../support/screen.js';
import { submitEmailCode } from '../support/signIn.js';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

let areaCount = 0;

/** The tests of a worker share a database, so each searches around a point of its own. */
const allocatePoint = () => {
  areaCount += 1;
  return { lat: 15 + areaCount, lng: 79.5 };
};

/** Publishes one listing for each of `listingFields`, `distanceKm` north of `point`. */
const publishListings = async (backend, point, listingFields) => {
  const provider = await createProvider(backend);
  const listings = [];
  for (const { distanceKm = 1, ...fields } of listingFields) {
    const lat = point.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE;
    listings.push(
      await createPublishedListing(backend, provider, { lat, lng: point.lng, ...fields }),
    );
  }
  return listings;
};

/** Creates a learner with listings near their home. */
const createArea = async (backend, listingFields) => {
  const point = allocatePoint();
  const home = { homeLat: point.lat, homeLng: point.lng, homeLabel: 'Gandhi Nagar' };
  const listings = await publishListings(backend, point, listingFields);
  return { point, listings, learner: await createLearner(backend, home) };
};

const grantPosition = ({ lat, lng }) => ({
  geolocation: { latitude: lat, longitude: lng },
  permissions: ['geolocation'],
});

const getCard = (page, name) => getButton(page, new RegExp(`^${name} `));

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

const searchFor = async (page, text) => {
  await getField(page, 'Search').fill(text);
  await getField(page, 'Search').press('Enter');
};

const buildMonthlyFee = (rupees) => [{ title: 'Monthly', amount: rupees * 100, period: 'month' }];

test('acceptance check 3: a listing 5 km away is found within 10 km and not within 3 km', async ({
  backend,
  openApp,
}) => {
  const { learner } = await createArea(backend, [{ name: 'Bright Minds', distanceKm: 5 }]);
  const page = await openApp({ as: learner });
  await getButton(page, 'Tuition').click();
  await expect(getText(page, '1 result within 10 km')).toBeVisible();
  await expect(getCard(page, 'Bright Minds')).toContainText('5.0 km');

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: '3 km' }).click();
  await getButton(page, 'Show 0 results').click();
  await expect(getText(page, 'Nothing within 3 km')).toBeVisible();
  await expect(getCard(page, 'Bright Minds')).toBeHidden();

  await getButton(page, /^Widen to/).click();
  await expect(getCard(page, 'Bright Minds')).toBeVisible();
});

test('acceptance check 11: a fourth listing is refused with a toast, and three are compared', async ({
  backend,
  openApp,
}) => {
  const { learner, listings } = await createArea(backend, [
    { name: 'Alpha', distanceKm: 1, feePlans: buildMonthlyFee(3000) },
    { name: 'Bravo', distanceKm: 2, feePlans: buildMonthlyFee(1800) },
    { name: 'Charlie', distanceKm: 3 },
    { name: 'Delta', distanceKm: 4 },
  ]);
  const page = await openApp({ as: learner, path: '/results' });
  for (const { name } of listings) await getCheckbox(page, `Compare ${name}`).click();
  await expect(page.getByRole('status')).toContainText('You can compare up to 3 listings');
  await expect(getCheckbox(page, 'Compare Delta')).not.toBeChecked();
  await expect(getText(page, '3 of 3 selected')).toBeVisible();

  await getButton(page, 'Compare').click();
  await expect(page.getByRole('group', { name: /Lowest$/ })).toHaveAccessibleName(/^Bravo: ₹1,800/);
  await expect(page.getByRole('group', { name: /Nearest$/ })).toHaveAccessibleName(
    /^Alpha: 1.0 km/,
  );
});

test('typed text becomes chips, and removing one widens the results', async ({
  backend,
  openApp,
}) => {
  const buildOfferings = (board) => [
    { subject: 'mathematics', gradeFrom: 9, gradeTo: 10, boards: [board] },
  ];
  const { learner } = await createArea(backend, [
    { name: 'Alpha', offerings: buildOfferings('cbse') },
    { name: 'Bravo', offerings: buildOfferings('icse') },
  ]);
  const page = await openApp({ as: learner });
  await searchFor(page, '10th cbse maths');
  await expect(getText(page, '1 result within')).toBeVisible();
  await getButton(page, 'Remove CBSE').click();
  await expect(getText(page, '2 results within')).toBeVisible();
  await expect(getField(page, 'Search')).toHaveValue('Class 10 Maths');
});

test('a fee range keeps the listings with a plan in it', async ({ backend, openApp }) => {
  const { learner } = await createArea(backend, [
    { name: 'Alpha', feePlans: buildMonthlyFee(3000) },
    { name: 'Bravo', feePlans: buildMonthlyFee(1800) },
  ]);
  const page = await openApp({ as: learner, path: '/results' });
  await getButton(page, 'Filters').click();
  await getCheckbox(page, 'Per month').click();
  await getField(page, 'Highest fee').fill('2,000');
  await getButton(page, 'Show 1 result').click();
  await expect(getButton(page, 'Remove Up to ₹2,000 / month')).toBeVisible();
  await expect(getCard(page, 'Bravo')).toBeVisible();
  await expect(getCard(page, 'Alpha')).toBeHidden();
});

test('the device’s position wins over home, until home is chosen', async ({ backend, openApp }) => {
  const { learner, listings } = await createArea(backend, [{ name: 'Alpha', distanceKm: 4 }]);
  const page = await openApp({ as: learner, ...grantPosition(listings[0]) });
  await expect(getCard(page, 'Alpha')).toContainText('0.0 km');
  await getButton(page, /^Near your location/).click();
  await getButton(page, /^Home/).click();
  await expect(getCard(page, 'Alpha')).toContainText('4.0 km');
});

test('with location denied, the search stays at home', async ({ backend, openApp }) => {
  const { learner } = await createArea(backend, [{ name: 'Alpha', distanceKm: 2 }]);
  const page = await openApp({ as: learner, permissions: [] });
  await getButton(page, /^Near home: Gandhi Nagar/).click();
  await getButton(page, 'Use my current location').click();
  await expect(getText(page, 'isn’t allowed to use your location')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getCard(page, 'Alpha')).toContainText('2.0 km');
});

test('with no location at all, Home asks for a place and searches there', async ({
  backend,
  openApp,
}) => {
  const { items: places } = await backend.guest.get('/places?q=Jaisalmer');
  await publishListings(backend, places[0], [{ name: 'Desert Tuition', distanceKm: 3 }]);
  const page = await openApp({ as: await createLearner(backend) });
  await getButton(page, 'Enter a city or address').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Jaisalmer');
  await getButton(page, /^Jaisalmer/)
    .first()
    .click();
  await expect(getButton(page, /^Searching near: Jaisalmer/)).toBeVisible();
  await expect(getCard(page, 'Desert Tuition')).toContainText('3.0 km');
});

test('the map shows the list’s search, and a cluster leads through a pin to the listing', async ({
  backend,
  openApp,
}) => {
  const { learner } = await createArea(backend, [
    { name: 'Alpha', distanceKm: 5 },
    { name: 'Bravo', distanceKm: 5.1 },
    { name: 'Guitar Garage', category: 'hobby', distanceKm: -5 },
  ]);
  const page = await openApp({ as: learner, path: '/results?category=tuition' });
  await getButton(page, 'Map').click();
  await expect(getText(page, '2 results in view')).toBeVisible();
  await getButton(page, '2 listings here').click();
  await getButton(page, 'Bravo, from ₹2,500 / month').click();
  await getCard(page, 'Bravo').click();
  await expect(page.getByRole('heading', { name: 'Bravo' })).toBeVisible();
});

test('"Search this area" finds a listing beyond the first circle', async ({ backend, openApp }) => {
  const { learner } = await createArea(backend, [{ name: 'Alpha', distanceKm: 15 }]);
  const page = await openApp({ as: learner, path: '/map' });
  await getText(page, 'Nothing here').waitFor();
  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(150, 550, { steps: 4 });
  await page.mouse.up();
  await getButton(page, 'Search this area').click();
  await expect(getButton(page, /^Alpha, from/)).toBeVisible();
});

test('a listing is shortlisted from its card and removed on the Shortlist tab', async ({
  backend,
  openApp,
}) => {
  const { learner } = await createArea(backend, [{ name: 'Alpha', distanceKm: 2 }]);
  const page = await openApp({ as: learner });
  await getCheckbox(page, 'Shortlist Alpha').click();
  await openTab(page, 'Shortlist');
  await page.getByRole('heading', { name: 'Shortlist' }).waitFor();
  await expect(getCard(page, 'Alpha')).toContainText('2.0 km');
  await getCheckbox(page, 'Shortlist Alpha').click();
  await expect(getText(page, 'Nothing shortlisted yet')).toBeVisible();
});

test('offline, a viewed listing opens and a new search says so', async ({ backend, openApp }) => {
  const { learner } = await createArea(backend, [
    { name: 'Alpha', about: 'Small evening batches' },
  ]);
  const page = await openApp({ as: learner });
  await getCard(page, 'Alpha').click();
  await getText(page, 'Small evening batches').waitFor();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getCard(page, 'Alpha').click();
  await expect(getText(page, 'Small evening batches')).toBeVisible();
  await getButton(page, 'Back').click();
  await searchFor(page, 'guitar');
  await expect(getText(page, "You're offline")).toBeVisible();
});

test('a guest who shortlists signs in and returns to the same listing and search', async ({
  backend,
  openApp,
}) => {
  const { learner, point } = await createArea(backend, [{ name: 'Alpha' }]);
  const page = await openApp(grantPosition(point));
  await getButton(page, 'Look around first').click();
  await searchFor(page, 'maths');
  await getText(page, '1 result within').waitFor();
  await getCard(page, 'Alpha').click();
  await getCheckbox(page, 'Shortlist').click();
  await submitEmailCode(page, backend, learner.user.email);

  await expect(getCheckbox(page, 'Shortlist')).toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Remove Maths')).toBeVisible();
});

test('a guest who enquires signs in and arrives at the enquiry form', async ({
  backend,
  openApp,
}) => {
  const { learner, listings } = await createArea(backend, [{ name: 'Alpha' }]);
  const page = await openApp({ path: `/listings/${listings[0].id}` });
  await getButton(page, 'Enquire').click();
  await submitEmailCode(page, backend, learner.user.email);
  await expect(getButton(page, 'Send enquiry')).toBeVisible();
});

test('a guest who backs out of an enquiry and signs in later arrives at Home', async ({
  backend,
  openApp,
}) => {
  const { learner, listings } = await createArea(backend, [{ name: 'Alpha' }]);
  const page = await openApp({ path: `/listings/${listings[0].id}` });
  await getButton(page, 'Enquire').click();
  await getText(page, 'Sign in to send your enquiry').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Enquire').waitFor();
  await getButton(page, 'Back').click();

  await getButton(page, 'Continue with e-mail').click();
  await submitEmailCode(page, backend, learner.user.email);
  await expect(getCard(page, 'Alpha')).toBeVisible();
});
