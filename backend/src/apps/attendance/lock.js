import { acquireLock } from '../../platform/database.js';

/** Serializes a listing's writes to marks and calendar entries, until the transaction ends. */
export const lockAttendance = ({ db }, listingId) => acquireLock(db, `attendance:${listingId}`);
