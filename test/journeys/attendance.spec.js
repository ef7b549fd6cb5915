import { getToday } from '@chalklane/backend/platform/clock';
import {
  createClass,
  createClassWithParent,
  getMarksByName,
  saveMark,
} from '../factories/attendance.js';
import { createUserClient } from '../factories/users.js';
import { waitForCachedKeys } from '../support/deviceCache.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText } from '../support/screen.js';
import { submitEmailCode } from '../support/signIn.js';

const STUDENT_NAMES = ['Aarav', 'Diya', 'Kabir'];
const EXPECTED_MARKS = { Aarav: 'present', Diya: 'absent', Kabir: 'present' };

const getToggle = (page, name) => page.getByRole('radio', { name, exact: true });

const getSession = (page) => getButton(page, /Class 10 Maths/);

const getSyncChip = (page) => getButton(page, /pending sync/);

const pollStoredMarks = (backend, { provider, listing, batch }) =>
  expect.poll(() => getMarksByName(provider, batch, getToday(backend.context, listing.timeZone)));

const openDashboard = async (openApp, { provider }, options) => {
  const page = await openApp({ as: provider, ...options });
  await waitForCachedKeys(page, ['"attendance","batch"', '"batches","list"', '"listings","own"']);
  return page;
};

/** Makes the API unreachable while the app itself still loads. Resolves to the function that undoes it. */
const blockApi = async (page, backend) => {
  await page.route(`${backend.url}/**`, (route) => route.abort());
  return () => page.unrouteAll();
};

const takeRegister = async (page, absentNames = ['Diya']) => {
  await getSession(page).click();
  await getButton(page, 'All present').click();
  for (const name of absentNames) await getToggle(page, `${name}: Absent`).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
};

test('a class of 30 with two absent takes five taps from launch', async ({ backend, openApp }) => {
  const studentNames = Array.from({ length: 30 }, (_, index) => `Student ${index + 10}`);
  const absentNames = ['Student 12', 'Student 17'];
  const records = await createClass(backend, { studentNames });
  await takeRegister(await openApp({ as: records.provider }), absentNames);
  await pollStoredMarks(backend, records).toEqual(
    Object.fromEntries(
      studentNames.map((name) => [name, absentNames.includes(name) ? 'absent' : 'present']),
    ),
  );
});

test('acceptance check 9: marks saved in airplane mode are stored after reconnecting', async ({
  backend,
  openApp,
}) => {
  const records = await createClass(backend, { studentNames: STUDENT_NAMES });
  const page = await openDashboard(openApp, records);
  await page.context().setOffline(true);
  await takeRegister(page);
  await expect(getSyncChip(page)).toBeVisible();
  await pollStoredMarks(backend, records).toEqual({ Aarav: null, Diya: null, Kabir: null });

  await page.context().setOffline(false);
  await expect(getSyncChip(page)).toBeHidden();
  await pollStoredMarks(backend, records).toEqual(EXPECTED_MARKS);
  await expect(getToggle(page, 'Diya: Absent')).toBeChecked();
});

test('offline, the toast of a save leaves the pending sync chip in view', async ({
  backend,
  openApp,
}) => {
  const page = await openDashboard(
    openApp,
    await createClass(backend, { studentNames: STUDENT_NAMES }),
  );
  await page.context().setOffline(true);
  await takeRegister(page);
  const toastBox = await page.getByRole('status').boundingBox();
  const chipBox = await getSyncChip(page).boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(chipBox.y + chipBox.height);
});

test('acceptance check 9: queued marks survive a restart while the API is unreachable', async ({
  backend,
  openApp,
}) => {
  const records = await createClass(backend, { studentNames: STUDENT_NAMES });
  const page = await openDashboard(openApp, records);
  const unblockApi = await blockApi(page, backend);
  await takeRegister(page);

  await page.goto('/');
  await expect(getSyncChip(page)).toBeVisible();
  await expect(getSession(page)).toContainText('2 of 3 attended');
  await page.goto(`/month-register/${records.batch.id}`);
  await getButton(page, /^Diya; 0% · 0 of 1/).click();
  await expect(getText(page, 'Attended 0 of 1 class')).toBeVisible();

  await unblockApi();
  await expect(getSyncChip(page)).toBeHidden();
  await pollStoredMarks(backend, records).toEqual(EXPECTED_MARKS);
});

