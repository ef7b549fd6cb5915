import {
  EXAMS,
  getCategory,
  LANGUAGE_EXAMS,
  pickEntries,
  toOptions,
} from '@chalklane/common/catalogue';
import { groupOfferings, listAllOfferings } from '@chalklane/common/listings/offerings';
import { useState } from 'react';
import { ChipSelect } from '../../../../components/forms';
import { Notice, SearchBar } from '../../../../components/ui';
import { ExpandableChips } from './ExpandableChips';

const MIN_COUNT_FOR_SEARCH = 20;

const filterGroups = (groups, text) => {
  const query = text.trim().toLowerCase();
  const isMatch = ({ label, aliases }) =>
    [label.toLowerCase(), ...aliases].some((name) => name.includes(query));
  return groups
    .map((group) => ({ ...group, subcategories: group.subcategories.filter(isMatch) }))
    .filter(({ subcategories }) => subcategories.length > 0);
};

/** The proficiency exams of the chosen languages. Each is stored in its language's offering. */
const LanguageExams = ({ form, fields }) => {
  const examKeys = fields.subcategories.flatMap((key) => LANGUAGE_EXAMS[key] ?? []);
  if (examKeys.length === 0) return null;

  const changeExams = (exams) => {
    const offerings = listAllOfferings(fields).map((offering) => ({
      ...offering,
      exams: exams.filter((exam) => LANGUAGE_EXAMS[offering.subject]?.includes(exam)),
    }));
    form.setValue('offerings', groupOfferings(offerings));
  };

  return (
    <ChipSelect
      label="Exam preparation"
      options={toOptions(pickEntries(EXAMS, examKeys))}
      value={fields.offerings.flatMap(({ exams }) => exams)}
      onChange={changeExams}
      isMultiple
      isOptional
    />
  );
};

/** The subcategories of any category but tuition, by group. */
export const SubcategoryPicker = ({ form, fields }) => {
  const [text, setText] = useState('');
  const category = getCategory(fields.category);
  const groups = filterGroups(category.groups, text);
  return (
    <>
      {category.subcategories.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchBar
          value={text}
          onChangeText={setText}
          placeholder={`Search ${category.label.toLowerCase()}`}
        />
      )}
      {groups.map(({ key, label, subcategories }) => (
        <ExpandableChips
          key={key}
          label={label}
          entries={subcategories}
          initialCount={6}
          value={fields.subcategories}
          onChange={(keys) => form.setValue('subcategories', keys)}
        />
      ))}
      {groups.length === 0 && (
        <Notice
          tone="muted"
          message="Nothing matches that. Choose the closest one, and describe the rest under About."
        />
      )}
      <LanguageExams form={form} fields={fields} />
    </>
  );
};
