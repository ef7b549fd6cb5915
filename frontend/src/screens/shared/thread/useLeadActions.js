import { useNavigation } from '@react-navigation/native';
import { getOtherParty } from '../../../components/leads/getOtherParty';
import { useAuth } from '../../../context/AuthContext';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useSetBlocked, useUpdateLead } from '../../../hooks/leads';

const BLOCK_SIDE_EFFECTS = {
  learner: 'They will no longer see your phone number.',
  provider: 'Their open enquiries move to Lost.',
};

/** The changes to `lead` that need no form, each with its confirmation, toast and error. */
export const useLeadActions = (lead) => {
  const navigation = useNavigation();
  const { user } = useAuth();
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const updateLead = useUpdateLead(lead.id);
  const setBlocked = useSetBlocked(lead.id);

  const offerOpenLead = async ({ message, details }) => {
    const isConfirmed = await confirmAction({
      title: 'This lead can’t be reopened',
      message: `${message}.`,
      confirmLabel: 'Go to the open lead',
    });
    if (isConfirmed) navigation.replace('Thread', { leadId: details.openLeadId });
  };

  const runMutation = (mutation, variables, successMessage) =>
    mutation.mutateAsync(variables).then(
      () => showToast(successMessage),
      (error) => (error.code === 'open_lead_exists' ? offerOpenLead(error) : showError(error)),
    );

  const blockOtherParty = async () => {
    const isConfirmed = await confirmAction({
      title: `Block ${getOtherParty(lead, user).name}?`,
      message: `Neither of you can write to the other until you unblock them. ${BLOCK_SIDE_EFFECTS[user.role]}`,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) await runMutation(setBlocked, true, 'Blocked');
  };

  return {
    markContacted: () => runMutation(updateLead, { status: 'contacted' }, 'Marked as contacted'),
    markLost: () => runMutation(updateLead, { status: 'lost' }, 'Marked as lost'),
    reopenLead: () => runMutation(updateLead, { status: 'contacted' }, 'Lead reopened'),
    completeFollowUp: () => runMutation(updateLead, { followUpDate: null }, 'Follow-up done'),
    convertLead: () => navigation.navigate('ConvertLead', { leadId: lead.id }),
    blockOtherParty,
    unblockOtherParty: () => runMutation(setBlocked, false, 'Unblocked'),
  };
};
