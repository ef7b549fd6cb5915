import {
  BOARDS,
  CATEGORIES,
  EXAMS,
  GENDERS,
  getCategory,
  getSubcategory,
  GRADES,
  MEDIUMS,
} from '@chalklane/common/catalogue';
import { SUBJECT_GROUPS } from '@chalklane/common/search/filters';
import { Divider } from '../../ui';
import { OptionFilter } from './OptionFilter';

const GRADE_ENTRIES = GRADES.map((grade) => ({ key: grade, label: String(grade) }));

const TUITION_FILTERS = [
  { name: 'grade', label: 'Class', entries: GRADE_ENTRIES },
  { name: 'board', label: 'Board', entries: BOARDS },
  { name: 'exam', label: 'Exam', entries: EXAMS },
  { name: 'medium', label: 'Medium of teaching', entries: MEDIUMS },
  { name: 'gender', label: 'Tutor’s gender', entries: GENDERS },
];

const findGroup = (key) => SUBJECT_GROUPS.find((group) => group.key === key);

/** A typed search such as "guitar" sets no category, but implies one. */
const getImpliedCategoryKey = ({ category, subcategory, group }) =>
  category ?? getSubcategory(subcategory)?.categories[0] ?? findGroup(group)?.category;

/**
 * `search` is the edited search. The subjects stay those of `initialSearch` after its subject is
 * deselected, so that another one can be picked.
 */
export const SubjectFilters = ({ form, search, initialSearch }) => {
  const categoryKey =
    getImpliedCategoryKey(search) ??
    getImpliedCategoryKey({ subcategory: initialSearch.subcategory });
  const subjects = (findGroup(search.group) ?? getCategory(categoryKey))?.subcategories;

  const clearDependentFilters = () => {
    for (const name of ['group', 'subcategory', ...TUITION_FILTERS.map((filter) => filter.name)]) {
      form.setValue(name, null);
    }
  };

  return (
    <>
      <OptionFilter
        form={form}
        name="category"
        label="Category"
        entries={CATEGORIES}
        onChange={clearDependentFilters}
      />
      {subjects && (
        <OptionFilter
          key={categoryKey}
          form={form}
          name="subcategory"
          label="Subject"
          entries={subjects}
        />
      )}
    </>
  );
};

export const TuitionFilters = ({ form, search }) => {
  const isTuition =
    getImpliedCategoryKey(search) === 'tuition' || TUITION_FILTERS.some(({ name }) => search[name]);
  if (!isTuition) return null;
  return (
    <>
      <Divider />
      {TUITION_FILTERS.map((filter) => (
        <OptionFilter key={filter.name} form={form} {...filter} />
      ))}
    </>
  );
};
