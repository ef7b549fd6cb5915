import { client, postFile } from './client';

export const listBatches = () => client.get('/batches');

export const createBatch = (fields) => client.post('/batches', fields);

export const updateBatch = (id, changes) => client.patch(`/batches/${id}`, changes);

export const listRoster = (batchId) => client.get(`/batches/${batchId}/enrolments`);

export const listRosters = (cursor) => client.get('/rosters', { params: { cursor } });

export const enrolStudent = (batchId, fields) =>
  client.post(`/batches/${batchId}/enrolments`, fields);

export const updateEnrolment = (id, changes) => client.patch(`/enrolments/${id}`, changes);

export const transferEnrolment = (id, fields) => client.post(`/enrolments/${id}/transfer`, fields);

export const deleteEnrolment = (id) => client.delete(`/enrolments/${id}`);

export const countMarksOutside = (id, dates) =>
  client.get(`/enrolments/${id}/marks-outside`, { params: dates });

export const convertLead = (leadId, fields) => client.post(`/leads/${leadId}/convert`, fields);

export const importRoster = (batchId, filePart, params) =>
  postFile(`/batches/${batchId}/import`, filePart, { params });
