import { handleRegisterReply } from './attendanceCache';
import { REGISTER_KIND } from './queuedMarks';

/**
 * For each outbox entry `kind`: `(queryClient, entry, reply) => Promise<void>`. A handler writes the
 * accepted change into the cached queries, so that it stays visible once the entry is removed.
 */
export const replyHandlers = {
  [REGISTER_KIND]: handleRegisterReply,
};
