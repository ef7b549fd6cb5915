import * as queries from './queries.js';

const MAX_SOCKETS_PER_USER = 20;
const MAX_BUFFERED_BYTES = 256 * 1024;

const CLOSE_CODES = { reconnect: 1012, sessionRevoked: 4401, tooManySockets: 4429 };

const READY_FRAME = JSON.stringify({ type: 'connection:ready' });
const PONG_FRAME = JSON.stringify({ type: 'pong' });

/** Drops a client that does not read its frames; it catches up when it reconnects. */
const sendFrame = (socket, frame) => {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
};

/** The open sockets of one API process, by user. */
export class SocketHub {
  #db;
  /** @type {Map<string, Set<{socket: object, sessionId: string, isAlive: boolean}>>} */
  #connectionsByUserId = new Map();

  constructor({ db }) {
    this.#db = db;
  }

  /** Sends `connection:ready` once every later event is sure to reach `socket`. */
  async addSocket(socket, { id: userId, sessionId }) {
    const connection = { socket, sessionId, isAlive: true };
    this.#addConnection(userId, connection);
    socket.on('close', () => this.#removeConnection(userId, connection));
    socket.on('pong', () => {
      connection.isAlive = true;
    });
    // JavaScript on a phone cannot see protocol pings, so the app's only frame is its own heartbeat.
    socket.on('message', () => sendFrame(socket, PONG_FRAME));

    // A revocation between the ticket's check and this point sent its event too early for `socket`.
    if (await queries.findSession(this.#db, sessionId)) sendFrame(socket, READY_FRAME);
    else socket.close(CLOSE_CODES.sessionRevoked);
  }

  deliverEvent({ userIds, event }) {
    const frame = JSON.stringify(event);
    for (const { socket, sessionId } of this.#listConnections(userIds)) {
      if (event.type !== 'session:revoked') sendFrame(socket, frame);
      else if (!event.sessionId || event.sessionId === sessionId) {
        socket.close(CLOSE_CODES.sessionRevoked);
      }
    }
  }

  /** Makes every client prove its session again and fetch what it has missed. */
  requestReconnects() {
    for (const { socket } of this.#listConnections()) socket.close(CLOSE_CODES.reconnect);
  }

  /** Pings every socket, and drops those that did not answer the previous ping. */
  pingSockets() {
    for (const connection of this.#listConnections()) {
      if (connection.isAlive) connection.socket.ping();
      else connection.socket.terminate();
      connection.isAlive = false;
    }
  }

  #listConnections(userIds = [...this.#connectionsByUserId.keys()]) {
    return userIds.flatMap((userId) => [...(this.#connectionsByUserId.get(userId) ?? [])]);
  }

  #addConnection(userId, connection) {
    const connections = this.#connectionsByUserId.get(userId) ?? new Set();
    this.#connectionsByUserId.set(userId, connections.add(connection));
    if (connections.size <= MAX_SOCKETS_PER_USER) return;
    const [oldestConnection] = connections;
    connections.delete(oldestConnection);
    oldestConnection.socket.close(CLOSE_CODES.tooManySockets);
  }

  #removeConnection(userId, connection) {
    const connections = this.#connectionsByUserId.get(userId);
    connections?.delete(connection);
    if (connections?.size === 0) this.#connectionsByUserId.delete(userId);
  }
}
