import {
  deleteExpiredSignInCodes,
  deleteIdleSessions,
  deleteStaleRevocations,
  revokePendingGrant,
} from './service.js';

export const jobs = [
  { name: 'deleteExpiredSignInCodes', schedule: '25 * * * *', run: deleteExpiredSignInCodes },
  { name: 'deleteIdleSessions', schedule: '30 21 * * *', run: deleteIdleSessions },
  { name: 'revokeSocialGrant', run: revokePendingGrant },
  { name: 'deleteStaleRevocations', schedule: '35 21 * * *', run: deleteStaleRevocations },
];
