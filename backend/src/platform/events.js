export const EVENT_CHANNEL = 'chalklane_events';

// NOTIFY carries under 8,000 bytes; 150 UUIDs take about 5,900.
const MAX_RECIPIENTS_PER_NOTIFY = 150;

/**
 * Sends `{type, ...payload}` to the open sockets of `userIds`, on every API process, when the
 * caller's transaction commits. `payload` holds ids only.
 */
export const publishEvent = async ({ db }, userIds, type, payload = {}) => {
  const messages = [];
  for (let offset = 0; offset < userIds.length; offset += MAX_RECIPIENTS_PER_NOTIFY) {
    const recipientIds = userIds.slice(offset, offset + MAX_RECIPIENTS_PER_NOTIFY);
    messages.push(JSON.stringify({ userIds: recipientIds, event: { type, ...payload } }));
  }
  await db.raw('select pg_notify(?, message) from unnest(?::text[]) message', [
    EVENT_CHANNEL,
    messages,
  ]);
};
