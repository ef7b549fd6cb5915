import { client } from './client';

export const getAudience = (params) => client.get('/updates/audience', { params });

export const sendUpdate = (fields) => client.post('/updates', fields);

export const listSentUpdates = (params) => client.get('/updates', { params });

export const listReceivedUpdates = (cursor) => client.get('/my/updates', { params: { cursor } });

export const markUpdateRead = (id) => client.post('/my/updates/read', { ids: [id] });
