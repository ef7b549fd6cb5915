import { deleteExpiredSignInCodes, deleteIdleSessions } from './service.js';

export const jobs = [
  { name: 'deleteExpiredSignInCodes', schedule: '25 * * * *', run: deleteExpiredSignInCodes },
  { name: 'deleteIdleSessions', schedule: '30 21 * * *', run: deleteIdleSessions },
];
