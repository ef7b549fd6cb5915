import * as queries from './queries.js';
import { getNotificationSettings } from './settings.js';

export const exportPersonalData = async (context, user) => ({
  notifications: await queries.listNotificationsForExport(context.db, user.id),
  notificationSettings: [await getNotificationSettings(context, user)],
});
