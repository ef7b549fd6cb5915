import { client } from './client';

export const getDashboard = (listingId) => client.get('/dashboard', { params: { listingId } });
