import { saveMark } from '../factories/attendance.js';
import { createLearner, createUserClient } from '../factories/users.js';
import { getButton, openTab, pressButtons } from '../support/screen.js';
import { defineTour } from './defineTour.js';

const getChild = (demo) =>
  demo.enrolments.find(({ learnerId }) => learnerId === demo.accounts.learner.id);

const getLastClassDate = async (demo, { db }) =>
  (
    await db('attendance')
      .where({ enrolmentId: getChild(demo).id })
      .max('date')
      .first()
  ).max;

const getRegisterPath = async (demo, backend) =>
  `/attendance/${getChild(demo).batchId}?date=${await getLastClassDate(demo, backend)}`;

const getEnrolmentPath = (demo) => `/enrolments/${getChild(demo).id}`;

const register = { account: 'tutor', path: getRegisterPath };
const overview = { account: 'tutor', path: '/attendance-overview' };

defineTour([
  {
    name: 'attendance-batches',
    account: 'tutor',
    path: '/attendance',
    expectedText: 'Today’s classes',
  },
  {
    name: 'register',
    ...register,
    async navigate(page) {
      await page
        .getByRole('radio', { name: /Absent$/, checked: false })
        .nth(1)
        .click();
      await page.getByRole('radio', { name: /Late$/, checked: false }).nth(4).click();
    },
    expectedText: 'Unmarked',
  },
  {
    name: 'register-note',
    ...register,
    navigate: (page) => getButton(page, /^Aarav Rao/).click(),
    expectedText: 'Only you see this',
  },
  {
    name: 'register-calendar',
    ...register,
    navigate: (page) => getButton(page, 'Choose a day').click(),
    expectedText: /^Taken \d/,
  },
  {
    name: 'register-history',
    ...register,
    async navigate(page, backend) {
      const { demo } = backend;
      const tutor = await createUserClient(backend, demo.accounts.tutor.email);
      const date = await getLastClassDate(demo, backend);
      await saveMark(tutor, getChild(demo), date, 'absent');
      await saveMark(tutor, getChild(demo), date, 'late', { note: 'Came at 5 pm' });
      await pressButtons(page, ['More actions', /^History/]);
    },
    expectedText: /now late/,
  },
  {
    name: 'register-cancelled',
    account: 'tutor',
    async path(_demo, { db }) {
      const { batchId, from } = await db('calendarEntries').where({ kind: 'cancellation' }).first();
      return `/attendance/${batchId}?date=${from}`;
    },
    expectedText: 'Restore this class',
  },
  {
    name: 'month-register',
    account: 'tutor',
    path: async (demo, backend) =>
      `/month-register/${getChild(demo).batchId}?month=${(await getLastClassDate(demo, backend)).slice(0, 7)}`,
    expectedText: /% attended/,
  },
  {
    name: 'attendance-overview',
    ...overview,
    navigate: (page) => page.getByRole('radio', { name: /^Under 75%/ }).click(),
    expectedText: /^Attended \d/,
  },
  {
    name: 'attendance-trends',
    ...overview,
    navigate: (page) => openTab(page, 'Trends'),
    expectedText: /^\d+%$/,
  },
  { name: 'holidays', account: 'tutor', path: '/holidays', expectedText: 'Mid-term break' },
  {
    name: 'student-attendance',
    account: 'tutor',
    path: getEnrolmentPath,
    expectedText: 'Add leave',
  },
  {
    name: 'child-attendance',
    account: 'learner',
    path: getEnrolmentPath,
    expectedText: /^Attended \d/,
  },
  { name: 'my-classes', account: 'learner', path: '/my-classes', expectedText: /^Next: / },
  {
    name: 'my-classes-empty',
    account: createLearner,
    path: '/my-classes',
    expectedText: 'No classes yet',
  },
]);
