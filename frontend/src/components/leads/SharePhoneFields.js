import { formatPhone } from '@chalklane/common/phone';
import { createPhoneSchema } from '@chalklane/common/schemas/phone';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAuth } from '../../context/AuthContext';
import { useUpdateProfile } from '../../hooks/accounts';
import { SwitchField } from '../forms';
import { PhoneField } from '../forms/PhoneField';

/** The form's `sharePhone` and `phone`. The typed number matters only while sharing is on. */
export const createPhoneSharingSchema = (country) =>
  z.discriminatedUnion('sharePhone', [
    z.object({ sharePhone: z.literal(false) }),
    z.object({
      sharePhone: z.literal(true),
      phone: createPhoneSchema(country).refine(Boolean, 'Enter your number, or switch sharing off'),
    }),
  ]);

/** Returns a function that saves the form's number to a profile that has none. */
export const useSaveMissingPhone = () => {
  const { user } = useAuth();
  const updateProfile = useUpdateProfile();
  return async ({ sharePhone, phone }) => {
    if (sharePhone && !user.phone) await updateProfile.mutateAsync({ phone });
  };
};

export const SharePhoneFields = ({ form, listingName }) => {
  const { phone } = useAuth().user;
  const isShared = useWatch({ control: form.control, name: 'sharePhone' });
  const hint = isShared
    ? `Only ${listingName} sees ${phone ? formatPhone(phone) : 'your number'}, and can call you. You can hide it again in the chat.`
    : 'Your number stays hidden. They see your name and photo, and reply here in the app.';
  return (
    <>
      <SwitchField form={form} name="sharePhone" label="Share my phone number" hint={hint} />
      {isShared && !phone && (
        <PhoneField
          form={form}
          name="phone"
          label="Your phone number"
          hint="We’ll save it to your profile."
          autoComplete="tel"
          autoFocus
        />
      )}
    </>
  );
};
