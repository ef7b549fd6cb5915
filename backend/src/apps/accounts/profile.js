import { DEFAULT_COUNTRY } from '@chalklane/common/phone';
import { ConflictError } from '../../platform/errors.js';
import { parsePhoneField } from '../../platform/phones.js';
import { findNearestPlace } from '../places/service.js';
import { getOwnedUploads, getThumbnailUrl } from '../uploads/service.js';
import * as queries from './queries.js';
import { getUser } from './users.js';

export const toUserReply = (context, user) => ({
  ...user,
  photoUrl: user.photoId ? getThumbnailUrl(context, user.photoId) : null,
});

export const getProfile = async (context, id) => toUserReply(context, await getUser(context, id));

const chooseRole = async ({ db }, user, role) => {
  if ((await queries.setRoleOnce(db, user.id, role)) === 0) {
    throw new ConflictError(
      'role_already_chosen',
      'Your role is already chosen and can’t be changed',
    );
  }
};

/** A home that arrives without a label is named after the nearest place. */
const buildHomeColumns = async (context, { homeLat, homeLng, homeLabel }) => {
  if (homeLat === undefined) return {};
  if (homeLat === null) return { homeLat, homeLng, homeLabel: null, homeCountry: null };
  const place = await findNearestPlace(context, { lat: homeLat, lng: homeLng });
  return { homeLat, homeLng, homeLabel: homeLabel || place.label, homeCountry: place.country };
};

/** Stores the properties of `changes` that are not undefined. */
export const updateProfile = async (context, user, changes) => {
  const { role, name, photoId, pushEnabled } = changes;
  if (role) await chooseRole(context, user, role);
  if (photoId) await getOwnedUploads(context, user, [photoId], 'photo');
  const homeColumns = await buildHomeColumns(context, changes);
  const country = homeColumns.homeCountry ?? user.homeCountry ?? DEFAULT_COUNTRY;
  const phone = parsePhoneField('phone', changes.phone, country);
  await queries.updateUser(context.db, user.id, {
    name,
    photoId,
    phone,
    pushEnabled,
    ...homeColumns,
  });
};
