import { formatDateRange } from '@chalklane/common/attendance/schedule';
import { getMonth } from '@chalklane/common/dates';
import { runInTransaction } from '../../platform/context.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './calendarQueries.js';

// Counted back from the holiday's first midnight, this is 6 pm two days before it.
const NOTICE_HOURS = 30;

const notifyLinkedAccounts = async (context, holidayIds, { label, effect }) => {
  const recipients = await queries.listHolidayRecipients(
    context.db,
    holidayIds,
    context.clock.now(),
  );
  await createNotifications(
    context,
    recipients.map((recipient) => ({
      userId: recipient.learnerId,
      actorId: recipient.ownerId,
      kind: 'schedule',
      title: `${label}: ${recipient.note}`,
      body: `${effect} on ${formatDateRange(recipient)}, at ${recipient.listingName}`,
      path: `/enrolments/${recipient.enrolmentId}?month=${getMonth(recipient.from)}`,
    })),
  );
};

/** Tells the linked accounts, once, of each holiday that is about to begin or has begun. */
export const announceHolidays = (outerContext) =>
  runInTransaction(outerContext, async (context) => {
    const holidayIds = await queries.claimDueHolidays(
      context.db,
      context.clock.now(),
      NOTICE_HOURS,
    );
    await notifyLinkedAccounts(context, holidayIds, { label: 'Holiday', effect: 'No classes' });
  });

/** Tells those who were told of `holiday` that it is off. The caller deletes it afterwards. */
export const retractHoliday = (context, holiday) =>
  notifyLinkedAccounts(context, [holiday.id], {
    label: 'Holiday called off',
    effect: 'Classes as usual',
  });
