/**
 * For each outbox entry `kind`: `(queryClient, entry, reply) => Promise<void>`. A handler writes the
 * accepted change into the cached queries, so that it stays visible once the entry is removed.
 */
export const replyHandlers = {};
