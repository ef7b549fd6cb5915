import { client } from './client';

export const searchPlaces = (params) => client.get('/places', { params });

export const findNearestPlace = ({ lat, lng }) =>
  client.get('/places/nearest', { params: { lat, lng } });
