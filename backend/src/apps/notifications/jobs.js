import { deleteExpiredNotifications, sendPushes } from './service.js';

export const jobs = [
  { name: 'sendPushes', run: sendPushes },
  { name: 'deleteExpiredNotifications', schedule: '40 21 * * *', run: deleteExpiredNotifications },
];
