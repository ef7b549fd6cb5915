export { approveRequest, getQueueEntry, listQueue, rejectRequest } from './queue.js';
export {
  getBadge,
  getRequest,
  getVerificationState,
  handleListingEdit,
  replacePendingDocuments,
  submitRequest,
} from './requests.js';
