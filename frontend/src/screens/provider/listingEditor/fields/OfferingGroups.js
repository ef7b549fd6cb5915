import { BLANK_OFFERING } from '@chalklane/common/listings/formValues';
import { useController } from 'react-hook-form';
import { Notice } from '../../../../components/ui';
import { OfferingGroupFields } from './OfferingGroupFields';
import { RepeatedCards } from './RepeatedCards';

/** Tuition's subjects, as sets that each share their classes, boards, level or exams. */
export const OfferingGroups = ({ form }) => {
  const {
    field: { value: groups, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'offerings' });
  return (
    <>
      {error?.message && <Notice tone="danger" message={error.message} />}
      <RepeatedCards
        noun="set of subjects"
        addLabel="Add subjects for other classes"
        keys={[...groups.keys()]}
        onAdd={() => onChange([...groups, BLANK_OFFERING])}
        onRemove={(removedIndex) => onChange(groups.filter((_, index) => index !== removedIndex))}
      >
        {(index) => (
          <OfferingGroupFields
            group={groups[index]}
            error={error?.[index]?.subjects?.message}
            onChange={(nextGroup) =>
              onChange(groups.map((group, other) => (other === index ? nextGroup : group)))
            }
          />
        )}
      </RepeatedCards>
    </>
  );
};
