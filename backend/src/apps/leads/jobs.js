import { sendUnreadEmail } from './service.js';

export const jobs = [{ name: 'sendUnreadEmail', run: sendUnreadEmail }];
