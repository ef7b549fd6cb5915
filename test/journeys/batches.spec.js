import {
  createBatch,
  createProviderWithBatch,
  enrolLearner,
  enrolStudent,
  listRoster,
} from '../factories/batches.js';
import { createThread } from '../factories/leads.js';
import { createPublishedListing } from '../factories/listings.js';
import { createLearner, createProvider } from '../factories/users.js';
import { buildWorkbook } from '../factories/workbooks.js';
import { waitForCachedKeys } from '../support/deviceCache.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getField, getText, pickDateTime, pressButtons } from '../support/screen.js';

test.afterEach(({ backend }) => {
  backend.context.pushGateway = null;
});

test('acceptance check 8: converting a lead into a full batch is blocked with a capacity message', async ({
  backend,
  openApp,
}) => {
  const { provider, listing, lead } = await createThread(backend, { studentName: 'Diya' });
  await enrolStudent(
    provider,
    await createBatch(provider, listing, { name: 'Morning', capacity: 1 }),
  );
  await createBatch(provider, listing, { name: 'Evening' });
  const getLeadStatus = async () => (await provider.get(`/leads/${lead.id}`)).status;
  const page = await openApp({ as: provider, path: `/leads/${lead.id}/convert` });

  await page.getByRole('radio', { name: /Morning.*Full/ }).click();
  await getButton(page, 'Add to batch').click();
  await expect(page.getByRole('alert')).toContainText('Morning is full: its capacity is 1 student');
  expect(await getLeadStatus()).toBe('new');

  await page.getByRole('radio', { name: /Evening.*30 seats free/ }).click();
  await getButton(page, 'Add to batch').click();
  await expect(getText(page, 'Diya added to Evening')).toBeVisible();
  expect(await getLeadStatus()).toBe('converted');
});

test('a lead joins a batch that is added during its conversion', async ({ backend, openApp }) => {
  const { provider, listing, lead } = await createThread(backend, { studentName: 'Diya' });
  await enrolStudent(provider, await createBatch(provider, listing, { capacity: 1 }));
  const page = await openApp({ as: provider, path: `/leads/${lead.id}/convert` });

  await getButton(page, 'Add a batch').click();
  await getField(page, 'Batch name').fill('Weekend');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await getButton(page, 'Create batch').click();
  await expect(page.getByRole('radio', { name: /Weekend/ })).toBeChecked();
  await getButton(page, 'Add to batch').click();

  await expect(getText(page, 'Diya added to Weekend')).toBeVisible();
});

test('a tutor creates a batch and moves 60 students over from a workbook', async ({
  backend,
  openApp,
}) => {
  const provider = await createProvider(backend);
  await createPublishedListing(backend, provider);
  const rows = Array.from({ length: 60 }, (_, index) => [`Student ${index}`, 9845012300 + index]);
  const buffer = await buildWorkbook({
    Sheet1: [['My students'], ['Name', 'Mobile no.'], ...rows],
  });
  const page = await openApp({ as: provider, path: '/batches' });

  await getButton(page, 'Add a batch').click();
  await getField(page, 'Batch name').fill('Class 10 evening');
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await getButton(page, 'Create batch').click();
  await getButton(page, 'Import a list').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a file/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'students.xlsx', mimeType: 'application/zip', buffer });
  await getButton(page, 'Raise the capacity to 60').click();
  await getButton(page, 'Add 60 students').click();

  await expect(getText(page, '60 of 60 seats taken')).toBeVisible();
  await expect(getButton(page, /Student 0 \+91 98450 12300/)).toBeVisible();
});

test('a parent connects to a student by the invite’s code', async ({ backend, openApp }) => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const parent = await createLearner(backend);
  const providerPage = await openApp({ as: provider, path: `/batches/${batch.id}` });
  await getButton(providerPage, 'Add student').click();
  await getField(providerPage, 'Student’s name').fill('Diya Rao');
  await getButton(providerPage, 'Add to batch').click();
  await getButton(providerPage, /Diya Rao Joined/).click();
  await getButton(providerPage, 'Invite to the app').click();
  const code = await getText(providerPage, /^\w{4}-\w{4}$/).textContent();

  const parentPage = await openApp({ as: parent, path: `/join/${code}` });
  await getButton(parentPage, 'Join class').click();
  await expect(getText(parentPage, 'You now see Diya Rao’s attendance')).toBeVisible();
  expect((await listRoster(provider, batch))[0].learnerId).toBe(parent.user.id);
});

test('a student who was never opened is found and opened offline', async ({ backend, openApp }) => {
  const { provider, batch } = await createProviderWithBatch(backend);
  await enrolStudent(provider, batch);
  await enrolStudent(provider, batch, { studentName: 'Diya Rao', studentPhone: '9845012345' });
  const page = await openApp({ as: provider, path: '/batches' });
  await waitForCachedKeys(page, ['"roster"']);
  await page.context().setOffline(true);

  await getButton(page, 'Students').click();
  await getField(page, 'Search by name or phone').fill('98450');
  await expect(getButton(page, /Aarav Sharma/)).toBeHidden();
  await getButton(page, /Diya Rao/).click();
  await expect(getText(page, '+91 98450 12345')).toBeVisible();
});

test('an update reaches a learner while the push gateway is failing', async ({
  backend,
  openApp,
}) => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const parent = await createLearner(backend);
  await enrolLearner(provider, batch, parent);
  const refusedTitles = [];
  backend.context.pushGateway = {
    async send(_userIds, title) {
      refusedTitles.push(title);
      throw new Error('The gateway is down');
    },
  };

  const providerPage = await openApp({ as: provider, path: '/notify' });
  await expect(getText(providerPage, '20 sends left today')).toBeVisible();
  await getField(providerPage, 'Title').fill('Test on Friday');
  await getField(providerPage, 'Message').fill('Revise chapter 8.');
  await getButton(providerPage, 'Send').click();
  await expect(getText(providerPage, 'Read by 0 of 1 family')).toBeVisible();
  await expect.poll(() => refusedTitles).toContain('Test on Friday');

  const parentPage = await openApp({ as: parent, path: '/updates' });
  await expect(getText(parentPage, 'Revise chapter 8.')).toBeVisible();
  await expect.poll(async () => (await provider.get('/updates')).items[0].readCount).toBe(1);
});

test('moving a batch’s start time keeps its length', async ({ backend, openApp }) => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const page = await openApp({ as: provider, path: `/batches/${batch.id}` });
  await pressButtons(page, ['More actions', /^Edit batch/]);
  await pickDateTime(page, 'Starts', '07:00');
  await getButton(page, /^Save/).click();
  await expect(getText(page, '7:00 – 8:30 am')).toBeVisible();
});

test('a student who is marked as left can rejoin', async ({ backend, openApp }) => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const { studentId } = await enrolStudent(provider, batch, { joinedAt: '2026-06-01' });
  const page = await openApp({ as: provider, path: `/students/${studentId}` });
  await pressButtons(page, [/^Actions for/, /^Mark as left/]);
  await pickDateTime(page, 'Last day', '2026-06-10');
  await getButton(page, 'Mark as left').click();
  await getText(page, '10 Jun 2026').waitFor();
  await pressButtons(page, [/^Actions for/, 'Rejoin']);
  await getButton(page.getByRole('dialog', { name: 'Rejoin' }), /^(Rejoin|Add)/).click();
  await expect
    .poll(async () => (await listRoster(provider, batch)).map(({ status }) => status).sort())
    .toEqual(['active', 'left']);
});
