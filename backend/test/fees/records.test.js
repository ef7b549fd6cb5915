import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftDate } from '@chalklane/common/dates';
import { DAY_MS, MINUTE_MS } from '@chalklane/common/durations';
import { enrolStudent } from '../../../test/factories/batches.js';
import {
  createFee,
  createFeeParties,
  createPartiesWithFee,
  payFee,
} from '../../../test/factories/fees.js';
import { createLearner, createProvider } from '../../../test/factories/users.js';
import { extractPdfText } from '../../../test/support/pdf.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const getErrorCode = async (client, method, path, body) =>
  (await client.request(method, path, { body })).body.error?.code;

const revertFirstCredit = (provider, fee) =>
  provider.request('POST', `/fees/${fee.id}/revert`, { body: { creditId: fee.credits[0].id } });

const requestReceipt = (client, credit) =>
  client.request('GET', `/payments/${credit.id}/receipt.pdf`);

test('a new due has the listing’s currency and its amount as the balance', async () => {
  const { fee } = await createPartiesWithFee(backend);
  assert.deepEqual(
    [fee.status, fee.currency, fee.balance, fee.paidAt, fee.method, fee.note],
    ['due', 'INR', 200000, null, null, null],
  );
});

test('paying the balance marks the record paid, with the method and date', async () => {
  const { provider, fee, today } = await createPartiesWithFee(backend);
  const paidAt = shiftDate(today, -2);
  const paidFee = await payFee(provider, fee, { method: 'upi', paidAt });
  assert.deepEqual([paidFee.status, paidFee.method, paidFee.paidAt], ['paid', 'upi', paidAt]);
});

test('₹2,000 due and ₹800 paid: both sides see ₹1,200', async () => {
  const { provider, learner, fee } = await createPartiesWithFee(backend);
  assert.equal((await payFee(provider, fee, { amount: 80000 })).balance, 120000);
  const { items, balances } = await learner.get('/my/fees');
  assert.equal(items[0].balance, 120000);
  assert.deepEqual(balances, [{ currency: 'INR', amount: 120000 }]);
});

test('₹3,000 due, ₹500 discount and ₹1,000 paid: ₹1,500 owed and ₹1,000 collected', async () => {
  const { provider, fee } = await createPartiesWithFee(backend, { amount: 300000 });
  await provider.post(`/fees/${fee.id}/discount`, { amount: 50000 });
  await payFee(provider, fee, { amount: 100000 });
  const [{ due, collected }] = (await provider.get('/fees')).totals;
  assert.deepEqual({ due, collected }, { due: 150000, collected: 100000 });
});

test('more than the balance is refused', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const { status, body } = await provider.request('POST', `/fees/${fee.id}/paid`, {
    body: { amount: 200001 },
  });
  assert.equal(status, 409);
  assert.equal(body.error.message, 'That is more than the balance of ₹2,000');
});

test('of five racing payments of the whole balance, one is recorded', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const errorCodes = await Promise.all(
    Array.from({ length: 5 }, () =>
      getErrorCode(provider, 'POST', `/fees/${fee.id}/paid`, { amount: 200000 }),
    ),
  );
  assert.deepEqual(errorCodes.filter(Boolean), Array(4).fill('already_settled'));
  assert.equal((await provider.get(`/fees/${fee.id}`)).credits.length, 1);
});

test('the listing’s zone decides which payment date is in the future', async () => {
  backend.setTime('2027-01-10T23:45:00Z');
  const { provider, fee } = await createPartiesWithFee(backend);
  const payOn = (paidAt) =>
    getErrorCode(provider, 'POST', `/fees/${fee.id}/paid`, { amount: 100, paidAt });
  assert.equal(await payOn('2027-01-11'), undefined);
  assert.equal(await payOn('2027-01-12'), 'future_date');
});

test('a waiver takes the balance that a part payment left', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  await payFee(provider, fee, { amount: 80000 });
  const { status, paidAmount, waivedAmount } = await provider.post(`/fees/${fee.id}/waive`, {});
  assert.deepEqual([status, paidAmount, waivedAmount], ['waived', 80000, 120000]);
});

test('reverting a payment also reverts the discount that came with it', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const paidFee = await payFee(provider, fee, { amount: 150000, discount: 50000 });
  assert.equal(paidFee.status, 'paid');
  const { body } = await revertFirstCredit(provider, paidFee);
  assert.deepEqual([body.status, body.balance, body.paidAt], ['due', 200000, null]);
});

test('the seven days to revert count from the recording, not from the payment’s date', async () => {
  const { provider, fee, today } = await createPartiesWithFee(backend);
  const paidFee = await payFee(provider, fee, { paidAt: shiftDate(today, -30) });
  await backend.advanceTime(7 * DAY_MS - MINUTE_MS);
  assert.equal((await revertFirstCredit(provider, paidFee)).body.status, 'due');
});

test('a payment cannot be reverted after seven days', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const paidFee = await payFee(provider, fee);
  await backend.advanceTime(7 * DAY_MS + MINUTE_MS);
  assert.equal((await revertFirstCredit(provider, paidFee)).body.error.code, 'revert_expired');
});

test('moving the due date forward makes an overdue record due again', async () => {
  const { provider, fee, today } = await createPartiesWithFee(backend, { dueDate: '2020-01-05' });
  assert.equal(fee.status, 'overdue');
  assert.equal((await provider.patch(`/fees/${fee.id}`, { dueDate: today })).status, 'due');
});

