import { client } from './client';

export const createReport = (report) => client.post('/reports', report);

export const listReports = (params) => client.get('/reports', { params });

export const resolveReport = ({ id, resolution }) =>
  client.post(`/reports/${id}/resolve`, { resolution });
