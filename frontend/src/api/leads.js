import { client } from './client';

export const getListingEnquiry = (listingId) => client.get(`/listings/${listingId}/enquiry`);

export const sendEnquiry = (enquiry) => client.post('/leads', enquiry);

export const listLeads = (params) => client.get('/leads', { params });

export const getLead = (leadId) => client.get(`/leads/${leadId}`);

export const updateLead = (leadId, changes) => client.patch(`/leads/${leadId}`, changes);

export const blockOtherParty = (leadId) => client.put(`/leads/${leadId}/block`, {});

export const unblockOtherParty = (leadId) => client.delete(`/leads/${leadId}/block`);

export const listMessages = (leadId, params) => client.get(`/leads/${leadId}/messages`, { params });

export const listThreads = (leadIds) =>
  client.get('/threads', { params: { leadIds: leadIds.join(',') } });

/** `clientId` is also the Idempotency-Key, so no retry can store the message twice. */
export const sendMessage = ({ leadId, text, clientId }) =>
  client.post(
    `/leads/${leadId}/messages`,
    { text, clientId },
    { headers: { 'Idempotency-Key': clientId } },
  );

export const markThreadRead = (leadId, through) =>
  client.post(`/leads/${leadId}/read`, { through });
