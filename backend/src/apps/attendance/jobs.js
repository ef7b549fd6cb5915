import { announceHolidays, sendAbsenceAlerts } from './service.js';

export const jobs = [
  { name: 'sendAbsenceAlerts', run: sendAbsenceAlerts },
  { name: 'announceHolidays', schedule: '*/5 * * * *', run: announceHolidays },
];
