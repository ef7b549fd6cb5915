import { enqueueJob } from '../../platform/jobs.js';
import { listUploadsOfOwner } from './queries.js';
import { getUploadUrl } from './service.js';

export const exportPersonalData = async (context, user) => ({
  uploads: (await listUploadsOfOwner(context.db, user.id)).map(({ id, kind, createdAt }) => ({
    kind,
    url: getUploadUrl(context, id),
    createdAt,
  })),
});

/** Files cannot be rolled back, so a job deletes them once the account's deletion has committed. */
export const deletePersonalData = (context) => enqueueJob(context, 'deleteUnusedUploads', {});
