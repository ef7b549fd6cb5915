import { getButton } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const pressFirstButton = (name) => (page) => getButton(page, name).first().click();

defineTour([
  {
    name: 'verification-new',
    account: 'institute',
    path: (demo) => `/verification/${demo.instituteListings[1].id}`,
    expectedText: 'Earn the verified badge',
  },
  {
    name: 'verification-verified',
    account: 'tutor',
    path: '/verification',
    expectedText: 'Your listing is verified',
  },
  { name: 'admin-queue', account: 'admin', expectedText: 'Edited since approval' },
  {
    name: 'admin-request',
    account: 'admin',
    navigate: pressFirstButton(/Edited since approval/),
    expectedText: 'Changed since the last approval',
  },
  {
    name: 'admin-rejection',
    account: 'admin',
    path: (demo) => `/verification-requests/${demo.pendingRequests[1].id}`,
    navigate: pressFirstButton('Reject'),
    expectedText: 'Reject this request',
  },
  {
    name: 'admin-reports',
    account: 'admin',
    path: '/reports',
    expectedText: 'False or misleading',
  },
  {
    name: 'report',
    account: 'learner',
    path: (demo) => `/report/listing/${demo.tutorListing.id}`,
    expectedText: 'What is wrong?',
  },
  { name: 'your-data', account: 'learner', path: '/your-data', expectedText: 'Keep a copy' },
  {
    name: 'delete-account',
    account: 'tutor',
    path: '/your-data',
    navigate: pressFirstButton('Delete account'),
    expectedText: 'Delete your account?',
  },
]);
