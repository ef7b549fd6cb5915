import { publishEvent } from '@chalklane/backend/platform/events';
import { truncateText } from '@chalklane/common/text';

/** A banner shows no more than this, and it keeps the event within NOTIFY's size limit. */
const MAX_TEXT_LENGTH = 120;

/**
 * The server half of the local PushGateway. It reaches `dev/app/localPush.js` over the app's socket.
 * @returns {PushGateway}
 */
export const createLocalPushGateway = ({ db }) => ({
  send: (userIds, title, body) =>
    publishEvent({ db }, userIds, 'dev:push', {
      title: truncateText(title, MAX_TEXT_LENGTH),
      body: truncateText(body, MAX_TEXT_LENGTH),
    }),
});
