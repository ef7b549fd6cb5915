export { streamLedger } from './ledger.js';
export { listFees, listLearnerFees, listLearnerPayments } from './lists.js';
export { listMonthlyFees, raiseMonthlyDues, setMonthlyFee, stopMonthlyFee } from './monthlyFees.js';
export { markOverdueFees, recomputeOverdueFees } from './overdue.js';
export { buildReceipt } from './receipt.js';
export { changeFee, createFee, createFees, getFee, hasFeeRecords } from './records.js';
export { getReminderSummary, sendOverdueReminders, sendReminder } from './reminders.js';
export { getFeeSummary } from './totals.js';
