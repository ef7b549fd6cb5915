import * as queries from './personalDataQueries.js';

const exportLead = (user, lead) => ({
  id: lead.id,
  listingName: lead.listingName,
  learnerName: lead.learnerName,
  learnerPhone: lead.learnerPhone,
  studentName: lead.studentName,
  preferredTime: lead.preferredTime,
  status: lead.status,
  createdAt: lead.createdAt,
  ...(user.id === lead.providerId && { note: lead.note, followUpDate: lead.followUpDate }),
});

export const exportPersonalData = async ({ db }, user) => {
  const leads = await queries.listLeads(db, user);
  const messages = await queries.listMessages(
    db,
    leads.map(({ id }) => id),
  );
  return {
    enquiries: leads.map((lead) => exportLead(user, lead)),
    messages: messages.map(({ leadId, senderId, text, sentAt }) => ({
      enquiryId: leadId,
      direction: senderId === user.id ? 'sent' : 'received',
      text,
      sentAt,
    })),
  };
};

export const countPersonalData = async ({ db }, user) => [
  { count: await queries.countLearnerLeads(db, user.id), singular: 'enquiry', plural: 'enquiries' },
  { count: await queries.countSentMessages(db, user.id), singular: 'message' },
];

/**
 * A learner's leads and everyone's messages cascade from the users row. After a provider's deletion
 * the learners keep their own half of each thread, so the provider's notes are cleared here.
 */
export const deletePersonalData = ({ db }, user) => queries.clearProviderFields(db, user.id);
