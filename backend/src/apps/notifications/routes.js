import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '@chalklane/common/schemas/fields';
import {
  notificationSchema,
  notificationSettingsSchema,
} from '@chalklane/common/schemas/notifications';
import { z } from 'zod';
import { renderPage } from '../../platform/pages/renderPage.js';
import * as notifications from './service.js';

const UNSUBSCRIBE_TEMPLATE = 'apps/notifications/unsubscribe';

const unsubscribeParamsSchema = z.object({
  userId: idSchema,
  signature: z.string().regex(/^[\w-]{43}$/),
});

export const routes = [
  {
    method: 'GET',
    url: '/notifications',
    summary: 'The notification feed, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    respond: (context, { user, query }) => notifications.listNotifications(context, user, query),
  },
  {
    method: 'POST',
    url: '/notifications/read',
    summary: 'Mark every notification as read',
    write: (context, { user }) => notifications.markNotificationsRead(context, user),
  },
  {
    method: 'POST',
    url: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    params: idParamsSchema,
    write: (context, { user, params }) =>
      notifications.markNotificationRead(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/notifications/settings',
    summary: 'The kinds of push and e-mail that the user has switched off',
    response: notificationSettingsSchema,
    respond: (context, { user }) => notifications.getNotificationSettings(context, user),
  },
  {
    method: 'PATCH',
    url: '/notifications/settings',
    summary: 'Switch kinds of push and e-mail on or off',
    body: notificationSettingsSchema.partial(),
    response: notificationSettingsSchema,
    write: (context, { user, body }) =>
      notifications.updateNotificationSettings(context, user, body),
    respond: (context, { user }) => notifications.getNotificationSettings(context, user),
  },
  {
    // Mail scanners follow links, so only the POST changes anything.
    method: 'GET',
    url: '/unsubscribe/:userId/:signature',
    summary: 'The web page that offers to stop e-mail about unread messages',
    isPublic: true,
    params: unsubscribeParamsSchema,
    response: z.string(),
    respond: async (context, { params }, { reply }) => {
      await notifications.getUnsubscribeUser(context, params);
      return renderPage(reply, UNSUBSCRIBE_TEMPLATE, { title: 'Stop e-mails about messages?' });
    },
  },
  {
    method: 'POST',
    url: '/unsubscribe/:userId/:signature',
    summary: 'Stop e-mail about unread messages',
    isPublic: true,
    params: unsubscribeParamsSchema,
    response: z.string(),
    write: (context, { params }) => notifications.unsubscribeFromEmail(context, params),
    respond: (_context, _request, { reply }) =>
      renderPage(reply, UNSUBSCRIBE_TEMPLATE, { title: 'These e-mails are off', isDone: true }),
  },
];
