import { generateEmail } from '../factories/users.js';
import { getButton, getField } from '../support/screen.js';
import { defineTour } from './defineTour.js';

defineTour([
  { name: 'welcome', expectedText: 'Good teachers' },
  { name: 'sign-in', path: '/sign-in', expectedText: 'What’s your e-mail?' },
  {
    name: 'sign-in-code',
    path: '/sign-in',
    async navigate(page) {
      await getField(page, 'E-mail address').fill(generateEmail());
      await getButton(page, 'Send code').click();
    },
    expectedText: 'Check your inbox',
  },
  { name: 'more', account: 'tutor', path: '/more', expectedText: 'My listings' },
  {
    name: 'pending-changes-empty',
    account: 'tutor',
    path: '/pending-changes',
    expectedText: 'Everything is synced',
  },
]);
