export { createReport, getReport, listReports, resolveReport } from './reports.js';
export { flagAbusiveText } from './wordFilter.js';
