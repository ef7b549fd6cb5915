import { FormScreen } from '../../../components/forms';
import { useAuth } from '../../../context/AuthContext';
import { useToast } from '../../../context/ToastContext';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export const EditProfileScreen = ({ navigation }) => {
  const { user } = useAuth();
  const { form, saveProfile } = useProfileForm();
  const { showToast } = useToast();

  const saveChanges = async (values) => {
    await saveProfile(values);
    showToast('Profile saved');
    navigation.goBack();
  };

  return (
    <FormScreen title="Edit profile" subtitle={user.email} form={form} onSubmit={saveChanges}>
      <ProfileFields form={form} role={user.role} />
    </FormScreen>
  );
};
