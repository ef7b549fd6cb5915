import { format } from 'date-fns/format';
import { countDaysBetween, formatDate, formatDateWithYear } from '../dates.js';
import { formatMoney, getCurrencyDecimals } from '../money.js';
import { formatCount } from '../text.js';

export const METHOD_LABELS = { cash: 'Cash', upi: 'UPI', bank: 'Bank', other: 'Other' };

export const STATUS_LABELS = { due: 'Due', overdue: 'Overdue', paid: 'Paid', waived: 'Waived' };

export const formatReceiptNumber = (receiptNumber) => String(receiptNumber).padStart(4, '0');

/** "9 Jan 2027 · UPI" */
export const describePayment = ({ paidAt, method }) =>
  `${formatDateWithYear(paidAt)} · ${METHOD_LABELS[method]}`;

/** "1st", "22nd" */
export const formatDueDay = (dueDay) => format(new Date(2000, 0, dueDay), 'do');

/** Lists `{amount, currency}` values without adding them: "₹2,500 + $40". */
export const formatAmounts = (values) =>
  values.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');

/** The amount that stands for a record: what is owed, else what was paid or waived. */
export const getHeadlineAmount = (fee) =>
  ({ paid: fee.paidAmount, waived: fee.waivedAmount })[fee.status] ?? fee.balance;

/** "Due Mon, 11 Jan", "Due today", "4 days overdue", "Paid 9 Jan 2027" or "Waived". */
export const describeFeeStatus = ({ status, dueDate, paidAt }, today) => {
  if (status === 'due') return dueDate === today ? 'Due today' : `Due ${formatDate(dueDate)}`;
  if (status === 'overdue' && dueDate < today) {
    return `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`;
  }
  if (status === 'paid' && paidAt) return `Paid ${formatDateWithYear(paidAt)}`;
  return STATUS_LABELS[status];
};

/** The text of a reminder, for the learner's feed and for the share sheet. */
export const buildReminderText = (fee) => {
  const subject = [fee.batchName, fee.note].filter(Boolean).join(', ');
  const verb = fee.status === 'overdue' ? 'was' : 'is';
  return (
    `${formatMoney(fee.balance, fee.currency)} for ${fee.studentName} (${subject}) ` +
    `${verb} due on ${formatDateWithYear(fee.dueDate)}. If you have already paid, please let us know.`
  );
};

export const buildReminderTitle = ({ listingName }) =>
  listingName ? `Fee reminder from ${listingName}` : 'Fee reminder';

const INDIAN_UNITS = [
  { size: 1e7, suffix: 'Cr' },
  { size: 1e5, suffix: 'L' },
  { size: 1e3, suffix: 'K' },
];
const INTERNATIONAL_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** "850", "48K" or "1.2L", for a chart label. Hermes has no compact notation in `Intl`. */
export const formatCompactAmount = (amount, currency) => {
  const value = Number((amount / 10 ** getCurrencyDecimals(currency)).toPrecision(3));
  const units = currency === 'INR' ? INDIAN_UNITS : INTERNATIONAL_UNITS;
  const unit = units.find(({ size }) => value >= size);
  if (!unit) return String(Math.round(value));
  const scaledValue = value / unit.size;
  return `${Number(scaledValue.toFixed(scaledValue < 10 ? 1 : 0))}${unit.suffix}`;
};
