import { deleteUnusedUploads } from './service.js';

export const jobs = [
  { name: 'deleteUnusedUploads', schedule: '40 21 * * *', run: deleteUnusedUploads },
];
