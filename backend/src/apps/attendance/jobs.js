import { sendAbsenceAlerts } from './service.js';

export const jobs = [{ name: 'sendAbsenceAlerts', run: sendAbsenceAlerts }];
