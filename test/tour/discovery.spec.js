import { createLearner } from '../factories/users.js';
import { getButton, getField } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const account = 'learner';

const getTutorPath = (demo) => `/listings/${demo.tutorListing.id}`;

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

defineTour([
  { name: 'home', account, expectedText: /\d km/ },
  { name: 'browse-without-place', path: '/browse', expectedText: 'Where are you looking?' },
  {
    name: 'search-suggestions',
    account,
    navigate: (page) => getField(page, 'Search').fill('mat'),
    expectedText: 'Tutors and centres',
  },
  { name: 'results', account, path: '/results?q=10th cbse maths', expectedText: /results within/ },
  {
    name: 'results-empty',
    account,
    path: '/results?q=karate&radius=1&freeDemo=true',
    expectedText: 'Nothing within',
  },
  {
    name: 'results-filters',
    account,
    path: '/results?category=tuition',
    navigate: (page) => getButton(page, 'Filters').click(),
    expectedText: /Show \d+ results/,
  },
  { name: 'map', account, path: '/map', expectedText: 'results in view' },
  {
    name: 'map-card',
    account,
    path: '/map?radius=3',
    async navigate(page) {
      await page.waitForLoadState('networkidle');
      await getButton(page, /, from ₹/)
        .last()
        .press('Enter');
    },
    expectedText: 'Compare',
  },
  { name: 'listing-detail', account, path: getTutorPath, expectedText: 'See all' },
  {
    name: 'listing-detail-location',
    path: (demo) => `/listings/${demo.instituteListings[0].id}`,
    async navigate(page) {
      await page.getByRole('progressbar', { name: /^5 stars/ }).waitFor();
      await scrollToHeading(page, 'Facilities');
    },
    expectedText: 'Directions',
  },
  { name: 'shortlist', account, path: '/shortlist', expectedText: 'to compare' },
  {
    name: 'shortlist-empty',
    account: createLearner,
    path: '/shortlist',
    expectedText: 'Nothing shortlisted',
  },
  {
    name: 'compare',
    account,
    path: '/results?q=maths',
    async navigate(page) {
      for (const index of [0, 1, 2]) {
        await page
          .getByRole('checkbox', { name: /^Compare/ })
          .nth(index)
          .click();
      }
      await getButton(page, 'Compare').click();
    },
    expectedText: 'Fee from',
  },
  {
    name: 'reviews',
    account,
    path: (demo) => `${getTutorPath(demo)}/reviews`,
    expectedText: 'Write a review',
  },
  {
    name: 'review-editor',
    account,
    path: (demo) => `${getTutorPath(demo)}/my-review`,
    navigate: (page) => page.getByRole('radio', { name: '4 stars' }).click(),
    expectedText: 'Very good',
  },
  {
    name: 'review-reply',
    account: 'tutor',
    path: (demo) => `${getTutorPath(demo)}/reviews`,
    navigate: (page) => getButton(page, 'Reply').first().click(),
    expectedText: 'Your reply',
  },
]);
