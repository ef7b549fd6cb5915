/**
 * The state changes of a fee record. The server applies them before it stores a record, and the app
 * applies the same ones to show changes that are still in the outbox.
 *
 * @typedef {object} Credit A payment, discount or waiver that lowers the balance until it is reverted.
 * @property {string} id
 * @property {'payment' | 'discount' | 'waiver'} kind
 * @property {number} amount
 * @property {number} discount given with a payment, and reverted with it
 *
 * @typedef {object} FeeChange `type` is a key of CHANGE_HANDLERS; the rest are that handler's inputs.
 *
 * @typedef {object} ChangeTime
 * @property {string} now the ISO timestamp at which the change is recorded
 * @property {string} today the date in the listing's time zone
 */
import { DAY_MS } from '../durations.js';
import { formatMoney } from '../money.js';

export const FEE_STATUSES = ['due', 'overdue', 'paid', 'waived'];
export const PAYMENT_METHODS = ['cash', 'upi', 'bank', 'other'];
export const REVERT_WINDOW_DAYS = 7;

const CREDIT_DEFAULTS = {
  discount: 0,
  method: null,
  paidAt: null,
  receiptNumber: null,
  revertedAt: null,
};

/** A rule refuses a change. `message` is shown to the user, under the input `field` if it is set. */
export class FeeRuleError extends Error {
  constructor(code, message, field) {
    super(message);
    this.code = code;
    this.details = field ? { fields: { [field]: message } } : {};
  }
}

export const sumProperty = (records, property) =>
  records.reduce((total, record) => total + record[property], 0);

export const listActiveCredits = ({ credits }, kind) =>
  credits.filter((credit) => credit.kind === kind && !credit.revertedAt);

export const canRevertCredit = (credit, now) =>
  !credit.revertedAt && new Date(now) - new Date(credit.recordedAt) <= REVERT_WINDOW_DAYS * DAY_MS;

export const wasRemindedToday = ({ remindedOn }, today) =>
  remindedOn !== null && remindedOn >= today;

/** Splits `fee.amount` into what its `credits` have settled and the balance. */
export const calculateAmounts = (fee) => {
  const payments = listActiveCredits(fee, 'payment');
  const paidAmount = sumProperty(payments, 'amount');
  const discountedAmount =
    sumProperty(listActiveCredits(fee, 'discount'), 'amount') + sumProperty(payments, 'discount');
  const waivedAmount = sumProperty(listActiveCredits(fee, 'waiver'), 'amount');
  const balance = fee.amount - paidAmount - discountedAmount - waivedAmount;
  return { paidAmount, discountedAmount, waivedAmount, balance };
};

const getStatus = ({ balance, waivedAmount }, dueDate, today) => {
  if (balance > 0) return dueDate < today ? 'overdue' : 'due';
  return waivedAmount > 0 ? 'waived' : 'paid';
};

/** A record's `paidAt` and `method` are those of the payment that was recorded last. */
export const getLastPaymentFields = (fee) => {
  const { paidAt = null, method = null } = listActiveCredits(fee, 'payment').at(-1) ?? {};
  return { paidAt, method };
};

const deriveFields = (fee, today) => {
  const amounts = calculateAmounts(fee);
  return {
    ...fee,
    ...amounts,
    ...getLastPaymentFields(fee),
    status: getStatus(amounts, fee.dueDate, today),
  };
};

const addCredit = (fee, fields, now) => {
  if (fee.credits.some(({ id }) => id === fields.id)) return fee;
  if (fee.balance === 0) throw new FeeRuleError('already_settled', 'This fee is already settled');
  const credit = { ...CREDIT_DEFAULTS, ...fields, recordedAt: now };
  if (credit.amount + credit.discount > fee.balance) {
    throw new FeeRuleError(
      'exceeds_balance',
      `That is more than the balance of ${formatMoney(fee.balance, fee.currency)}`,
      'amount',
    );
  }
  return { ...fee, credits: [...fee.credits, credit] };
};

const addPayment = (fee, change, { now, today }) => {
  const { id, amount, discount = 0, method = 'other', paidAt = today } = change;
  if (paidAt > today) {
    throw new FeeRuleError('future_date', 'A payment can’t be dated in the future', 'paidAt');
  }
  return addCredit(fee, { id, kind: 'payment', amount, discount, method, paidAt }, now);
};

const addDiscount = (fee, { id, amount }, { now }) =>
  addCredit(fee, { id, kind: 'discount', amount }, now);

const waiveBalance = (fee, { id }, { now }) =>
  addCredit(fee, { id, kind: 'waiver', amount: fee.balance }, now);

const revertCredit = (fee, { creditId }, { now }) => {
  const credit = fee.credits.find(({ id }) => id === creditId);
  if (!credit) throw new FeeRuleError('unknown_credit', 'There is nothing to revert');
  if (credit.revertedAt) return fee;
  if (!canRevertCredit(credit, now)) {
    throw new FeeRuleError(
      'revert_expired',
      `A ${credit.kind} can be reverted only within ${REVERT_WINDOW_DAYS} days of recording it`,
    );
  }
  return {
    ...fee,
    credits: fee.credits.map((other) =>
      other === credit ? { ...credit, revertedAt: now } : other,
    ),
  };
};

const correctFee = (fee, { amount = fee.amount, dueDate = fee.dueDate, note = fee.note }) => {
  const settledAmount = fee.amount - fee.balance;
  if (amount < settledAmount) {
    throw new FeeRuleError(
      'below_settled',
      `${formatMoney(settledAmount, fee.currency)} is already settled, so the amount can’t be less`,
      'amount',
    );
  }
  return { ...fee, amount, dueDate, note: note || null };
};

const removeFee = (fee) => {
  if (fee.paidAmount > 0) {
    throw new FeeRuleError('has_payments', 'A due that has a payment can’t be removed');
  }
  return null;
};

const CHANGE_HANDLERS = {
  pay: addPayment,
  discount: addDiscount,
  waive: waiveBalance,
  revert: revertCredit,
  correct: correctFee,
  remove: removeFee,
};

/** Builds a new record. `fields` holds its id, `amount`, `dueDate` and those of its enrolment. */
export const buildFee = (fields, today) =>
  deriveFields({ ...fields, note: fields.note || null, remindedOn: null, credits: [] }, today);

/**
 * Applying a change a second time has no effect, since a credit is identified by its id.
 * @param {FeeChange} change
 * @param {ChangeTime} time
 * @returns the changed record, or null if it is removed
 * @throws {FeeRuleError}
 */
export const applyFeeChange = (fee, change, time) => {
  const changedFee = CHANGE_HANDLERS[change.type](fee, change, time);
  return changedFee && deriveFields(changedFee, time.today);
};
