import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@chalklane/common/durations';
import { enrolStudent } from '../factories/batches.js';
import { createFee, createFeeParties, createPartiesWithFee, payFee } from '../factories/fees.js';
import { waitForCachedKeys } from '../support/deviceCache.js';
import { expect, test } from '../support/fixtures.js';
import { extractPdfText } from '../support/pdf.js';
import { getButton, getField, getText, openTab, pressButtons } from '../support/screen.js';

const getFigure = (page, name) => page.getByRole('group', { name, exact: true });

/** Goes offline once the fees and the rosters have been fetched ahead. */
const goOffline = async (page) => {
  await waitForCachedKeys(page, ['"unpaid"', '"paid"', '"waived"', '"roster"', '"own"']);
  await page.context().setOffline(true);
  await getText(page, /^Offline$/).waitFor();
};

const recordPartPayment = async (page, amountText) => {
  await getButton(page, 'Mark paid: Aarav Sharma').click();
  await getField(page, 'Amount received').fill(amountText);
  await page.getByRole('radio', { name: 'Part payment' }).click();
  await getButton(page, 'Save payment').click();
};

test('acceptance check 10: after the daily job, yesterday’s due is overdue and on the Dashboard', async ({
  backend,
  openApp,
}) => {
  backend.setTime(new Date(Date.now() - DAY_MS));
  const { provider, enrolment, today: yesterday } = await createFeeParties(backend);
  const fee = await createFee(provider, enrolment, { dueDate: yesterday });
  expect(fee.status).toBe('due');

  backend.setTime(new Date());
  await backend.runJob('markOverdueFees');

  expect((await provider.get(`/fees/${fee.id}`)).status).toBe('overdue');
  const page = await openApp({ as: provider });
  await getButton(page, '1 overdue fee').click();
  await expect(page.getByRole('radio', { name: 'Overdue · 1' })).toBeChecked();
  await expect(getText(page, '1 day overdue')).toBeVisible();
});

test('a due is created and paid offline, in a list that was never opened', async ({
  backend,
  openApp,
}) => {
  const { provider, batch } = await createPartiesWithFee(backend);
  await enrolStudent(provider, batch, { studentName: 'Diya Rao' });
  const page = await openApp({ as: provider });
  await goOffline(page);

  await openTab(page, 'Fees');
  await expect(getText(page, 'Aarav Sharma')).toBeVisible();
  await getButton(page, 'Add a due').click();
  await page.getByRole('combobox', { name: 'Student' }).selectOption({ label: 'Diya Rao' });
  await getField(page, 'Amount').fill('Rs. 2500/-');
  await getButton(page, 'Add due').click();
  await getButton(page, 'Mark paid: Diya Rao').click();
  await page.getByRole('radio', { name: 'UPI' }).click();
  await getButton(page, 'Save payment').click();
  await expect(getButton(page, '2 pending sync')).toBeVisible();
  await expect(getFigure(page, /^Collected in \w+: ₹2,500$/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(getButton(page, /pending sync/)).toBeHidden();
  expect((await provider.get('/fees?q=Diya')).items).toMatchObject([
    { status: 'paid', paidAmount: 250000, method: 'upi', credits: [{ receiptNumber: 1 }] },
  ]);
  await expect(getFigure(page, /^Collected in \w+: ₹2,500$/)).toBeVisible();
});

test('a part payment shows the same balance to both sides, with a receipt', async ({
  backend,
  openApp,
}) => {
  const { provider, learner } = await createPartiesWithFee(backend);
  const providerPage = await openApp({ as: provider, path: '/fees' });
  await recordPartPayment(providerPage, '800');
  await expect(getFigure(providerPage, 'Due: ₹1,200')).toBeVisible();
  await expect(getButton(providerPage, /pending sync/)).toBeHidden();

  const learnerPage = await openApp({ as: learner, path: '/my-classes' });
  await expect(getText(learnerPage, 'Fees due: ₹1,200')).toBeVisible();
  const downloadPromise = learnerPage.waitForEvent('download');
  await getButton(learnerPage, 'Receipt 0001').click();
  const receiptBytes = await readFile(await (await downloadPromise).path());
  expect(await extractPdfText(receiptBytes)).toMatch(/₹800.*Balance ₹1,200/s);
});

test('an offline payment that another device has already recorded needs attention', async ({
  backend,
  openApp,
}) => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const page = await openApp({ as: provider, path: '/fees' });
  await goOffline(page);
  await recordPartPayment(page, '800');
  await payFee(provider, fee);

  await page.context().setOffline(false);
  await expect(getFigure(page, /^Collected in \w+: ₹2,000$/)).toBeVisible();
  await getButton(page, '1 needs attention').click();
  await expect(getText(page, 'This fee is already settled')).toBeVisible();
});

test('a monthly fee that is set from the Dashboard raises each student’s due', async ({
  backend,
  openApp,
}) => {
  const { provider, batch } = await createFeeParties(backend);
  await enrolStudent(provider, batch, { studentName: 'Diya Rao' });
  const page = await openApp({ as: provider });
  await getButton(page, /Set a monthly fee/).click();
  await getField(page, 'Fee per month').fill('2,500');
  await getButton(page, 'Set a student’s amount').click();
  await getField(page, 'Their fee per month').fill('1800');
  await getButton(page, 'Set amount').click();
  await getButton(page, 'Start monthly fee').click();
  await openTab(page, 'Fees');
  await expect(getFigure(page, 'Due: ₹4,300')).toBeVisible();
});

test('a monthly fee that starts with the next month raises no due now', async ({
  backend,
  openApp,
}) => {
  const { provider, batch } = await createFeeParties(backend);
  const page = await openApp({ as: provider, path: `/monthly-fees/${batch.id}` });
  await page.getByRole('radiogroup', { name: 'First month' }).getByRole('radio').last().click();
  await getButton(page, 'Start monthly fee').click();
  await expect.poll(async () => (await provider.get('/monthly-fees')).items).toHaveLength(1);
  expect((await provider.get('/fees')).items).toEqual([]);
});

test('a discount lowers the balance until it is reverted', async ({ backend, openApp }) => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const page = await openApp({ as: provider, path: `/fees/${fee.id}` });
  await pressButtons(page, ['More actions', /^Give a discount/]);
  await getField(page, 'Amount to take off').fill('500');
  await getButton(page, 'Give discount').click();
  await expect(getFigure(page, 'Balance: ₹1,500')).toBeVisible();
  await pressButtons(page, ['Revert', 'Revert discount']);
  await expect(getFigure(page, 'Balance: ₹2,000')).toBeVisible();
});

test('a due is waived from its menu', async ({ backend, openApp }) => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const page = await openApp({ as: provider, path: `/fees/${fee.id}` });
  await pressButtons(page, ['More actions', /^Waive the balance/, 'Waive']);
  await expect.poll(() => provider.get(`/fees/${fee.id}`)).toMatchObject({ status: 'waived' });
});
