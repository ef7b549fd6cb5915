import { idParamsSchema } from '@chalklane/common/schemas/fields';
import {
  enquirySchema,
  leadChangesSchema,
  leadPageSchema,
  leadSchema,
  leadsQuerySchema,
  listingEnquirySchema,
  messagePageSchema,
  messageSchema,
  messagesQuerySchema,
  newMessageSchema,
  readReceiptSchema,
} from '@chalklane/common/schemas/leads';
import { unreadCountsSchema } from '@chalklane/common/schemas/notifications';
import { z } from 'zod';
import { renderPage } from '../../platform/pages/renderPage.js';
import * as leads from './service.js';

const PARTY_ROLES = ['learner', 'provider'];

export const routes = [
  {
    method: 'POST',
    url: '/leads',
    summary: 'Send an enquiry; it joins the learner’s open lead on that listing if there is one',
    roles: ['learner'],
    body: enquirySchema,
    status: 201,
    response: leadSchema,
    write: (context, { user, body }) => leads.sendEnquiry(context, user, body),
    respond: (context, { user }, { recordId }) => leads.getLead(context, user, recordId),
  },
  {
    method: 'GET',
    url: '/leads',
    summary: 'The user’s leads, most recent message first',
    roles: PARTY_ROLES,
    query: leadsQuerySchema,
    response: leadPageSchema,
    respond: (context, { user, query }) => leads.listLeads(context, user, query),
  },
  {
    method: 'GET',
    url: '/leads/:id',
    summary: 'One lead, for its learner or the owner of its listing',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    response: leadSchema,
    respond: (context, { user, params }) => leads.getLead(context, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/leads/:id',
    summary: 'Change the status, note or follow-up date (provider), or sharePhone (learner)',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    body: leadChangesSchema,
    response: leadSchema,
    write: (context, { user, params, body }) => leads.updateLead(context, user, params.id, body),
    respond: (context, { user, params }) => leads.getLead(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/leads/:id/messages',
    summary: 'A thread’s messages, oldest first unless order is desc; since is an exclusive sentAt',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    query: messagesQuerySchema,
    response: messagePageSchema,
    respond: (context, { user, params, query }) =>
      leads.listMessages(context, user, params.id, query),
  },
  {
    method: 'POST',
    url: '/leads/:id/messages',
    summary: 'Send a message; the provider’s reply marks a new lead as contacted',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    body: newMessageSchema,
    status: 201,
    response: messageSchema,
    write: (context, { user, params, body }) => leads.sendMessage(context, user, params.id, body),
    respond: (context, { user }, { recordId }) => leads.getMessage(context, user, recordId),
  },
  {
    method: 'POST',
    url: '/leads/:id/read',
    summary: 'Mark the received messages up to a sentAt as read',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    body: readReceiptSchema,
    write: (context, { user, params, body }) =>
      leads.markThreadRead(context, user, params.id, body.through),
  },
  {
    method: 'PUT',
    url: '/leads/:id/block',
    summary: 'Block the other party of a thread',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    response: leadSchema,
    write: (context, { user, params }) => leads.blockOtherParty(context, user, params.id),
    respond: (context, { user, params }) => leads.getLead(context, user, params.id),
  },
  {
    method: 'DELETE',
    url: '/leads/:id/block',
    summary: 'Unblock the other party of a thread',
    roles: PARTY_ROLES,
    params: idParamsSchema,
    response: leadSchema,
    write: (context, { user, params }) => leads.unblockOtherParty(context, user, params.id),
    respond: (context, { user, params }) => leads.getLead(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/listings/:id/enquiry',
    summary: 'A published listing’s usual reply time, and the caller’s open lead on it',
    isPublic: true,
    params: idParamsSchema,
    response: listingEnquirySchema,
    respond: (context, { user, params }) => leads.getListingEnquiry(context, user, params.id),
  },
  {
    method: 'GET',
    url: '/me/unread',
    summary: 'The numbers of unread threads and notifications, each up to 100',
    response: unreadCountsSchema,
    respond: (context, { user }) => leads.getUnreadCounts(context, user),
  },
  {
    // Mail programs do not link the app's own scheme. The page reads no record, so it reveals none.
    method: 'GET',
    url: '/open/leads/:id',
    summary: 'The web page that opens a thread in the app',
    isPublic: true,
    params: idParamsSchema,
    response: z.string(),
    respond: ({ settings }, { params }, { reply }) =>
      renderPage(reply, 'apps/leads/openThread', {
        title: 'Read and reply in the app',
        appUrl: `${settings.appLinkPrefix}leads/${params.id}`,
        androidStoreUrl: settings.androidStoreUrl,
        iosStoreUrl: settings.iosStoreUrl,
      }),
  },
];
