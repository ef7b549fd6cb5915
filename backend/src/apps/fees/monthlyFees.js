import { getMonth, getMonthRange } from '@chalklane/common/dates';
import { getToday } from '../../platform/clock.js';
import { runInTransaction } from '../../platform/context.js';
import { acquireLock } from '../../platform/database.js';
import { ConflictError, requireFound, ValidationError } from '../../platform/errors.js';
import * as monthlyQueries from './monthlyQueries.js';
import { assertCurrency } from './records.js';

/** Waits until no other transaction is raising dues in `timeZone`, and returns the run's dates. */
const startBillingRun = async (context, timeZone, batchId = null) => {
  await acquireLock(context.db, `monthlyDues:${timeZone}`);
  const today = getToday(context, timeZone);
  return { timeZone, batchId, today, monthStart: getMonthRange(getMonth(today)).from };
};

const raiseDues = async (db, billingRun) => {
  await monthlyQueries.insertMonthlyDues(db, billingRun);
  await monthlyQueries.advanceMonthlyFees(db, billingRun);
};

/** Raises each monthly due that is missing, including those of months lost to downtime. */
export const raiseMonthlyDues = async (context) => {
  for (const { timeZone } of await monthlyQueries.listMonthlyFeeTimeZones(context.db)) {
    await runInTransaction(context, async (transactionContext) => {
      await raiseDues(transactionContext.db, await startBillingRun(transactionContext, timeZone));
    });
  }
};

export const listMonthlyFees = ({ db }, user) => monthlyQueries.listMonthlyFees(db, user.id);

/** Switches a batch's monthly fee on, or changes it, and raises this month's missing dues. */
export const setMonthlyFee = async (context, user, batchId, settings) => {
  const { db } = context;
  const { amount, currency, dueDay, overrides, firstMonth } = settings;
  const batch = requireFound(await monthlyQueries.lockBatchListing(db, user.id, batchId));
  if (batch.archived) {
    throw new ConflictError('batch_archived', 'Restore this batch before you set its monthly fee');
  }
  assertCurrency(currency, batch.currency);

  const billingRun = await startBillingRun(context, batch.timeZone, batchId);
  const startsLater = firstMonth && firstMonth > getMonth(billingRun.today);
  await monthlyQueries.upsertMonthlyFee(db, {
    batchId,
    amount,
    dueDay,
    startedOn: startsLater ? getMonthRange(firstMonth).from : billingRun.today,
    nextMonth: billingRun.monthStart,
  });
  const overrideCount = await monthlyQueries.replaceOverrides(db, batchId, overrides);
  if (overrideCount !== overrides.length) {
    throw new ValidationError({ overrides: 'Choose students of this batch, each only once' });
  }
  await raiseDues(db, billingRun);
};

/** The dues that were already raised stay. */
export const stopMonthlyFee = async ({ db }, user, batchId) => {
  requireFound(await monthlyQueries.lockBatchListing(db, user.id, batchId));
  await monthlyQueries.deleteMonthlyFee(db, batchId);
};
