/** Completes the end of `text` if it is the start of a place's `label`: "12, Koram" to "12, Koramangala, Bengaluru". */
export const completeAddress = (text, label) => {
  const parts = text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  if (parts.length === 0) return label;
  const index = parts.findIndex((_, start) =>
    label.toLowerCase().startsWith(parts.slice(start).join(', ').toLowerCase()),
  );
  return index < 0 ? text : [...parts.slice(0, index), label].join(', ');
};
