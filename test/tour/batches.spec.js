import { getButton, getField, openTab } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const PASTED_LIST = [
  'Name, Mobile',
  'Meher Kaur, 98860 11223',
  'आरोही देशपांडे, 99020 44556',
  'Aarav Rao, 98450 12345',
  'Tanvi Shah, 98450',
  'Ritvik Sen, 97400 77889',
  'Naina Paul',
].join('\n');

const getBatchPath = ({ batches }) => `/batches/${batches[0].id}`;

const getImportPath = (demo) => `${getBatchPath(demo)}/import`;

const getLinkedStudentPath = ({ enrolments }) => `/students/${enrolments[0].studentId}`;

const getUnlinkedStudentPath = ({ enrolments }) =>
  `/students/${enrolments.find(({ learnerId }) => !learnerId).studentId}`;

const getConversionPath = ({ leads, tutorListing }) =>
  `/leads/${leads.find(({ listingId, status }) => listingId === tutorListing.id && status === 'new').id}/convert`;

const tutorScreens = [
  { name: 'batches', path: '/batches', expectedText: 'Class 8 Foundation' },
  {
    name: 'batches-week',
    path: '/batches',
    navigate: (page) => openTab(page, 'Week'),
    expectedText: 'Today',
  },
  { name: 'batch-editor', path: '/batch-editor', expectedText: 'Batch name' },
  { name: 'batch', path: getBatchPath, expectedText: 'Aarav Rao' },
  {
    name: 'batch-add-student',
    path: getBatchPath,
    async navigate(page) {
      await getButton(page, 'Add student').click();
      await getField(page, 'Student’s name').fill('Diya Ra');
    },
    expectedText: 'Already your student?',
  },
  { name: 'roster-import', path: getImportPath, expectedText: 'Choose a file' },
  {
    name: 'roster-import-preview',
    path: getImportPath,
    async navigate(page) {
      await getField(page, 'Or paste your list').fill(PASTED_LIST);
      await getButton(page, 'Preview list').click();
    },
    expectedText: 'ready to add',
  },
  { name: 'convert-lead', path: getConversionPath, expectedText: 'Joining date' },
  { name: 'students', path: '/students', expectedText: 'Aarav Rao' },
  { name: 'student', path: getLinkedStudentPath, expectedText: 'Ananya Rao sees' },
  {
    name: 'student-transfer',
    path: getLinkedStudentPath,
    async navigate(page) {
      await getButton(page, 'Actions for Class 10 Maths').click();
      await getButton(page, 'Transfer to another batch').click();
    },
    expectedText: 'First day',
  },
  {
    name: 'student-invite',
    path: getUnlinkedStudentPath,
    navigate: (page) => getButton(page, 'Invite to the app').click(),
    expectedText: 'Share link',
  },
  { name: 'notify', path: '/notify', expectedText: 'have the app' },
  {
    name: 'notify-sent',
    path: '/notify',
    navigate: (page) => openTab(page, 'Sent'),
    expectedText: 'Read by',
  },
];

defineTour([
  ...tutorScreens.map((screen) => ({ account: 'tutor', ...screen })),
  { name: 'updates', account: 'learner', path: '/updates', expectedText: 'Trigonometry test' },
  { name: 'join-class', account: 'learner', path: '/join', expectedText: 'Enter your invite code' },
  {
    name: 'invite-page',
    path: (_demo, backend) => `${backend.url}/join/K7QM4XWD`,
    expectedText: 'Open in Chalklane',
  },
]);
