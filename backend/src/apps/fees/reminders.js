import { buildReminderText, buildReminderTitle } from '@chalklane/common/fees/format';
import { wasRemindedToday } from '@chalklane/common/fees/record';
import { getToday } from '../../platform/clock.js';
import { ConflictError } from '../../platform/errors.js';
import { listOwnedListings } from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import { lockOwnedFee, toFees } from './records.js';
import * as reminderQueries from './reminderQueries.js';

const MAX_FEES_WITHOUT_APP = 50;

const createReminders = (context, provider, fees) =>
  createNotifications(
    context,
    fees.map((fee) => ({
      userId: fee.learnerId,
      actorId: provider.id,
      kind: 'fee',
      title: buildReminderTitle(fee),
      body: buildReminderText(fee),
      path: `/fees/${fee.id}`,
    })),
  );

const listListingDates = async (context, user, listingId) => {
  const listings = await listOwnedListings(context, user, listingId);
  return listings.map(({ id, timeZone }) => ({ id, today: getToday(context, timeZone) }));
};

export const sendReminder = async (context, user, id) => {
  const fee = await lockOwnedFee(context, user, id);
  const today = getToday(context, fee.timeZone);
  if (fee.balance === 0) throw new ConflictError('already_settled', 'This fee is already settled');
  if (!fee.hasApp) {
    throw new ConflictError('no_app', 'This student isn’t on the app. Share the reminder instead.');
  }
  if (wasRemindedToday(fee, today)) {
    throw new ConflictError('already_reminded', 'A reminder for this fee already went out today');
  }
  await reminderQueries.markReminded(context.db, id, today);
  await createReminders(context, user, [fee]);
};

/** Reminds each overdue record in `scope` whose student has the app and had no reminder today. */
export const sendOverdueReminders = async (context, user, scope) => {
  const listings = await listListingDates(context, user, scope.listingId);
  const fees = await reminderQueries.markOverdueReminded(context.db, listings, scope);
  await createReminders(context, user, fees);
};

export const getReminderSummary = async (context, user, scope) => {
  const listings = await listListingDates(context, user, scope.listingId);
  const [counts, rows] = await Promise.all([
    reminderQueries.countReminders(context.db, listings, scope),
    reminderQueries.listOverdueWithoutApp(context.db, listings, scope, MAX_FEES_WITHOUT_APP),
  ]);
  return { ...counts, feesWithoutApp: toFees(context, rows) };
};
