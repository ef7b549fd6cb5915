import { createProvider, createUser } from '../factories/users.js';
import { getButton, getField } from '../support/screen.js';
import { defineTour } from './defineTour.js';

defineTour([
  { name: 'choose-role', account: createUser, expectedText: 'What brings you here?' },
  {
    name: 'profile-setup',
    account: createUser,
    navigate: (page) => getButton(page, /^I want to learn/).click(),
    expectedText: 'Tell us about you',
  },
  { name: 'settings', account: 'learner', path: '/settings', expectedText: 'Privacy policy' },
  {
    name: 'data-credits',
    account: 'tutor',
    path: '/settings',
    navigate: (page) => getButton(page, 'Data credits').click(),
    expectedText: 'India Post directory',
  },
  {
    name: 'edit-profile',
    account: 'learner',
    path: '/edit-profile',
    expectedText: 'Home location',
  },
  {
    name: 'place-search',
    account: 'learner',
    path: '/edit-profile',
    async navigate(page) {
      await getButton(page, /^Home location:/).click();
      await getField(page, 'Area, town or PIN code').fill('jaya');
    },
    expectedText: 'Jayanagar, Bengaluru',
  },
  { name: 'promote', account: 'tutor', path: '/promote', expectedText: 'Last 30 days' },
  {
    name: 'promote-qr-code',
    account: 'institute',
    path: '/promote',
    navigate: (page) => getButton(page, 'Show QR code').click(),
    expectedText: 'Scan with your phone’s camera',
  },
  {
    name: 'promote-empty',
    account: createProvider,
    path: '/promote',
    expectedText: 'Publish your listing first',
  },
]);
