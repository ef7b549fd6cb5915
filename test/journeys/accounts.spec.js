import { startOpenIdServer } from '../../dev/backend/openIdServer.js';
import { createLearner, generateEmail, getSignInCode } from '../factories/users.js';
import { startTestBackend } from '../support/backend.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { getButton, getField, getText, openTab } from '../support/screen.js';
import { signUp } from '../support/signIn.js';

const test = baseTest.extend({
  /** A backend whose Google account has an address that Google does not host. */
  async socialBackend({}, provideFixture) {
    const claims = { sub: 'parent', name: 'Kavya Menon', email: generateEmail() };
    const openIdServer = await startOpenIdServer({ getClaims: () => claims });
    const backend = await startTestBackend({
      variables: { ...openIdServer.variables, APP_LINK_PREFIX: `${process.env.APP_URL}/` },
    });
    await provideFixture({ ...backend, claims });
    await backend.stop();
    await openIdServer.stop();
  },
});

test('a new learner signs up with a typed home address', async ({ backend, openApp }) => {
  const page = await openApp();
  await signUp(page, backend, {
    role: 'learner',
    name: 'Kavya Menon',
    homeAddress: '12th Main, Indira Nagar, Bangalore',
  });
  await openTab(page, 'Settings');
  await expect(getText(page, 'Kavya Menon')).toBeVisible();
  await expect(getText(page, 'Indiranagar, Bengaluru')).toBeVisible();
});

test('a learner adds a photo, a phone and a home by GPS', async ({ backend, openApp }) => {
  const learner = await createLearner(backend);
  const page = await openApp({
    as: learner,
    path: '/settings',
    permissions: ['geolocation'],
    geolocation: { latitude: 12.9352, longitude: 77.6245 },
  });
  await getButton(page, 'Edit profile').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles('frontend/assets/icon.png');
  await getButton(page, 'Change photo').waitFor();
  await getButton(page, /^Home location:/).click();
  await getButton(page, 'Use my current location').click();
  await getButton(page, 'Home location: Koramangala, Bengaluru').waitFor();

  await getField(page, 'Phone').fill('098450');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter a full phone number')).toBeVisible();
  await getField(page, 'Phone').fill('098450 12345');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile')).toBeVisible();
  expect(await learner.get('/me')).toMatchObject({
    phone: '+919845012345',
    homeLat: 12.9352,
    homeLabel: 'Koramangala, Bengaluru',
    photoUrl: expect.stringContaining('/uploads/'),
  });
});

test('Google sign-in confirms an outside address by code, and fills in the name', async ({
  socialBackend,
  openApp,
}) => {
  const page = await openApp({ apiUrl: socialBackend.url });
  await getButton(page, 'Continue with Google').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(
    getSignInCode(socialBackend, socialBackend.claims.email),
  );
  await getButton(page, /^I want to learn/).click();
  await expect(getField(page, 'Your name')).toHaveValue('Kavya Menon');
});
