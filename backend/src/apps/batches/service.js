export { getOwnedBatch } from './batches.js';
export { getOwnedEnrolment, hasEnrolment } from './rosters.js';
