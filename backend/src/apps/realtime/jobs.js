import { deleteExpiredTickets } from './service.js';

export const jobs = [
  { name: 'deleteExpiredSocketTickets', schedule: '35 * * * *', run: deleteExpiredTickets },
];
