import { listUploadsOfOwner } from './queries.js';
import { getUploadUrl } from './service.js';

export const exportPersonalData = async (context, user) => ({
  uploads: (await listUploadsOfOwner(context.db, user.id)).map(({ id, kind, createdAt }) => ({
    kind,
    url: getUploadUrl(context, id),
    createdAt,
  })),
});
