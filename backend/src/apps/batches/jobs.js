import { deleteExpiredInvites } from './invites.js';

export const jobs = [
  { name: 'deleteExpiredInvites', schedule: '40 21 * * *', run: deleteExpiredInvites },
];
