import { randomUUID } from 'node:crypto';
import { getToday } from '@chalklane/backend/platform/clock';
import { formatMonth, getMonth, shiftDate, shiftMonth } from '@chalklane/common/dates';
import { applyFeeChange, buildFee } from '@chalklane/common/fees/record';
import { createRandom } from '../random.js';

const MONTH_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const TUTOR_AMOUNTS = [250000, 220000, 200000, 250000, 180000];
const INSTITUTE_AMOUNTS = [650000, 600000, 350000, 150000];
const DUE_DAYS = [5, 5, 10, 10, 15];
const SIBLING_DISCOUNT = 30000;
const METHODS = ['upi', 'upi', 'upi', 'cash', 'cash', 'bank'];

const clampDate = (date, earliest, latest) => [earliest, date, latest].sort()[1];

const buildMonthlyFees = ({ batches, tutorListing }) =>
  batches.map((batch) => {
    const index = batches.filter(({ listingId }) => listingId === batch.listingId).indexOf(batch);
    const amounts = batch.listingId === tutorListing.id ? TUTOR_AMOUNTS : INSTITUTE_AMOUNTS;
    return {
      batch,
      amount: amounts[index % amounts.length],
      dueDay: DUE_DAYS[index % DUE_DAYS.length],
    };
  });

const buildDue = (enrolment, terms, today) => {
  const { id: enrolmentId, listingId, batchId, studentId, studentName } = enrolment;
  const fields = {
    enrolmentId,
    listingId,
    batchId,
    studentId,
    sortName: studentName.toLowerCase(),
  };
  return buildFee({ id: randomUUID(), currency: 'INR', ...fields, ...terms }, today);
};

const buildMonthlyDues = (enrolment, { amount, dueDay }, today) =>
  MONTH_OFFSETS.map((offset) => shiftMonth(getMonth(today), offset))
    .filter((month) => month >= getMonth(enrolment.joinedAt))
    .filter((month) => !enrolment.leftAt || month <= getMonth(enrolment.leftAt))
    .map((month) => {
      const dueDate = [`${month}-${String(dueDay).padStart(2, '0')}`, enrolment.joinedAt].sort()[1];
      const terms = { month, amount, dueDate, note: `${formatMonth(month)} fee` };
      return buildDue(enrolment, terms, today);
    });

/** Most dues are paid around their date; a few are paid in part, discounted, waived or left. */
const settleAtRandom = (random, fee, { now, today }) => {
  const nearDueDate = shiftDate(fee.dueDate, random.getInteger(-4, 4));
  const paidAt = clampDate(nearDueDate, `${fee.month}-01`, today);
  const time = { now: paidAt === today ? now : `${paidAt}T12:30:00.000Z`, today };
  const payment = { type: 'pay', id: randomUUID(), method: random.pickOne(METHODS), paidAt };
  const unpaidShare = { [getMonth(today)]: 0.2, [shiftMonth(getMonth(today), -1)]: 0.04 }[
    fee.month
  ];

  if (fee.dueDate >= today && random.getBoolean(0.4)) return fee;
  if (random.getBoolean(unpaidShare ?? 0)) {
    const isPartPaid = random.getBoolean(0.3);
    return isPartPaid ? applyFeeChange(fee, { ...payment, amount: 100000 }, time) : fee;
  }
  if (random.getBoolean(0.015)) return applyFeeChange(fee, { ...payment, type: 'waive' }, time);
  const discount = random.getBoolean(0.04) ? 20000 : 0;
  return applyFeeChange(fee, { ...payment, amount: fee.amount - discount, discount }, time);
};

/** Returns the rows of `fee_credits`, and each listing's last receipt number. */
const numberCredits = (fees) => {
  const lastNumbers = new Map();
  const credits = fees
    .flatMap(({ id: feeId, listingId, credits: feeCredits }) =>
      feeCredits.map((credit) => ({ ...credit, feeId, listingId })),
    )
    .sort((first, second) => first.recordedAt.localeCompare(second.recordedAt));
  for (const payment of credits.filter(({ kind }) => kind === 'payment')) {
    payment.receiptNumber = (lastNumbers.get(payment.listingId) ?? 0) + 1;
    lastNumbers.set(payment.listingId, payment.receiptNumber);
  }
  return { credits, lastNumbers };
};

const insertFees = async (db, fees) => {
  await db('feeRecords').insert(
    fees.map(({ balance, credits, method, month, paidAt, ...columns }) => columns),
  );
  const { credits, lastNumbers } = numberCredits(fees);
  await db('feeCredits').insert(credits);
  await db('receiptCounters').insert(
    [...lastNumbers].map(([listingId, lastNumber]) => ({ listingId, lastNumber })),
  );
};

const insertBilling = async (db, { monthlyFees, override, monthlyDues, today }) => {
  await db('monthlyFees').insert(
    monthlyFees.map(({ batch, ...terms }) => ({
      ...terms,
      batchId: batch.id,
      startedOn: batch.createdAt.slice(0, 10),
      nextMonth: `${shiftMonth(getMonth(today), 1)}-01`,
    })),
  );
  await db('monthlyFeeOverrides').insert(override);
  await db('billedMonths').insert(
    monthlyDues.map(({ enrolmentId, month }) => ({ enrolmentId, month: `${month}-01` })),
  );
};

/** Adds `demo.partPaidFee`: this month's fee of the demo learner's first child. */
export const seedRecords = async (context, demo) => {
  const { db, clock } = context;
  const today = getToday(context, demo.tutorListing.timeZone);
  const time = { now: clock.now().toISOString(), today };
  const random = createRandom('fees');
  const monthlyFees = buildMonthlyFees(demo);
  const getMonthlyFee = ({ batchId }) => monthlyFees.find(({ batch }) => batch.id === batchId);

  const children = demo.enrolments.filter(
    ({ learnerId }) => learnerId === demo.accounts.learner.id,
  );
  const sibling = children.at(-1);
  const override = {
    enrolmentId: sibling.id,
    batchId: sibling.batchId,
    amount: getMonthlyFee(sibling).amount - SIBLING_DISCOUNT,
  };
  const monthlyDues = demo.enrolments.flatMap((enrolment) => {
    const terms = { ...getMonthlyFee(enrolment), ...(enrolment === sibling && override) };
    return buildMonthlyDues(enrolment, terms, today);
  });

  const childDue = monthlyDues.findLast(({ enrolmentId }) => enrolmentId === children[0].id);
  const partPayment = { type: 'pay', id: randomUUID(), amount: 100000, method: 'upi' };
  const partPaidFee = applyFeeChange(childDue, partPayment, time);
  const workbookTerms = { amount: 45000, dueDate: shiftDate(today, 6), note: 'Science workbook' };

  await insertBilling(db, { monthlyFees, override, monthlyDues, today });
  await insertFees(db, [
    ...monthlyDues.map((fee) =>
      fee === childDue ? partPaidFee : settleAtRandom(random, fee, time),
    ),
    buildDue(sibling, workbookTerms, today),
  ]);
  return { partPaidFee };
};