test('a register opens offline on a day and in a month that began after the last fetch', async ({
  backend,
  openApp,
}) => {
  const [sundayEvening, mondayAfternoon] = [
    '2026-05-31T20:00:00+05:30',
    '2026-06-01T16:00:00+05:30',
  ];
  backend.setTime(sundayEvening);
  const records = await createClass(backend, { studentNames: STUDENT_NAMES, days: [1] });
  const page = await openDashboard(openApp, records, { deviceTime: sundayEvening });
  await expect(getText(page, 'No classes today')).toBeVisible();

  const unblockApi = await blockApi(page, backend);
  backend.setTime(mondayAfternoon);
  await page.clock.setSystemTime(mondayAfternoon);
  await page.reload();
  await takeRegister(page);
  await unblockApi();
  await pollStoredMarks(backend, records).toEqual(EXPECTED_MARKS);
});

test('holidays and notifications that were never opened are readable offline', async ({
  backend,
  openApp,
}) => {
  const page = await openDashboard(openApp, await createClass(backend));
  await waitForCachedKeys(page, ['"holidays"', '"feed"']);
  await blockApi(page, backend);

  await getButton(page, 'All registers').click();
  await getButton(page, 'Holidays').click();
  await expect(getText(page, 'No holidays yet')).toBeVisible();
  await page.goto('/notifications');
  await expect(getText(page, 'No notifications yet')).toBeVisible();
});

test('a register’s history that was never opened is readable offline', async ({
  backend,
  openApp,
}) => {
  const records = await createClass(backend);
  const today = getToday(backend.context, records.listing.timeZone);
  for (const mark of ['absent', 'late'])
    await saveMark(records.provider, records.enrolment, today, mark);
  const page = await openDashboard(openApp, records);
  await page.context().setOffline(true);

  await getSession(page).click();
  await getButton(page, 'More actions').click();
  await getButton(page, /^History/).click();
  await expect(getText(page, 'Was absent, now late')).toBeVisible();
});

test('marks queued before a 401 are stored after the next sign-in', async ({
  backend,
  openApp,
}) => {
  const records = await createClass(backend, { studentNames: STUDENT_NAMES });
  const { email } = records.provider.user;
  const phoneSession = await createUserClient(backend, email);
  const page = await openDashboard(openApp, { provider: phoneSession });
  await page.context().setOffline(true);
  await takeRegister(page);
  await phoneSession.post('/auth/sign-out');
  await page.context().setOffline(false);

  await getButton(page, 'Continue with e-mail').click();
  await submitEmailCode(page, backend, email);
  await pollStoredMarks(backend, records).toEqual(EXPECTED_MARKS);
});

test('unsaved marks survive a restart in the middle of a register', async ({
  backend,
  openApp,
}) => {
  const { provider, batch } = await createClass(backend, { studentNames: STUDENT_NAMES });
  const page = await openApp({ as: provider, path: `/attendance/${batch.id}` });
  await getToggle(page, 'Kabir: Late').click();
  await expect(getToggle(page, 'Kabir: Late')).toBeChecked();
  await page.reload();
  await expect(getToggle(page, 'Kabir: Late')).toBeChecked();
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('a cancelled class shows on the parent’s calendar, with the reason', async ({
  backend,
  openApp,
}) => {
  const { provider, batch, parent } = await createClassWithParent(backend);
  const tutorPage = await openApp({ as: provider, path: `/attendance/${batch.id}` });
  await getButton(tutorPage, 'More actions').click();
  await getButton(tutorPage, 'Cancel this class').click();
  await getField(tutorPage, 'Message to students').fill('Power cut');
  await getButton(tutorPage, 'Cancel class').click();
  await expect(getButton(tutorPage, 'Restore this class')).toBeVisible();

  const parentPage = await openApp({ as: parent, path: '/my-classes' });
  await expect(getText(parentPage, /^Next: tomorrow/)).toBeVisible();
  await getButton(parentPage, 'Calendar').click();
  await expect(getText(parentPage, /Power cut/)).toBeVisible();
});
