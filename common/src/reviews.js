import { getInitials } from './text.js';

export const STAR_VALUES = [1, 2, 3, 4, 5];

const TITLE_OR_INITIALS = /^((mr|mrs|ms|dr|prof|shri|smt)\.?|\p{Lu}|(\p{Lu}\.)+\p{Lu}?)$/iu;

/** Shortens a full name to a first name and an initial: "Dr. Priya S. Nair" is "Priya N." */
export const formatReviewerName = (fullName) => {
  const words = fullName.trim().split(/\s+/);
  const firstNameIndex = words.findIndex((word) => !TITLE_OR_INITIALS.test(word));
  const [firstName, ...laterNames] = words.slice(Math.max(firstNameIndex, 0));
  const initial = getInitials(laterNames.at(-1) ?? '');
  return initial ? `${firstName} ${initial}.` : firstName;
};

/** Formats a mean rating to one decimal, with halves rounded up: 4.35 is "4.4". */
export const formatRating = (ratingAvg) => (Math.round(ratingAvg * 10) / 10).toFixed(1);
