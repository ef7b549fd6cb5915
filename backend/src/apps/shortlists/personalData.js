import * as queries from './queries.js';

export const exportPersonalData = async ({ db }, user) => ({
  shortlist: await queries.listEntries(db, user.id),
});

export const countPersonalData = async ({ db }, user) => [
  { count: await queries.countPublishedEntries(db, user.id), singular: 'shortlisted listing' },
];
