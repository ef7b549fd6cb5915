/**
 * @typedef {object} CatalogueEntry
 * @property {string} key a slug. Listings store it, so it never changes.
 * @property {string} label
 * @property {string[]} aliases other names and spellings, in lower case
 */

/** Builds CatalogueEntries from `{key: [label, ...aliases]}`. */
export const defineEntries = (namesByKey) =>
  Object.entries(namesByKey).map(([key, [label, ...aliases]]) => ({ key, label, aliases }));

/** Returns the entries of `keys`, in the order of `keys`. */
export const pickEntries = (entries, keys) =>
  keys.map((key) => entries.find((entry) => entry.key === key));

/** Creates a function that returns the label of a key, or the key itself if `entries` lacks it. */
export const createLabelLookup = (entries) => {
  const labels = new Map(entries.map(({ key, label }) => [key, label]));
  return (key) => labels.get(key) ?? key;
};

/** Converts entries to the `{value, label}` options of the form controls. */
export const toOptions = (entries) =>
  entries.map(({ key, label, icon }) => ({ value: key, label, icon }));
