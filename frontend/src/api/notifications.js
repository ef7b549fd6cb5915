import { client } from './client';

export const getUnreadCounts = () => client.get('/me/unread');

export const listNotifications = (cursor) => client.get('/notifications', { params: { cursor } });

export const markNotificationRead = (id) => client.post(`/notifications/${id}/read`, {});

export const markAllNotificationsRead = () => client.post('/notifications/read', {});

export const getNotificationSettings = () => client.get('/notifications/settings');

export const updateNotificationSettings = (changes) =>
  client.patch('/notifications/settings', changes);
