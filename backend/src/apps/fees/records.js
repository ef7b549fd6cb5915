import { randomUUID } from 'node:crypto';
import {
  applyFeeChange,
  buildFee,
  FeeRuleError,
  getLastPaymentFields,
} from '@chalklane/common/fees/record';
import { getToday, getUtcOffsetMinutes } from '../../platform/clock.js';
import { ConflictError, requireFound } from '../../platform/errors.js';
import { publishEvent } from '../../platform/events.js';
import { notifyOfPayment } from './paymentNotices.js';
import * as queries from './queries.js';

const createDuplicateIdError = () =>
  new ConflictError('duplicate_id', 'This id belongs to another record');

/** Converts rows of FEE_COLUMNS into the API's FeeRecords. */
export const toFees = (context, rows) =>
  rows.map((row) => ({
    ...row,
    ...getLastPaymentFields(row),
    hasApp: row.learnerId !== null,
    utcOffsetMinutes: getUtcOffsetMinutes(context, row.timeZone),
  }));

/** True if the listing has a fee record or a monthly fee, either of which fixes its currency. */
export const hasFeeRecords = ({ db }, listingId) => queries.hasFeeRecords(db, [listingId]);

/** Refuses an amount that was typed, perhaps offline, before the listing's currency changed. */
export const assertCurrency = (typedCurrency, listingCurrency) => {
  if (!typedCurrency || typedCurrency === listingCurrency) return;
  throw new ConflictError(
    'currency_changed',
    `This amount is in ${typedCurrency}, but the listing now charges in ${listingCurrency}`,
  );
};

/** Returns a record to its provider or to its student's learner, or throws NotFoundError. */
export const getFee = async (context, user, id) => {
  const row = requireFound(await queries.findReadableFee(context.db, user.id, id));
  return toFees(context, [row])[0];
};

/** The read is a second statement, so it sees what the lock's previous holder has committed. */
export const lockOwnedFee = async (context, user, id) => {
  requireFound(await queries.lockOwnedFee(context.db, user.id, id));
  return getFee(context, user, id);
};

/** Refreshes the open apps of the learners of `records`, each with a nullable `learnerId`. */
const publishFeeChange = (context, records) => {
  const learnerIds = new Set(records.map(({ learnerId }) => learnerId).filter(Boolean));
  return publishEvent(context, [...learnerIds], 'fee:changed');
};

/** Creates a record on the same terms for each of `dues`. A due that already exists is kept. */
export const createFees = async (context, user, { dues, currency, ...terms }) => {
  const { db } = context;
  const enrolmentIds = dues.map(({ enrolmentId }) => enrolmentId);
  const enrolments = await queries.lockEnrolmentListings(db, user.id, enrolmentIds);
  const enrolmentsById = new Map(enrolments.map((row) => [row.enrolmentId, row]));
  const fees = dues.map(({ id, enrolmentId }) => {
    const enrolment = requireFound(enrolmentsById.get(enrolmentId));
    assertCurrency(currency, enrolment.currency);
    return buildFee({ id, ...terms, ...enrolment }, getToday(context, enrolment.timeZone));
  });

  const { rowCount } = await queries.insertFees(db, fees);
  await publishFeeChange(context, enrolments);
  if (rowCount === fees.length) return;
  const feeIds = dues.map(({ id }) => id);
  const storedFees = await queries.listFeeEnrolments(db, feeIds);
  const storedEnrolmentIds = new Map(storedFees.map(({ id, enrolmentId }) => [id, enrolmentId]));
  if (dues.some(({ id, enrolmentId }) => storedEnrolmentIds.get(id) !== enrolmentId)) {
    throw createDuplicateIdError();
  }
};

export const createFee = async (context, user, { id = randomUUID(), enrolmentId, ...terms }) => {
  await createFees(context, user, { ...terms, dues: [{ id, enrolmentId }] });
  return id;
};

const applyChangeOrRefuse = (context, fee, change) => {
  const time = { now: context.clock.now().toISOString(), today: getToday(context, fee.timeZone) };
  try {
    return applyFeeChange(fee, { id: randomUUID(), ...change }, time);
  } catch (error) {
    if (!(error instanceof FeeRuleError)) throw error;
    throw new ConflictError(error.code, error.message, error.details);
  }
};

const storeNewCredit = async (db, fee, credit) => {
  const receiptNumber =
    credit.kind === 'payment' ? await queries.allocateReceiptNumber(db, fee.listingId) : null;
  const isStored = await queries.insertCredit(db, fee, { ...credit, receiptNumber });
  if (!isStored) throw createDuplicateIdError();
};

/** Applies a FeeChange to a record of `user`, and stores the difference. */
export const changeFee = async (context, user, id, change) => {
  const { db } = context;
  const fee = await lockOwnedFee(context, user, id);
  const changedFee = applyChangeOrRefuse(context, fee, change);
  await publishFeeChange(context, [fee]);
  if (!changedFee) {
    await queries.deleteFee(db, id);
    return;
  }
  await queries.updateFee(db, changedFee);

  const changedCredit = changedFee.credits.find((credit) => !fee.credits.includes(credit));
  if (!changedCredit) return;
  if (changedCredit.revertedAt) await queries.markCreditReverted(db, changedCredit);
  else await storeNewCredit(db, fee, changedCredit);
  if (changedCredit.kind === 'payment') {
    await notifyOfPayment(context, user, changedFee, changedCredit);
  }
};
