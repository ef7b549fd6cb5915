import { client } from './client';

export const getListing = (id) => client.get(`/listings/${id}`);
