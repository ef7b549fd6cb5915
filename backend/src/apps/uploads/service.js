import { DAY_MS } from '@chalklane/common/durations';
import { toThumbnailUrl } from '@chalklane/common/schemas/uploads';
import { runInTransaction } from '../../platform/context.js';
import { NotFoundError, requireFound } from '../../platform/errors.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { prepareContent } from './content.js';
import * as queries from './queries.js';

const UNUSED_LIFETIME_MS = 14 * DAY_MS;

const UPLOAD_LIMIT = {
  name: 'uploads',
  max: 300,
  windowMs: DAY_MS,
  message: 'You’ve uploaded a lot today. Please try again tomorrow.',
};

const getThumbnailKey = (id) => `${id}-thumbnail`;

export const getUploadUrl = ({ settings }, id) => `${settings.publicUrl}/uploads/${id}`;

export const getThumbnailUrl = (context, id) => toThumbnailUrl(getUploadUrl(context, id));

/** Counts an upload against the user's limit and decodes it. Call it outside a transaction. */
export const prepareUpload = async (context, user, { kind, bytes }) => {
  await consumeRateLimit(context, UPLOAD_LIMIT, user.id);
  return { ownerId: user.id, kind, ...(await prepareContent(kind, bytes)) };
};

/** Stores the result of `prepareUpload`, and returns its id. */
export const savePreparedUpload = async (context, { bytes, thumbnailBytes, ...columns }) => {
  const id = await queries.insertUpload(context.db, {
    ...columns,
    byteCount: bytes.length,
    createdAt: context.clock.now(),
  });
  await Promise.all([
    context.files.writeFile(id, bytes),
    thumbnailBytes && context.files.writeFile(getThumbnailKey(id), thumbnailBytes),
  ]);
  return id;
};

/** Checks and stores `bytes` that did not arrive in a request, and returns the upload's id. */
export const storeUpload = async (context, { ownerId, kind, bytes }) =>
  savePreparedUpload(context, { ownerId, kind, ...(await prepareContent(kind, bytes)) });

/** Returns the rows of `ids` in order. Throws NotFoundError unless all are `user`'s and of `kind`. */
export const getOwnedUploads = async ({ db }, user, ids, kind) => {
  const uploads = await queries.lockOwnedUploads(db, { ownerId: user.id, kind, ids });
  return ids.map((id) => requireFound(uploads.find((upload) => upload.id === id)));
};

/** Returns the row with its `bytes`: a photo for anyone, a document for its owner and admins. */
export const readVisibleUpload = async ({ db, files }, user, id) => {
  const upload = requireFound(await queries.findUpload(db, id));
  const isVisible =
    upload.kind === 'photo' || user?.id === upload.ownerId || user?.role === 'admin';
  if (!isVisible) throw new NotFoundError();
  return { ...upload, bytes: await files.readFile(id) };
};

export const readThumbnail = async ({ db, files }, id) => {
  const upload = await queries.findUpload(db, id);
  if (upload?.kind !== 'photo') throw new NotFoundError();
  return { ...upload, bytes: await files.readFile(getThumbnailKey(id)) };
};

/** Deletes the uploads that no record refers to: at once if the owner is gone, else after 14 days. */
export const deleteUnusedUploads = (context) =>
  runInTransaction(context, async ({ db, clock, files }) => {
    const createdBefore = new Date(clock.now() - UNUSED_LIFETIME_MS);
    for (const { id } of await queries.deleteUnreferencedUploads(db, createdBefore)) {
      await Promise.all([files.deleteFile(id), files.deleteFile(getThumbnailKey(id))]);
    }
  });
