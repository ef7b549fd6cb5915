import { randomUUID } from 'expo-crypto';
import { client } from './client';

/** With a key of its own, a reconnection does not displace the key of a write that awaits a retry. */
export const createSocketTicket = () =>
  client.post('/ws/tickets', {}, { headers: { 'Idempotency-Key': randomUUID() } });
