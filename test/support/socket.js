import { once } from 'node:events';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 20_000;

export const createSocket = (baseUrl, token) =>
  new WebSocket(`${baseUrl.replace('http', 'ws')}/ws?token=${token}`);

/**
 * Opens the socket of the API client `client` at `baseUrl`, and resolves once it is ready.
 * `events` holds all that it has received, and `closeCode` resolves when it closes.
 */
export const openSocket = async (baseUrl, client) => {
  const { token } = await client.post('/ws/tickets');
  const socket = createSocket(baseUrl, token);
  const events = [];
  socket.on('message', (frame) => events.push(JSON.parse(frame)));
  // An error is always followed by "close".
  socket.on('error', () => {});
  const closeCode = new Promise((resolve) => socket.on('close', resolve));

  /** Resolves to the first event of `type`, which may already have arrived. */
  const waitForEvent = async (type) => {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    const findEvent = () => events.find((event) => event.type === type);
    while (!findEvent()) await once(socket, 'message', { signal });
    return findEvent();
  };

  await waitForEvent('connection:ready');
  return { socket, events, closeCode, waitForEvent };
};
