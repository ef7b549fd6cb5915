import { createFeeParties } from '../factories/fees.js';
import { createPublishedListing } from '../factories/listings.js';
import { createProvider } from '../factories/users.js';
import { getButton, getField, getText } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const getFeePath = ({ partPaidFee }) => `/fees/${partPaidFee.id}`;

const createListedProvider = async (backend) => {
  const provider = await createProvider(backend);
  await createPublishedListing(backend, provider);
  return provider;
};

defineTour([
  { name: 'dashboard', account: 'tutor', expectedText: 'Today’s classes' },
  {
    name: 'dashboard-figures',
    account: 'institute',
    navigate: (page) =>
      getText(page, 'Fees collected').evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      ),
    expectedText: 'All listings',
  },
  { name: 'dashboard-new', account: createListedProvider, expectedText: 'Your next step' },
  { name: 'fees', account: 'tutor', path: '/fees', expectedText: 'Mark paid' },
  {
    name: 'fees-reminders',
    account: 'tutor',
    path: '/fees',
    navigate: (page) => getButton(page, /^Remind \d+ overdue/).click(),
    expectedText: /can go to the app|Not on the app/,
  },
  { name: 'fee', account: 'tutor', path: getFeePath, expectedText: 'History' },
  {
    name: 'fee-payment',
    account: 'tutor',
    path: getFeePath,
    async navigate(page) {
      await getButton(page, 'Mark paid').click();
      await getField(page, 'Amount received').fill('1200');
    },
    expectedText: 'Part payment or discount?',
  },
  { name: 'fee-editor', account: 'tutor', path: '/new-due', expectedText: /^Add for \d+/ },
  { name: 'monthly-fees', account: 'tutor', path: '/monthly-fees', expectedText: 'due on the' },
  {
    name: 'monthly-fee',
    account: 'tutor',
    path: ({ enrolments }) =>
      `/monthly-fees/${enrolments.find(({ studentName }) => studentName === 'Diya Rao').batchId}`,
    expectedText: 'Stop the monthly fee',
  },
  {
    name: 'monthly-fee-new',
    account: async (backend) => (await createFeeParties(backend)).provider,
    navigate: (page) => getButton(page, /Set a monthly fee/).click(),
    expectedText: 'First month',
  },
  {
    name: 'student-fees',
    account: 'tutor',
    path: ({ partPaidFee }) => `/student-fees/${partPaidFee.studentId}`,
    expectedText: 'Mark paid',
  },
  { name: 'my-fees', account: 'learner', path: '/my-fees', expectedText: /\d to pay/ },
  {
    name: 'my-payments',
    account: 'learner',
    path: '/my-fees?view=payments',
    expectedText: 'Receipt',
  },
  { name: 'fee-learner', account: 'learner', path: getFeePath, expectedText: 'History' },
]);
