export { getSentUpdate, listReceivedUpdates, listSentUpdates, markUpdatesRead } from './feeds.js';
export { getAudience, notifyUpdateRecipients, sendUpdate } from './sending.js';
