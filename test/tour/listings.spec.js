import { createDraftListing } from '../factories/listings.js';
import { createProvider } from '../factories/users.js';
import { openSection } from '../support/listingEditor.js';
import { getButton, getField } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const OFFERINGS = ['mathematics', 'science'].map((subject) => ({
  subject,
  gradeFrom: 8,
  gradeTo: 10,
  boards: ['cbse', 'icse'],
}));

/** The editor on a new provider's draft of `fields`, which opens at its first gap. */
const defineDraftScreen = (name, fields, expectedText, navigate) => ({
  name: `listing-editor-${name}`,
  async account(backend) {
    const provider = await createProvider(backend);
    await createDraftListing(provider, { addressPrivate: true, ...fields });
    return provider;
  },
  path: '/my-listings',
  async navigate(page) {
    await getButton(page, 'Continue').click();
    await navigate?.(page);
  },
  expectedText,
});

const defineSectionScreen = (label, expectedText) => ({
  name: `listing-editor-${label.toLowerCase()}`,
  account: 'tutor',
  path: (demo) => `/listing-editor/${demo.tutorListing.id}`,
  navigate: (page) => openSection(page, label),
  expectedText,
});

const tapPublish = (page) => getButton(page, 'Publish').click();

defineTour([
  {
    name: 'my-listings',
    account: 'institute',
    path: '/my-listings',
    expectedText: 'Northstar Academy, Malleswaram',
  },
  {
    name: 'my-listings-empty',
    account: createProvider,
    path: '/my-listings',
    expectedText: 'List your classes for free',
  },
  {
    name: 'listing-editor-basics',
    account: createProvider,
    path: '/listing-editor',
    expectedText: 'Introduce your classes',
  },
  defineDraftScreen(
    'tuition',
    { offerings: OFFERINGS, feePlans: [] },
    'Learners will read',
    (page) => getButton(page, /^Step 2 /).click(),
  ),
  defineDraftScreen('hobbies', { category: 'hobby', subcategories: [] }, 'Art and craft'),
  defineDraftScreen('address-matches', { address: '', lat: null, lng: null }, 'GeoNames', (page) =>
    getField(page, 'Address').fill('Jayanag'),
  ),
  defineDraftScreen('timings', { timings: [] }, 'When are your classes?'),
  defineDraftScreen('fees', { feePlans: [] }, 'What do you charge?'),
  defineDraftScreen('missing', { timings: [], feePlans: [] }, 'Before you publish', tapPublish),
  defineDraftScreen('review', { offerings: OFFERINGS }, 'Make it stronger'),
  defineDraftScreen('published', { offerings: OFFERINGS }, 'Your listing is live', tapPublish),
  defineSectionScreen('Address', 'Keep my address private'),
  defineSectionScreen('Photos', '3 of 10 photos'),
  defineSectionScreen('About', 'Years of experience'),
  defineSectionScreen('Facilities', 'Add your own'),
  {
    name: 'listing-preview',
    account: 'tutor',
    path: (demo) => `/listing-preview/${demo.tutorListing.id}`,
    expectedText: 'As learners will see it',
  },
]);
