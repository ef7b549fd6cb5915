import { FormScreen } from '../../../components/forms';
import { Column, Text } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { setDestination } from '../../../navigation/destination';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export const ProfileSetupScreen = ({ route }) => {
  const chosenRole = route.params?.role;
  const role = useAuth().user.role ?? chosenRole;
  const { form, saveProfile } = useProfileForm();

  const finishSetup = (values) => {
    // The navigator reads the destination as soon as the saved profile is complete.
    if (role === 'provider') setDestination({ routes: [{ name: 'ListingEditor' }] });
    return saveProfile(values, chosenRole);
  };

  return (
    <FormScreen
      title="Your profile"
      subtitle={chosenRole && 'Step 2 of 2'}
      form={form}
      submitLabel={role === 'provider' ? 'Continue to my listing' : 'Continue'}
      onSubmit={finishSetup}
    >
      <Column gap="xs">
        <Text variant="title">Tell us about you</Text>
        <Text color="muted">Only your name is needed. You can add the rest later in Settings.</Text>
      </Column>
      <ProfileFields form={form} role={role} />
    </FormScreen>
  );
};
