/**
 * @typedef {object} RouteRule Who may call a route, and one valid request to it.
 * @property {'public' | 'role' | 'owner'} access
 * @property {string[]} roles the sample request is sent as the first of them
 * @property {object} [params] in these three, "$lead" stands for the id of `createAllRecords`' lead
 * @property {object} [query]
 * @property {object} [body]
 * @property {'image' | 'roster'} [file] the kind of multipart file
 * @property {number} [status] the sample's status, where it cannot be a success
 * @property {number} [guestStatus] default: 401
 * @property {boolean} [alsoAllowsAdmins]
 * @property {boolean} [isDestructive] the sample makes the records unfit for other routes
 */

/** Anyone may call the route. */
export const allowAnyone = (sample) => ({ access: 'public', roles: ['learner'], ...sample });

/** Every account with one of `roles` may call the route, and gets its own data. */
export const allowRoles = (roles, sample) => ({ access: 'role', roles, ...sample });

/** Only the accounts that the record belongs to may call the route. */
export const allowOwners = (roles, sample) => ({ access: 'owner', roles, ...sample });

export const LEARNER = ['learner'];
export const PROVIDER = ['provider'];
export const ADMIN = ['admin'];
export const BOTH_PARTIES = ['provider', 'learner'];
export const EVERY_ROLE = ['provider', 'learner', 'admin'];

/** A sample whose `:id` is the id of the record `recordName`. */
export const targetRecord = (recordName, sample) => ({
  params: { id: `$${recordName}` },
  ...sample,
});
