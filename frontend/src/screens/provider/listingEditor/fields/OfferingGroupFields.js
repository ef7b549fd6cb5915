import {
  BOARDS,
  COLLEGE_LEVELS,
  EXAMS,
  getCategory,
  MEDIUMS,
  pickEntries,
  SCHOOL_EXAMS,
  SKILL_LEVELS,
  toOptions,
} from '@chalklane/common/catalogue';
import { describeOfferings } from '@chalklane/common/listings/format';
import { BLANK_OFFERING } from '@chalklane/common/listings/formValues';
import { expandOfferingGroups } from '@chalklane/common/listings/offerings';
import { ChipSelect } from '../../../../components/forms';
import { Notice, SegmentedControl } from '../../../../components/ui';
import { useConfirm } from '../../../../context/DialogContext';
import { ExpandableChips } from './ExpandableChips';
import { GradeRangePicker } from './GradeRangePicker';

const TUITION = getCategory('tuition');

const KINDS = [
  { value: 'school', label: 'School' },
  { value: 'college', label: 'College' },
  { value: 'exams', label: 'Exams' },
  { value: 'career', label: 'Career' },
];

const LEVELS_BY_KIND = { college: COLLEGE_LEVELS, career: SKILL_LEVELS };

const KIND_DIALOG = {
  title: 'Replace these subjects?',
  message: 'To keep them as well, tap “Add subjects for other classes” below them.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep them',
};

/** The kind's own subjects, and any others that a listing made through the API already has. */
const listSubjects = ({ kind, subjects }) => {
  const { subcategories } = TUITION.groups.find(({ key }) => key === kind);
  return [...new Set([...subcategories, ...pickEntries(TUITION.subcategories, subjects)])];
};

export const OfferingGroupFields = ({ group, error, onChange }) => {
  const confirmAction = useConfirm();
  const { kind } = group;
  const levels = LEVELS_BY_KIND[kind];
  const [description] = describeOfferings(expandOfferingGroups([group]));

  const bindProperty = (name) => ({
    value: group[name],
    onChange: (value) => onChange({ ...group, [name]: value }),
  });

  const changeKind = async (nextKind) => {
    if (nextKind === kind) return;
    if (group.subjects.length === 0 || (await confirmAction(KIND_DIALOG))) {
      onChange({ ...BLANK_OFFERING, kind: nextKind });
    }
  };

  return (
    <>
      <SegmentedControl options={KINDS} value={kind} onChange={changeKind} />
      <ExpandableChips
        label="Subjects"
        entries={listSubjects(group)}
        initialCount={8}
        error={error}
        {...bindProperty('subjects')}
      />
      {kind === 'school' && (
        <>
          <GradeRangePicker range={group} onChange={(range) => onChange({ ...group, ...range })} />
          <ChipSelect
            label="Boards"
            options={toOptions(BOARDS)}
            isMultiple
            {...bindProperty('boards')}
          />
          <ExpandableChips
            label="Entrance exams"
            entries={pickEntries(EXAMS, [...new Set([...SCHOOL_EXAMS, ...group.exams])])}
            initialCount={3}
            isOptional
            {...bindProperty('exams')}
          />
        </>
      )}
      {kind === 'exams' && (
        <ExpandableChips
          label="Exams"
          entries={EXAMS}
          initialCount={9}
          {...bindProperty('exams')}
        />
      )}
      {levels && (
        <ChipSelect
          label="Level"
          options={toOptions(levels)}
          isOptional
          {...bindProperty('level')}
        />
      )}
      <ExpandableChips
        label="Medium of teaching"
        entries={MEDIUMS}
        initialCount={2}
        isOptional
        {...bindProperty('mediums')}
      />
      {description && (
        <Notice icon="eye-outline" title="Learners will read" message={description} />
      )}
    </>
  );
};
