import { queryRow } from '../../platform/database.js';

/** Inserts nothing if the session has been revoked since the request was authenticated. */
export const insertTicket = (db, ticket) =>
  db.raw(
    `insert into socket_tickets (token_hash, session_id, expires_at)
     select :tokenHash, id, :expiresAt from sessions where id = :sessionId for key share`,
    ticket,
  );

/** Deletes an unexpired ticket and returns `{id, sessionId}` of its user, or undefined. */
export const consumeTicket = (db, tokenHash, now) =>
  queryRow(
    db,
    `delete from socket_tickets t using sessions s
     where t.token_hash = :tokenHash and t.expires_at > :now and s.id = t.session_id
     returning s.user_id as id, s.id as session_id`,
    { tokenHash, now },
  );

export const deleteExpiredTickets = (db, now) =>
  db('socketTickets').where('expiresAt', '<', now).delete();

export const findSession = (db, id) => db('sessions').where({ id }).first('id');
