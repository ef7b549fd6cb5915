import { client } from './client';

export const checkHealth = () => client.get('/health');

export const sendOutboxEntry = ({ id, request }) =>
  client.request({ ...request, headers: { 'Idempotency-Key': id } });
