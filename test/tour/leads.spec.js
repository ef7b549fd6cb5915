import { createLead, sendMessage } from '../factories/leads.js';
import { createLearner, createProvider } from '../factories/users.js';
import { createPublishedListing } from '../factories/listings.js';
import { getButton } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const LONG_NAME = 'श्रीमती अन्नपूर्णा वेंकटसुब्रमण्यम Krishnamurthy-Ramachandran of Basavanagudi';

const getThreadPath = (studentName) => (demo) =>
  `/leads/${demo.leads.find((lead) => lead.studentName === studentName).id}`;

const createProviderWithLongTexts = async (backend) => {
  const provider = await createProvider(backend);
  const learner = await createLearner(backend, { name: LONG_NAME, phone: '+919845098450' });
  const lead = await createLead(learner, await createPublishedListing(backend, provider), {
    message: 'नमस्ते, क्या आप कक्षा 10 के लिए गणित पढ़ाते हैं?',
    studentName: LONG_NAME,
    sharePhone: true,
  });
  await sendMessage(provider, lead, 'जी हाँ');
  await sendMessage(learner, lead, `https://school.example/${'syllabus'.repeat(12)}`);
  return provider;
};

defineTour([
  {
    name: 'enquiry',
    account: 'learner',
    path: (demo) =>
      `/enquiry/${demo.tutorListing.id}?searchSummary=${encodeURIComponent('Class 10 CBSE maths, at home')}`,
    expectedText: 'Usually replies within an hour',
  },
  { name: 'messages', account: 'learner', path: '/messages', expectedText: 'For Diya' },
  {
    name: 'thread-learner',
    account: 'learner',
    path: getThreadPath('Aarav'),
    expectedText: 'Circles and surface areas',
  },
  { name: 'leads', account: 'tutor', path: '/leads', expectedText: 'For Ishaan' },
  {
    name: 'notifications',
    account: 'tutor',
    path: '/notifications',
    expectedText: 'New enquiry from',
  },
  {
    name: 'thread-provider',
    account: 'tutor',
    path: getThreadPath('Kabir'),
    expectedText: 'Take your time',
  },
  {
    name: 'thread-note',
    account: 'tutor',
    path: getThreadPath('Kabir'),
    navigate: (page) => getButton(page, /Liked the demo/).click(),
    expectedText: 'Private note',
  },
  {
    name: 'thread-quick-replies',
    account: 'tutor',
    path: getThreadPath('Ishaan'),
    navigate: (page) => getButton(page, 'Quick replies').click(),
    expectedText: 'Our fees',
  },
  {
    name: 'thread-long-texts',
    account: createProviderWithLongTexts,
    path: '/leads',
    navigate: (page) => getButton(page, /Krishnamurthy/).click(),
    expectedText: 'जी हाँ',
  },
  {
    name: 'notification-settings',
    account: 'tutor',
    path: '/notification-settings',
    expectedText: 'Push notifications',
  },
]);
