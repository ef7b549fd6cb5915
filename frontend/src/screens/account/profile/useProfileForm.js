import { formatPhone } from '@chalklane/common/phone';
import { profileFieldsSchema } from '@chalklane/common/schemas/accounts';
import { z } from 'zod';
import { useSchemaForm } from '../../../components/forms';
import { useAuth } from '../../../context/AuthContext';
import { useUpdateProfile } from '../../../hooks/accounts';
import { useUploadFile } from '../../../hooks/uploads';

const profileFormSchema = profileFieldsSchema.extend({
  photo: z.looseObject({ uri: z.string() }).nullable(),
  home: z.object({ label: z.string(), lat: z.number(), lng: z.number() }).nullable(),
});

const getFormValues = ({ name, phone, photoUrl, homeLat, homeLng, homeLabel }) => ({
  name,
  phone: phone ? formatPhone(phone) : '',
  photo: photoUrl ? { uri: photoUrl } : null,
  home: homeLat === null ? null : { label: homeLabel ?? '', lat: homeLat, lng: homeLng },
});

/** Returns the signed-in user's profile `form`, and `saveProfile(values, role)`. */
export const useProfileForm = () => {
  const { user } = useAuth();
  const form = useSchemaForm(profileFormSchema, getFormValues(user));
  const uploadFile = useUploadFile();
  const updateProfile = useUpdateProfile();

  /** Resolves to undefined for an unchanged photo. A repeated save reuses the earlier upload. */
  const getPhotoId = async (photo) => {
    if (!photo) return null;
    if (photo.uri === user.photoUrl) return undefined;
    if (uploadFile.isSuccess && uploadFile.variables.uri === photo.uri) return uploadFile.data.id;
    return (await uploadFile.mutateAsync({ ...photo, kind: 'photo' })).id;
  };

  const saveProfile = async ({ name, phone, photo, home }, role) =>
    updateProfile.mutateAsync({
      role,
      name,
      phone,
      photoId: await getPhotoId(photo),
      homeLat: home?.lat ?? null,
      homeLng: home?.lng ?? null,
      homeLabel: home?.label,
    });

  return { form, saveProfile };
};
