export { blockOtherParty, unblockOtherParty } from './blocks.js';
export { getListingEnquiry, sendEnquiry } from './enquiries.js';
export { getLead, getLeadSummary, getUnreadCounts, listLeads } from './inbox.js';
export { lockLeadForConversion, markLeadConverted, updateLead } from './leadChanges.js';
export {
  getMessage,
  getReportableMessage,
  listMessages,
  listThreads,
  markThreadRead,
  sendMessage,
} from './messages.js';
export { sendUnreadEmail } from './unreadEmail.js';
