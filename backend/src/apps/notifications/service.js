export { getUnsubscribeUser, sendNotificationEmail, unsubscribeFromEmail } from './email.js';
export {
  countUnreadNotifications,
  createNotifications,
  deleteExpiredNotifications,
  deleteNotifications,
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from './feed.js';
export { sendPushes } from './push.js';
export { getNotificationSettings, updateNotificationSettings } from './settings.js';
