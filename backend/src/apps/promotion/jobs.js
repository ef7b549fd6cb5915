import { deleteOldViews } from './service.js';

export const jobs = [{ name: 'deleteOldViews', schedule: '40 21 * * *', run: deleteOldViews }];
