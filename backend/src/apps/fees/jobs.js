import { markOverdueFees, raiseMonthlyDues } from './service.js';

// Every time zone's midnight falls on a quarter hour of UTC.
const EVERY_QUARTER_HOUR = '*/15 * * * *';

export const jobs = [
  { name: 'markOverdueFees', schedule: EVERY_QUARTER_HOUR, run: markOverdueFees },
  { name: 'raiseMonthlyDues', schedule: EVERY_QUARTER_HOUR, run: raiseMonthlyDues },
];
