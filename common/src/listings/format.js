import {
  getBoardLabel,
  getCategoryLabel,
  getExamLabel,
  getLevelLabel,
  getMediumLabel,
  getSubcategoryLabel,
} from '../catalogue.js';
import { DAYS_FROM_MONDAY } from '../dates.js';
import { formatMoney } from '../money.js';
import { joinCaption } from '../text.js';
import { groupOfferings, listAllOfferings, listOfferedSubjects } from './offerings.js';

const SUMMARY_LABEL_COUNT = 3;

/** "₹2,500 / month", or "Free" for an amount of zero. */
export const formatFee = (amount, currency, period) =>
  amount === 0 ? 'Free' : `${formatMoney(amount, currency)} / ${period}`;

/** "Class 10" or "Classes 8–10" */
export const formatGrades = (gradeFrom, gradeTo = gradeFrom) =>
  gradeFrom === gradeTo ? `Class ${gradeFrom}` : `Classes ${gradeFrom}–${gradeTo}`;

/** "Maths, Science, English +2" when there are more than `maxCount` keys. */
export const formatLabels = (keys, getLabel, maxCount = Infinity) => {
  const text = keys.slice(0, maxCount).map(getLabel).join(', ');
  return keys.length > maxCount ? `${text} +${keys.length - maxCount}` : text;
};

/** "Classes 8–10 · CBSE, ICSE · Hindi medium", for a group from `groupOfferings`. */
export const describeOfferingScope = ({ gradeFrom, gradeTo, level, boards, exams, mediums }) =>
  joinCaption([
    gradeFrom && formatGrades(gradeFrom, gradeTo),
    level && getLevelLabel(level),
    formatLabels(boards, getBoardLabel),
    formatLabels(exams, getExamLabel),
    mediums.length > 0 && `${formatLabels(mediums, getMediumLabel)} medium`,
  ]);

/** Returns one line per scope, such as "Maths, Science · Classes 8–10 · CBSE, ICSE". */
export const describeOfferings = (offerings) =>
  groupOfferings(offerings).map((group) =>
    joinCaption([formatLabels(group.subjects, getSubcategoryLabel), describeOfferingScope(group)]),
  );

/**
 * The line under a listing's name. It states a scope only if every subject has that scope, since
 * Class 10 English and Class 5 maths must not read as "English, Maths · Classes 5–10".
 */
export const summarizeListing = (listing) => {
  const offerings = listAllOfferings(listing);
  const groups = groupOfferings(offerings);
  if (groups.length === 0) return getCategoryLabel(listing.category) ?? '';
  const exams = [...new Set(groups.flatMap((group) => group.exams))];
  return joinCaption([
    formatLabels(listOfferedSubjects(offerings), getSubcategoryLabel, SUMMARY_LABEL_COUNT),
    groups.length === 1
      ? describeOfferingScope({ ...groups[0], mediums: [] })
      : formatLabels(exams, getExamLabel, SUMMARY_LABEL_COUNT),
  ]);
};

const compareTimings = (first, second) =>
  DAYS_FROM_MONDAY.indexOf(first.dayOfWeek) - DAYS_FROM_MONDAY.indexOf(second.dayOfWeek) ||
  first.start.localeCompare(second.start);

/** Merges timings that differ only in their day into `{days, start, end, label}`, Monday first. */
export const groupTimings = (timings) => {
  const groups = new Map();
  for (const { dayOfWeek, start, end, label = '' } of [...timings].sort(compareTimings)) {
    const key = `${start}-${end}-${label}`;
    const group = groups.get(key) ?? { days: [], start, end, label };
    if (!group.days.includes(dayOfWeek)) group.days.push(dayOfWeek);
    groups.set(key, group);
  }
  return [...groups.values()];
};

export const expandTimingGroups = (groups) =>
  groups.flatMap(({ days, start, end, label = '' }) =>
    days.map((dayOfWeek) => ({ dayOfWeek, start, end, label })),
  );
