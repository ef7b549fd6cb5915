import { client } from './client';

export const recordListingView = (listingId) => client.post(`/listings/${listingId}/views`, {});

export const getPromotion = (listingId) => client.get(`/listings/${listingId}/promotion`);

export const getPosterPath = (listingId) => `/listings/${listingId}/poster.pdf`;
