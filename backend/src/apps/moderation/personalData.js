import * as queries from './queries.js';

// Foreign keys delete the reports by and about a user.
export const exportPersonalData = async ({ db }, user) => ({
  reports: await queries.listReporterReports(db, user.id),
});
