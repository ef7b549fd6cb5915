/**
 * An offering is one subject with its scope: a grade range or level, boards, mediums and exams. An
 * offering group is several `subjects` with one scope, which is how people enter and read them.
 */

const getScope = ({ gradeFrom, gradeTo, level, boards, mediums, exams }) => ({
  gradeFrom: gradeFrom ?? null,
  gradeTo: gradeTo ?? null,
  level: level ?? null,
  boards: boards ?? [],
  mediums: mediums ?? [],
  exams: exams ?? [],
});

/** Merges the offerings that have the same scope into groups, in order of first appearance. */
export const groupOfferings = (offerings) => {
  const groups = new Map();
  for (const offering of offerings) {
    const scope = getScope(offering);
    const key = Object.values(scope)
      .map((value) => [value].flat().sort())
      .join('|');
    const group = groups.get(key) ?? { subjects: [], ...scope };
    if (!group.subjects.includes(offering.subject)) group.subjects.push(offering.subject);
    groups.set(key, group);
  }
  return [...groups.values()];
};

export const expandOfferingGroups = (groups) =>
  groups.flatMap((group) => group.subjects.map((subject) => ({ subject, ...getScope(group) })));

export const listOfferedSubjects = (offerings) => [
  ...new Set(offerings.map(({ subject }) => subject)),
];

/** Returns the listing's offerings, plus one without a scope for each subcategory that has none. */
export const listAllOfferings = ({ offerings = [], subcategories = [] }) => {
  const offeredSubjects = listOfferedSubjects(offerings);
  const subjects = subcategories.filter((key) => !offeredSubjects.includes(key));
  return [...offerings, ...expandOfferingGroups([{ subjects }])];
};

/** Returns the range after a tap on `grade`: outside it extends, an end shrinks, inside restarts. */
export const toggleGrade = ({ gradeFrom, gradeTo }, grade) => {
  if (grade === gradeFrom && grade === gradeTo) return { gradeFrom: null, gradeTo: null };
  if (grade === gradeFrom) return { gradeFrom: grade + 1, gradeTo };
  if (grade === gradeTo) return { gradeFrom, gradeTo: grade - 1 };
  if (gradeFrom === null || (grade > gradeFrom && grade < gradeTo)) {
    return { gradeFrom: grade, gradeTo: grade };
  }
  return { gradeFrom: Math.min(gradeFrom, grade), gradeTo: Math.max(gradeTo, grade) };
};
