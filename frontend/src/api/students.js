import { client } from './client';

export const listStudents = (params) => client.get('/students', { params });

export const getStudent = (id) => client.get(`/students/${id}`);

export const updateStudent = (id, changes) => client.patch(`/students/${id}`, changes);

export const unlinkStudent = (id) => client.delete(`/students/${id}/learner`);

export const createInvite = (id) => client.post(`/students/${id}/invite`, {});

export const revokeInvite = (id) => client.delete(`/students/${id}/invite`);

export const acceptInvite = (code) => client.post('/invites/accept', { code });
