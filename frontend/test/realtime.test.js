import { createSocketTicket } from '../src/api/realtime';
import { realtime } from '../src/services/realtime';

jest.mock('../src/api/realtime', () => ({ createSocketTicket: jest.fn() }));

let sockets;
let onEvent;
let disconnect;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  receiveEvent(type) {
    this.onmessage({ data: JSON.stringify({ type }) });
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  onEvent = jest.fn();
  createSocketTicket.mockImplementation(async () => ({ token: `ticket-${sockets.length}` }));
  disconnect = realtime.connect('https://api.chalklane.test', onEvent);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  disconnect();
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('each connection has a ticket of its own, over TLS', async () => {
  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(1000);
  expect(sockets.map(({ url }) => url)).toEqual([
    'wss://api.chalklane.test/ws?token=ticket-0',
    'wss://api.chalklane.test/ws?token=ticket-1',
  ]);
});

test('the delay between failed attempts doubles up to 30 seconds', async () => {
  const delaysMs = [];
  for (let attempt = 0; attempt < 7; attempt += 1) {
    const closedAt = Date.now();
    sockets.at(-1).onclose();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closedAt);
  }
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a failed ticket request is retried', async () => {
  createSocketTicket.mockRejectedValueOnce(new Error('Network error'));
  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(3000);
  expect(sockets).toHaveLength(2);
});

test('an answered heartbeat keeps the socket, and is not passed on as an event', async () => {
  sockets[0].receiveEvent('connection:ready');
  await jest.advanceTimersByTimeAsync(25_000);
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  sockets[0].receiveEvent('pong');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(sockets).toHaveLength(1);
  expect(onEvent.mock.calls).toEqual([[{ type: 'connection:ready' }]]);
});

test('an unanswered heartbeat replaces the socket', async () => {
  sockets[0].receiveEvent('connection:ready');
  await jest.advanceTimersByTimeAsync(36_000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('disconnecting cancels a pending reconnection', async () => {
  sockets[0].onclose();
  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
