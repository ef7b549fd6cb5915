import { FormSheet, useSchemaForm } from '../../../components/forms';
import {
  createPhoneSharingSchema,
  SharePhoneFields,
  useSaveMissingPhone,
} from '../../../components/leads/SharePhoneFields';
import { useAuth } from '../../../context/AuthContext';
import { useToast } from '../../../context/ToastContext';
import { useUpdateLead } from '../../../hooks/leads';

export const SharePhoneSheet = ({ lead, onClose }) => {
  const { phone } = useAuth().user;
  const form = useSchemaForm(createPhoneSharingSchema(lead.listingCountry), {
    sharePhone: lead.sharePhone,
    phone: phone ?? '',
  });
  const saveMissingPhone = useSaveMissingPhone();
  const updateLead = useUpdateLead(lead.id);
  const { showToast } = useToast();

  const saveSharing = async (values) => {
    await saveMissingPhone(values);
    await updateLead.mutateAsync({ sharePhone: values.sharePhone });
    showToast(values.sharePhone ? 'Number shared' : 'Number hidden');
  };

  return (
    <FormSheet title="Your phone number" form={form} onSubmit={saveSharing} onClose={onClose}>
      <SharePhoneFields form={form} listingName={lead.listingName} />
    </FormSheet>
  );
};
