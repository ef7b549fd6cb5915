import { EventEmitter } from 'node:events';

const EVENT_TYPES = [
  'connection:ready',
  'lead:changed',
  'lead:new',
  'message:new',
  'message:read',
  'notification:new',
  'notification:read',
];

/** A Realtime whose events a test sends with `emit(type, payload)`. */
export class LocalRealtime extends EventEmitter {
  isConnected = false;

  connect(_apiUrl, onEvent) {
    for (const type of EVENT_TYPES) this.on(type, (payload) => onEvent({ type, ...payload }));
    this.isConnected = true;
    return () => {
      this.removeAllListeners();
      this.isConnected = false;
    };
  }
}
