import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { adjustFeeList, buildFeeList } from '@chalklane/common/fees/lists';
import fc from 'fast-check';
import { createBatch, enrolStudent } from '../../../test/factories/batches.js';
import { createFee, createFeeParties, payFee } from '../../../test/factories/fees.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const SEED = Number(process.env.SEED ?? 20270111);
const FEE_AMOUNT = 1000;

const amountArbitrary = fc.integer({ min: 1, max: 6 }).map((hundreds) => hundreds * 100);

const stepArbitrary = fc.record({
  action: fc.constantFrom('paid', 'paid', 'discount', 'waive', 'revert', 'revert', 'repeat'),
  amount: amountArbitrary,
  discount: fc.constantFrom(0, 0, 100),
  targetIndex: fc.nat(),
  copyCount: fc.integer({ min: 1, max: 2 }),
  hasIdempotencyKey: fc.boolean(),
});

/** Sends the steps to one record, and tracks the expected amounts without the code under test. */
const createFeeModel = (provider, fee) => {
  const credits = [];
  const acceptedRequests = [];

  const sumCredits = (property) =>
    credits.reduce((sum, credit) => sum + (credit.isReverted ? 0 : (credit[property] ?? 0)), 0);

  const getExpectedAmounts = () => {
    const [paid, discounted, waived] = ['paid', 'discounted', 'waived'].map(sumCredits);
    return { paid, discounted, waived, balance: FEE_AMOUNT - paid - discounted - waived };
  };

  const sendCopies = async ({ action, body, key }, step, expectedStatus) => {
    const headers = step.hasIdempotencyKey ? { 'Idempotency-Key': key } : {};
    const responses = await Promise.all(
      Array.from({ length: step.copyCount }, () =>
        provider.request('POST', `/fees/${fee.id}/${action}`, { body, headers }),
      ),
    );
    for (const { status } of responses) assert.equal(status, expectedStatus);
    if (expectedStatus === 200) acceptedRequests.push({ action, body, key });
  };

  const addCredit = async (step) => {
    const { action, amount, discount } = step;
    const { balance } = getExpectedAmounts();
    const amounts = {
      paid: { paid: amount, discounted: discount },
      discount: { discounted: amount },
      waive: { waived: balance },
    }[action];
    const total = Object.values(amounts).reduce((sum, value) => sum + value);
    const isAllowed = balance > 0 && total <= balance;
    const body = { id: randomUUID(), amount, discount };
    await sendCopies({ action, body, key: randomUUID() }, step, isAllowed ? 200 : 409);
    if (isAllowed) credits.push({ id: body.id, ...amounts });
  };

  const revertCredit = async (step) => {
    const credit = credits[step.targetIndex % credits.length];
    if (!credit) return;
    const body = { creditId: credit.id };
    await sendCopies({ action: 'revert', body, key: randomUUID() }, step, 200);
    credit.isReverted = true;
  };

  const repeatRequest = async (step) => {
    const request = acceptedRequests[step.targetIndex % acceptedRequests.length];
    if (request) await sendCopies(request, step, 200);
  };

  const stepHandlers = { revert: revertCredit, repeat: repeatRequest };
  return { getExpectedAmounts, runStep: (step) => (stepHandlers[step.action] ?? addCredit)(step) };
};

test('amount = paid + discounted + waived + balance, and nothing counts twice, in any order', async () => {
  const { provider, batch } = await createFeeParties(backend);
  await provider.patch(`/batches/${batch.id}`, { capacity: 500 });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 16 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const enrolment = await enrolStudent(provider, batch);
    const model = createFeeModel(
      provider,
      await createFee(provider, enrolment, { amount: FEE_AMOUNT }),
    );
    for (const step of steps) {
      await model.runStep(step);
      const { items, totals } = await provider.get(`/fees?studentId=${enrolment.studentId}`);
      const [{ amount, paidAmount, discountedAmount, waivedAmount, balance }] = items;
      assert.equal(paidAmount + discountedAmount + waivedAmount + balance, amount);
      assert.deepEqual(
        { paid: paidAmount, discounted: discountedAmount, waived: waivedAmount, balance },
        model.getExpectedAmounts(),
      );
      assert.deepEqual([totals[0].collected, totals[0].due], [paidAmount, balance]);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('the lists that the app derives and adjusts equal the server’s', async () => {
  backend.setTime('2027-01-15T06:00:00Z');
  const { provider, listing, batch, enrolment, today } = await createFeeParties(backend);
  const otherBatch = await createBatch(provider, listing, { name: 'Science' });
  const enrolments = [
    enrolment,
    await enrolStudent(provider, batch, { studentName: 'श्रेया जोशी' }),
    await enrolStudent(provider, otherBatch, { studentName: 'aadhya Sharma' }),
  ];
  const fetchList = (filters) =>
    provider.get(`/fees?${new URLSearchParams({ ...filters, pageSize: 100 })}`);

  const filtersArbitrary = fc.record({
    status: fc.constantFrom('unpaid', 'due', 'overdue', 'paid'),
    batchId: fc.constantFrom(batch.id, otherBatch.id),
    studentId: fc.constant(enrolment.studentId),
    month: fc.constantFrom('2026-12', '2027-01'),
    q: fc.constantFrom('SHARMA', 'जोशी'),
  });
  const caseArbitrary = fc.record({
    filterValues: filtersArbitrary,
    filterNames: fc.subarray(['status', 'batchId', 'studentId', 'month', 'q'], { maxLength: 3 }),
    enrolment: fc.constantFrom(...enrolments),
    dueDate: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-15', '2027-02-01'),
    payment: fc.record({
      amount: fc.constantFrom(400, FEE_AMOUNT),
      paidAt: fc.constantFrom('2026-12-31', '2027-01-01'),
    }),
  });
  const property = fc.asyncProperty(caseArbitrary, async (testCase) => {
    const { filterNames, filterValues, dueDate, payment } = testCase;
    const filters = Object.fromEntries(filterNames.map((name) => [name, filterValues[name]]));
    const before = await createFee(provider, testCase.enrolment, { amount: FEE_AMOUNT, dueDate });
    const earlierList = await fetchList(filters);
    const after = await payFee(provider, before, payment);

    const expectedList = await fetchList(filters);
    const allFees = (await fetchList({})).items;
    assert.deepEqual(adjustFeeList(earlierList, [{ before, after }], filters), expectedList);
    assert.deepEqual(buildFeeList(allFees, [{ ...listing, today }], filters), expectedList);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
