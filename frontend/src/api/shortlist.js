import { client } from './client';

export const getShortlist = () => client.get('/shortlist');

export const setShortlisted = ({ listingId, isShortlisted }) =>
  isShortlisted
    ? client.put(`/shortlist/${listingId}`, {})
    : client.delete(`/shortlist/${listingId}`);
