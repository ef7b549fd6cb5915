/** Formats a count with its noun: `formatCount(2, 'batch', 'batches')` is "2 batches". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-IN')} ${count === 1 ? singular : plural}`;

/** Returns the first letters of the first two words of `name`, in any script. */
export const getInitials = (name) =>
  name
    .split(/\s+/)
    .map((word) => word.match(/[\p{L}\p{N}]/u)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** Joins the non-empty `parts` into one caption: "Maths · Class 10". */
export const joinCaption = (parts) => parts.filter(Boolean).join(' · ');

/** Shortens `text` to `maxLength` code points, ending with an ellipsis if it was cut. */
export const truncateText = (text, maxLength) => {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
};
