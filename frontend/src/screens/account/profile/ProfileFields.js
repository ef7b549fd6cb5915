import { PhoneField, TextField } from '../../../components/forms';
import { HomeField } from './HomeField';
import { PhotoField } from './PhotoField';

const HINTS = {
  learner: {
    home: 'We show classes near it when GPS is off. Only you see it.',
    phone: 'A tutor sees it only if you share it in an enquiry.',
  },
  provider: {
    home: 'Only you see it. Your listing has its own address.',
    phone: 'Only you see it. Your listing has its own number.',
  },
};

export const ProfileFields = ({ form, role }) => (
  <>
    <PhotoField form={form} />
    <TextField
      form={form}
      name="name"
      label="Your name"
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
    <HomeField form={form} hint={HINTS[role]?.home} />
    <PhoneField form={form} name="phone" isOptional hint={HINTS[role]?.phone} autoComplete="tel" />
  </>
);
