import { formatMoney } from '@chalklane/common/money';
import { createNotifications } from '../notifications/service.js';

/** Tells the student's learner, if there is one, that `payment` was recorded or reverted. */
export const notifyOfPayment = async (context, provider, fee, payment) => {
  if (!fee.learnerId) return;
  const amountText = formatMoney(payment.amount, fee.currency);
  const balanceText =
    fee.balance > 0 ? `${formatMoney(fee.balance, fee.currency)} is still due.` : 'Paid in full.';
  await createNotifications(context, [
    {
      userId: fee.learnerId,
      actorId: provider.id,
      kind: 'fee',
      title: `Payment of ${amountText} ${payment.revertedAt ? 'reverted' : 'received'}`,
      body: `${fee.studentName}, ${fee.batchName}. ${balanceText}`,
      path: `/fees/${fee.id}`,
    },
  ]);
};
