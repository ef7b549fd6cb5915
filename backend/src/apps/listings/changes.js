/** Turns a request's changes into the columns and children to store. It writes nothing. */
import { fillFeeTitles, getLowestFee } from '@chalklane/common/listings/feePlans';
import { getPublicPoint, isAddressPrivateByDefault } from '@chalklane/common/listings/privacy';
import { ConflictError } from '../../platform/errors.js';
import { parsePhoneField } from '../../platform/phones.js';
import { hasFeeRecords } from '../fees/service.js';
import { resolveLocation } from './location.js';
import { getStatus } from './status.js';
import { resolveSubjects } from './subjects.js';

const PRESET_FIELDS = ['addressPrivate', 'currency', 'timeZone'];

/** In a draft, each of PRESET_FIELDS follows the type or the place until the provider sets it. */
const resolvePresets = (listing, changes, place) => {
  const presets = {
    addressPrivate: changes.type && isAddressPrivateByDefault(changes.type),
    currency: place?.currency,
    timeZone: place?.timeZone,
  };
  const explicitFields = PRESET_FIELDS.filter(
    (field) => field in changes || listing.explicitFields.includes(field),
  );
  const columns = { explicitFields };
  for (const field of PRESET_FIELDS) {
    const followsPreset = getStatus(listing) === 'draft' && !explicitFields.includes(field);
    columns[field] = (followsPreset ? presets[field] : changes[field]) ?? listing[field];
  }
  return columns;
};

const resolveCurrency = async (context, listing, changes, currency) => {
  if (currency === listing.currency || !(await hasFeeRecords(context, listing.id))) return currency;
  if (!changes.currency) return listing.currency;
  const message = 'The currency can’t change once you have recorded fees';
  throw new ConflictError('currency_locked', message, { fields: { currency: message } });
};

/** `listing` is the stored row with its children. A child that is undefined stays as it is. */
export const resolveChanges = async (context, listing, changes) => {
  const { timings, feePlans, offerings, photos, published, locationApproximate, ...fields } =
    changes;
  const subjects = resolveSubjects(listing, changes);
  const location = await resolveLocation(context, listing, changes);
  const presets = resolvePresets(listing, changes, location.place);
  const { pinLat, pinLng, country } = { ...listing, ...location.columns };

  return {
    columns: {
      ...fields,
      ...location.columns,
      ...presets,
      ...getPublicPoint({ lat: pinLat, lng: pinLng }, presets.addressPrivate),
      ...getLowestFee(feePlans ?? listing.feePlans),
      ...('contactPhone' in changes && {
        contactPhone: parsePhoneField('contactPhone', changes.contactPhone, country),
      }),
      currency: await resolveCurrency(context, listing, changes, presets.currency),
      subcategories: subjects.subcategories,
      published: listing.published && published !== false,
      updatedAt: context.clock.now(),
    },
    children: {
      timings,
      feePlans: feePlans && fillFeeTitles(feePlans),
      offerings: subjects.offerings,
      photoIds: photos,
    },
  };
};
