import { AGE_GROUPS, CLASS_FORMATS, GENDERS, toOptions } from '@chalklane/common/catalogue';
import { isDetailRelevant } from '@chalklane/common/listings/details';
import { LISTING_LIMITS } from '@chalklane/common/schemas/listingFields';
import { StyleSheet } from 'react-native';
import {
  ChipsField,
  NumberField,
  PhoneField,
  SwitchField,
  TextField,
} from '../../../../components/forms';
import { Card } from '../../../../components/ui';

const QUALIFICATION_EXAMPLES = {
  tuition: 'Such as M.Sc. Maths, B.Ed.',
  hobby: 'Such as Grade 8 in guitar',
  fitness: 'Such as Certified yoga teacher',
  language: 'Such as DALF C1',
  preschool: 'Such as Montessori-trained staff',
};

const CHOICE_FIELDS = [
  {
    name: 'classFormats',
    label: 'Class size',
    options: toOptions(CLASS_FORMATS),
    isMultiple: true,
  },
  { name: 'ageGroups', label: 'Age groups', options: toOptions(AGE_GROUPS), isMultiple: true },
  { name: 'tutorGender', label: 'Your gender', options: toOptions(GENDERS), isOptional: true },
];

export const AboutSection = ({ form, fields }) => (
  <>
    <TextField
      form={form}
      name="about"
      label="About your classes"
      placeholder="How you teach, whom it suits, and what a class is like"
      characterLimit={LISTING_LIMITS.aboutLength}
      multiline
      inputStyle={styles.about}
    />
    <TextField
      form={form}
      name="qualifications"
      label="Qualifications"
      placeholder={QUALIFICATION_EXAMPLES[fields.category]}
    />
    <NumberField form={form} name="experienceYears" label="Years of experience" />
    <Card>
      <SwitchField
        form={form}
        name="freeDemo"
        label={fields.category === 'preschool' ? 'Free trial day' : 'Free demo class'}
        hint="Learners can try before they pay"
      />
    </Card>
    {CHOICE_FIELDS.filter(({ name }) => isDetailRelevant(fields, name)).map((field) => (
      <ChipsField key={field.name} form={form} {...field} />
    ))}
    <PhoneField
      form={form}
      name="contactPhone"
      label="Phone for calls"
      hint="Shown to signed-in learners. Leave it empty to get messages only."
    />
  </>
);

const styles = StyleSheet.create({ about: { minHeight: 148 } });
