/** Works out what the editor sends, from its form `values` and the `savedValues` that the server has. */
import { createListingFormSchema } from '../schemas/listingForm.js';
import { toListingFields } from './formValues.js';

/** Fields that give each other their meaning, and so are sent or held back together. */
const FIELD_GROUPS = [
  ['type', 'addressPrivate'],
  ['category', 'subcategories', 'offerings'],
  ['address', 'lat', 'lng', 'locationApproximate', 'locality', 'country'],
  ['currency', 'feePlans'],
];

const expandFieldGroups = (fields) =>
  fields.flatMap((field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? [field]);

const pickFields = (values, fields) =>
  Object.fromEntries(expandFieldGroups(fields).map((field) => [field, values[field]]));

/** JSON that tells null from NaN, which a number field holds for text that is not a number. */
export const serializeValue = (value) =>
  JSON.stringify(value, (_key, child) => (Number.isNaN(child) ? 'NaN' : child));

/** Returns the fields of `values` that differ from `savedValues`, or null if none does. */
export const getEdits = (values, savedValues) => {
  const fields = Object.keys(values).filter(
    (field) => serializeValue(values[field]) !== serializeValue(savedValues[field]),
  );
  return fields.length > 0 ? pickFields(values, fields) : null;
};

/** @returns {{field: string, message: string}[]} the first error of each invalid top-level field */
export const listInvalidFields = (values) => {
  const issues = createListingFormSchema(values.country).safeParse(values).error?.issues ?? [];
  return issues
    .filter((issue) => issue === issues.find(({ path }) => path[0] === issue.path[0]))
    .map(({ path, message }) => ({ field: path[0], message }));
};

/**
 * Plans a save of the valid edits; an invalid field keeps its saved value.
 * @returns {{changes: object | null, nextSavedValues: object}} `changes` is a PATCH body
 */
export const planSave = (values, savedValues) => {
  const invalidFields = listInvalidFields(values).map(({ field }) => field);
  const nextSavedValues = { ...values, ...pickFields(savedValues, invalidFields) };
  return {
    changes: getEdits(toListingFields(nextSavedValues), toListingFields(savedValues)),
    // A deep copy, since react-hook-form changes its values in place.
    nextSavedValues: JSON.parse(JSON.stringify(nextSavedValues)),
  };
};
