import { client } from './client';

export const searchListings = (params) => client.get('/listings', { params });

export const searchMap = (params) => client.get('/listings/map', { params });

export const suggestListings = (params) => client.get('/listings/suggestions', { params });
