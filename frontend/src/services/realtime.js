import { SECOND_MS } from '@chalklane/common/durations';
import { createSocketTicket } from '../api/realtime';

/**
 * @typedef {object} RealtimeEvent
 * @property {'message:new' | 'message:read' | 'lead:new' | 'lead:changed' | 'fee:changed' |
 *   'notification:new' | 'notification:read' | 'connection:ready'} type `connection:ready` follows
 *   every connect; events from before it may have been missed
 * @property {string} [leadId]
 * @property {string[]} [kinds] the kinds of the new notifications
 *
 * @typedef {object} Realtime
 * @property {(apiUrl: string, onEvent: (event: RealtimeEvent) => void) => () => void} connect
 *   delivers the signed-in user's events until the returned function is called
 */

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const REPLY_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** The jitter spreads out the clients that lost the same server at the same moment. */
const getRetryDelayMs = (failureCount) =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 2);

class ReconnectingSocket {
  #url;
  #onEvent;
  #socket = null;
  #timer;
  #failureCount = 0;
  #isStopped = false;

  constructor(apiUrl, onEvent) {
    this.#url = `${apiUrl.replace(/^http/, 'ws')}/ws`;
    this.#onEvent = onEvent;
  }

  async openSocket() {
    try {
      const { token } = await createSocketTicket();
      if (this.#isStopped) return;
      this.#socket = new WebSocket(`${this.#url}?token=${token}`);
      this.#socket.onmessage = ({ data }) => this.#handleEvent(JSON.parse(data));
      this.#socket.onclose = () => this.#scheduleReconnect();
      this.#awaitFrame();
    } catch {
      this.#scheduleReconnect();
    }
  }

  stop() {
    this.#isStopped = true;
    this.#closeSocket();
  }

  #handleEvent(event) {
    this.#failureCount = 0;
    this.#setTimer(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    if (event.type !== 'pong') this.#onEvent(event);
  }

  #sendHeartbeat() {
    this.#socket.send(JSON.stringify({ type: 'ping' }));
    this.#awaitFrame();
  }

  /** Android never times a socket out, so silence has to count as a failure. */
  #awaitFrame() {
    this.#setTimer(() => this.#scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  #scheduleReconnect() {
    this.#closeSocket();
    if (this.#isStopped) return;
    this.#setTimer(() => this.openSocket(), getRetryDelayMs(this.#failureCount));
    this.#failureCount += 1;
  }

  #closeSocket() {
    clearTimeout(this.#timer);
    if (!this.#socket) return;
    this.#socket.onmessage = null;
    this.#socket.onclose = null;
    this.#socket.close();
    this.#socket = null;
  }

  #setTimer(callback, delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, delayMs);
  }
}

/** @type {Realtime} */
export const realtime = {
  connect(apiUrl, onEvent) {
    const socket = new ReconnectingSocket(apiUrl, onEvent);
    socket.openSocket();
    return () => socket.stop();
  },
};
