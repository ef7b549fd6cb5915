import * as queries from './queries.js';

const DEFAULT_SETTINGS = { mutedPushKinds: [], mutedEmailKinds: [] };

export const getNotificationSettings = async ({ db }, user) =>
  (await queries.findSettings(db, user.id)) ?? DEFAULT_SETTINGS;

export const updateNotificationSettings = async ({ db }, user, changes) => {
  await queries.upsertSettings(db, user.id, changes);
};
