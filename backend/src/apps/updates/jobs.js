import { notifyUpdateRecipients } from './service.js';

export const jobs = [{ name: 'notifyUpdateRecipients', run: notifyUpdateRecipients }];