test('the amount cannot be corrected to less than is settled', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  await payFee(provider, fee, { amount: 80000 });
  const errorCode = await getErrorCode(provider, 'PATCH', `/fees/${fee.id}`, { amount: 79999 });
  assert.equal(errorCode, 'below_settled');
});

test('a due can be removed only once its payments are reverted', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const paidFee = await payFee(provider, fee, { amount: 80000 });
  assert.equal(await getErrorCode(provider, 'DELETE', `/fees/${fee.id}`), 'has_payments');
  await revertFirstCredit(provider, paidFee);
  await provider.delete(`/fees/${fee.id}`);
  assert.deepEqual((await provider.get('/fees')).items, []);
});

test('dues for a whole batch are created once, however often they are sent', async () => {
  const { provider, batch, enrolment, today } = await createFeeParties(backend);
  const dues = [enrolment, await enrolStudent(provider, batch)].map(({ id }) => ({
    id: randomUUID(),
    enrolmentId: id,
  }));
  const sendDues = () => provider.post('/fees/bulk', { dues, amount: 50000, dueDate: today });
  await Promise.all([sendDues(), sendDues()]);
  assert.equal((await provider.get('/fees')).totals[0].due, 100000);
});

test('dues that include another provider’s student are all refused', async () => {
  const { provider, enrolment, today } = await createFeeParties(backend);
  const otherEnrolment = (await createFeeParties(backend)).enrolment;
  const dues = [enrolment, otherEnrolment].map(({ id }) => ({ id: randomUUID(), enrolmentId: id }));
  const body = { dues, amount: 50000, dueDate: today };
  assert.equal(await getErrorCode(provider, 'POST', '/fees/bulk', body), 'not_found');
  assert.deepEqual((await provider.get('/fees')).items, []);
});

test('the id of another record or payment is refused', async () => {
  const other = await createPartiesWithFee(backend);
  const [payment] = (await payFee(other.provider, other.fee)).credits;
  const { provider, enrolment, fee, today } = await createPartiesWithFee(backend);
  const newFee = { id: other.fee.id, enrolmentId: enrolment.id, amount: 100, dueDate: today };
  assert.equal(await getErrorCode(provider, 'POST', '/fees', newFee), 'duplicate_id');
  assert.equal(
    await getErrorCode(provider, 'POST', `/fees/${fee.id}/paid`, { id: payment.id, amount: 100 }),
    'duplicate_id',
  );
});

test('a due that was typed in another currency than the listing’s is refused', async () => {
  const { provider, enrolment, today } = await createFeeParties(backend);
  const newFee = { enrolmentId: enrolment.id, amount: 3000, dueDate: today, currency: 'JPY' };
  assert.equal(await getErrorCode(provider, 'POST', '/fees', newFee), 'currency_changed');
});

test('a record and its receipt are not found by another provider or learner', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const [payment] = (await payFee(provider, fee)).credits;
  for (const stranger of [await createProvider(backend), await createLearner(backend)]) {
    assert.equal(await getErrorCode(stranger, 'GET', `/fees/${fee.id}`), 'not_found');
    assert.equal((await requestReceipt(stranger, payment)).status, 404);
  }
});

test('neither the learner nor another provider can change a record', async () => {
  const { learner, fee } = await createPartiesWithFee(backend);
  for (const client of [learner, await createProvider(backend)]) {
    assert.equal(await getErrorCode(client, 'POST', `/fees/${fee.id}/waive`, {}), 'not_found');
    assert.equal(await getErrorCode(client, 'DELETE', `/fees/${fee.id}`), 'not_found');
  }
});

test('concurrent payments get consecutive receipt numbers', async () => {
  const { provider, enrolment } = await createFeeParties(backend);
  const paidFees = await Promise.all(
    Array.from({ length: 5 }, async () => payFee(provider, await createFee(provider, enrolment))),
  );
  assert.deepEqual(paidFees.map(({ credits }) => credits[0].receiptNumber).sort(), [1, 2, 3, 4, 5]);
});

test('a reverted payment has no receipt, and its number is not used again', async () => {
  const { provider, learner, fee } = await createPartiesWithFee(backend);
  await revertFirstCredit(provider, await payFee(provider, fee));
  const [revertedPayment] = (await payFee(provider, fee)).credits;
  assert.equal((await requestReceipt(provider, revertedPayment)).status, 404);
  const { items } = await learner.get('/my/payments');
  assert.deepEqual(
    items.map(({ receiptNumber }) => receiptNumber),
    [2],
  );
});

test('the learner’s receipt shows the balance after that payment, also after a later one', async () => {
  const { provider, learner, fee } = await createPartiesWithFee(backend);
  const partPaidFee = await payFee(provider, fee, { amount: 80000, method: 'upi' });
  await payFee(provider, partPaidFee);
  const text = await extractPdfText((await requestReceipt(learner, partPaidFee.credits[0])).bytes);
  assert.match(text, /No\. 0001.*Bright Minds Tuition.*₹800.*UPI.*Aarav Sharma.*Balance ₹1,200/s);
});

test('a receipt does not show a private address', async () => {
  const address = '42 Rose Villa, 5th Block, Koramangala, Bengaluru 560095';
  const { provider, enrolment } = await createFeeParties(backend, {
    address,
    addressPrivate: true,
  });
  const [payment] = (await payFee(provider, await createFee(provider, enrolment))).credits;
  const text = await extractPdfText((await requestReceipt(provider, payment)).bytes);
  assert.match(text, /Koramangala/);
  assert.doesNotMatch(text, /Rose Villa/);
});
