import {
  createPageSchema,
  listingScopeQuerySchema,
  pageQuerySchema,
} from '@chalklane/common/schemas/fields';
import {
  audienceQuerySchema,
  audienceSchema,
  newUpdateSchema,
  readUpdatesSchema,
  receivedUpdateSchema,
  sentUpdateSchema,
} from '@chalklane/common/schemas/updates';
import { z } from 'zod';
import * as updates from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/updates/audience',
    summary: 'Who an update would reach, and the sends left today',
    roles: ['provider'],
    query: audienceQuerySchema,
    response: audienceSchema,
    respond: (context, { user, query }) => updates.getAudience(context, user, query),
  },
  {
    method: 'POST',
    url: '/updates',
    summary: 'Send an update to a batch, or to all students of a listing',
    roles: ['provider'],
    body: newUpdateSchema,
    response: sentUpdateSchema,
    status: 201,
    write: (context, { user, body }) => updates.sendUpdate(context, user, body),
    respond: (context, { user }, { recordId }) => updates.getSentUpdate(context, user, recordId),
  },
  {
    method: 'GET',
    url: '/updates',
    summary: 'The provider’s sent updates, newest first',
    roles: ['provider'],
    query: pageQuerySchema.extend(listingScopeQuerySchema.shape),
    response: createPageSchema(sentUpdateSchema),
    respond: (context, { user, query }) => updates.listSentUpdates(context, user, query),
  },
  {
    method: 'GET',
    url: '/my/updates',
    summary: 'The learner’s update feed, newest first',
    roles: ['learner'],
    query: pageQuerySchema,
    response: createPageSchema(receivedUpdateSchema).extend({ unreadCount: z.int() }),
    respond: (context, { user, query }) => updates.listReceivedUpdates(context, user, query),
  },
  {
    method: 'POST',
    url: '/my/updates/read',
    summary: 'Mark updates of the learner’s feed as read',
    roles: ['learner'],
    body: readUpdatesSchema,
    write: (context, { user, body }) => updates.markUpdatesRead(context, user, body.ids),
  },
];
