import { client } from './client';

export const listOwnListings = () => client.get('/my/listings');
