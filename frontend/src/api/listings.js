import { client } from './client';

export const getListing = (id) => client.get(`/listings/${id}`);

export const listOwnListings = () => client.get('/my/listings');

export const getOwnListing = (id) => client.get(`/my/listings/${id}`);

export const createListing = (id, fields) => client.post('/listings', { id, ...fields });

export const updateListing = (id, changes) => client.patch(`/listings/${id}`, changes);

export const publishListing = (id) => client.post(`/listings/${id}/publish`, {});

export const unpublishListing = (id) => client.post(`/listings/${id}/unpublish`, {});

export const duplicateListing = (id) => client.post(`/listings/${id}/duplicate`, {});

export const deleteDraft = (id) => client.delete(`/listings/${id}`);
