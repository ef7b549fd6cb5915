import { handleRegisterReply } from './attendanceCache';
import { handleFeeReply, handleMonthlyFeeReply } from './feeCache';
import { FEE_KIND, MONTHLY_FEE_KIND } from './queuedFees';
import { REGISTER_KIND } from './queuedMarks';

/**
 * For each outbox entry `kind`: `(queryClient, entry, reply) => Promise<void>`. A handler writes the
 * accepted change into the cached queries, so that it stays visible once the entry is removed.
 */
export const replyHandlers = {
  [FEE_KIND]: handleFeeReply,
  [MONTHLY_FEE_KIND]: handleMonthlyFeeReply,
  [REGISTER_KIND]: handleRegisterReply,
};
