import { Notice } from '../../../../components/ui';
import { OfferingGroups } from '../fields/OfferingGroups';
import { SubcategoryPicker } from '../fields/SubcategoryPicker';

export const SubjectsSection = ({ form, fields }) => {
  if (fields.category === null) {
    return <Notice message="Choose a category under Basics first, and its subjects appear here." />;
  }
  if (fields.category === 'tuition') return <OfferingGroups form={form} />;
  return <SubcategoryPicker form={form} fields={fields} />;
};
