import { createAllRecords } from '../factories/allRecords.js';
import { createPublishedListing } from '../factories/listings.js';
import { createImage } from '../factories/uploads.js';
import { createAdmin, createLearner, createProvider, getSignInCode } from '../factories/users.js';
import { approveRequest, requestVerification } from '../factories/verification.js';
import { expect, test } from '../support/fixtures.js';
import { enterAddress, openSection } from '../support/listingEditor.js';
import { getButton, getField, getText } from '../support/screen.js';

const MYSURU = { lat: 12.3052, lng: 76.6552 };

const createAccounts = async (backend, listingFields) => {
  const provider = await createProvider(backend);
  return {
    provider,
    listing: await createPublishedListing(backend, provider, listingFields),
    admin: await createAdmin(backend),
    learner: await createLearner(backend, { homeLat: MYSURU.lat, homeLng: MYSURU.lng }),
  };
};

const sendDocument = async (page, kindName) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a document').click();
  await getButton(page, kindName).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'scan.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().jpeg().toBuffer(),
  });
  await getText(page, 'scan.jpg').waitFor();
  await getButton(page, 'Send for review').click();
  await expect(getText(page, 'Pending review')).toBeVisible();
};

test('acceptance check 4: an approved listing has the badge and passes "verified only"', async ({
  backend,
  openApp,
}) => {
  const { provider, admin, learner } = await createAccounts(backend, {
    name: 'Palace Tutorials',
    ...MYSURU,
  });
  await createPublishedListing(backend, await createProvider(backend), MYSURU);
  await sendDocument(await openApp({ as: provider, path: '/verification' }), /^Qualification/);

  const adminPage = await openApp({ as: admin });
  await getButton(adminPage, /Palace Tutorials/).click();
  await getButton(adminPage, 'Approve').click();
  await getText(adminPage, 'The badge is live').waitFor();

  const page = await openApp({ as: learner });
  await getButton(page, 'Tuition').click();
  await getText(page, '2 results').waitFor();
  await getText(page, 'Verified only').click();
  await expect(getText(page, '1 result ')).toBeVisible();
  await getButton(page, /^Palace Tutorials/).click();
  await getButton(page, 'Verified Certified').click();
  await expect(getText(page, 'checked these documents on')).toBeVisible();
});

test('acceptance check 5: editing the address hides the badge until a new approval', async ({
  backend,
  openApp,
}) => {
  const { provider, listing, admin } = await createAccounts(backend);
  await approveRequest(admin, await requestVerification(provider, listing));
  const page = await openApp({ as: provider, path: `/listing-editor/${listing.id}` });
  await openSection(page, 'Address');
  await enterAddress(page, '12th Main, Indiranagar, Bengaluru 560038');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Save anyway').click();
  await getText(page, 'Your changes are live').waitFor();

  await page.goto('/verification');
  await expect(getText(page, 'Pending review')).toBeVisible();
  const guestPage = await openApp({ path: `/listings/${listing.id}` });
  await getText(guestPage, '12th Main').waitFor();
  await expect(getButton(guestPage, /^Verified/)).toBeHidden();
});

test('a rejected provider reads the reason and sends a new request', async ({
  backend,
  openApp,
}) => {
  const { provider, listing, admin } = await createAccounts(backend);
  const request = await requestVerification(provider, listing);
  const adminPage = await openApp({ as: admin, path: `/verification-requests/${request.id}` });
  await getButton(adminPage, 'Reject').click();
  await getButton(adminPage, 'Expired').click();
  await getButton(adminPage, 'Reject request').click();
  await getText(adminPage, 'The provider has been told').waitFor();

  const page = await openApp({ as: provider, path: '/notifications' });
  await getButton(page, /We couldn’t verify your listing/).click();
  await expect(getText(page, /^The document has expired/)).toBeVisible();
  await sendDocument(page, /^Identity/);
});

test('a report of a listing ends in a takedown', async ({ backend, openApp }) => {
  const { listing, admin, learner } = await createAccounts(backend, { name: 'Rank Guarantee' });
  await backend.db('reports').delete();
  const page = await openApp({ as: learner, path: `/listings/${listing.id}` });
  await getButton(page, 'More options').click();
  await getButton(page, 'Report this listing').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await getButton(page, 'Send report').click();
  await getText(page, 'Our staff will look into it').waitFor();

  const adminPage = await openApp({ as: admin, path: '/reports' });
  await getButton(adminPage, 'Take action').click();
  await getButton(adminPage, /^Take listing down/).click();
  await getButton(adminPage, 'Take listing down').click();
  await getText(adminPage, 'No open reports').waitFor();

  await page.reload();
  await expect(getText(page, 'Not found')).toBeVisible();
});

for (const [role, expectedRemoval] of [
  ['learner', '1 review'],
  ['provider', '2 batches'],
]) {
  test(`a ${role} downloads their data and deletes the account`, async ({ backend, openApp }) => {
    const { [role]: client } = await createAllRecords(backend);
    const page = await openApp({ as: client, path: '/your-data' });
    const download = page.waitForEvent('download');
    await getButton(page, 'Download my data').click();
    expect((await download).suggestedFilename()).toBe('chalklane-data.json');

    await getButton(page, 'Delete account').click();
    await expect(page.getByRole('dialog')).toContainText(expectedRemoval);
    await getButton(page, 'Delete for good').click();
    await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
    expect(await backend.db('users').where({ id: client.user.id })).toEqual([]);
  });
}

test('a sixth data download in an hour is refused with the reason', async ({
  backend,
  openApp,
}) => {
  const learner = await createLearner(backend);
  for (let count = 0; count < 5; count += 1) await learner.get('/me/export');
  const page = await openApp({ as: learner, path: '/your-data' });
  await getButton(page, 'Download my data').click();
  await expect(
    getText(page, 'You have tried this too often. Please try again later.'),
  ).toBeVisible();
});

test('an account is deleted on the web page, behind an e-mail code', async ({
  backend,
  openApp,
}) => {
  const { user } = await createLearner(backend);
  const page = await openApp({ path: `${backend.url}/delete-account`, javaScriptEnabled: false });
  await getField(page, 'E-mail address').fill(user.email);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(getSignInCode(backend, user.email));
  await getButton(page, 'Delete my account for good').click();
  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  expect(await backend.db('users').where({ id: user.id })).toEqual([]);
});
