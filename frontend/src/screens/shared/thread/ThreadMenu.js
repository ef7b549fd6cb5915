import { canChangeStatus } from '@chalklane/common/leads/status';
import { useNavigation } from '@react-navigation/native';
import { getOtherParty } from '../../../components/leads/getOtherParty';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { useAuth } from '../../../context/AuthContext';

/** The rarer actions of a thread. `onOpenSheet` receives "note" or "phone". */
export const ThreadMenu = ({ lead, leadActions, onOpenSheet, onClose }) => {
  const navigation = useNavigation();
  const { user } = useAuth();

  const providerActions = [
    {
      title: 'Note and follow-up',
      subtitle: 'Only you can see them',
      icon: 'create-outline',
      onPress: () => onOpenSheet('note'),
    },
    lead.status === 'new' && {
      title: 'Mark contacted',
      subtitle: 'If you have already spoken',
      icon: 'chatbubble-ellipses-outline',
      tone: 'tuition',
      onPress: leadActions.markContacted,
    },
    canChangeStatus(lead.status, 'lost') && {
      title: 'Mark lost',
      subtitle: 'You can reopen it later',
      icon: 'close-circle-outline',
      tone: 'muted',
      onPress: leadActions.markLost,
    },
  ];

  const learnerActions = [
    lead.listingPublished && {
      title: 'View listing',
      subtitle: 'Fees, timings and reviews',
      icon: 'storefront-outline',
      onPress: () => navigation.navigate('ListingDetail', { listingId: lead.listingId }),
    },
    (lead.canSend || lead.sharePhone) && {
      title: 'Your phone number',
      subtitle: lead.learnerPhone ? 'Shared with this teacher' : 'Hidden from this teacher',
      icon: 'call-outline',
      onPress: () => onOpenSheet('phone'),
    },
  ];

  const blockAction = lead.hasBlocked
    ? { title: 'Unblock', icon: 'lock-open-outline', onPress: leadActions.unblockOtherParty }
    : {
        title: 'Block',
        subtitle: 'To report a message, tap it in the chat',
        icon: 'ban-outline',
        tone: 'danger',
        onPress: leadActions.blockOtherParty,
      };

  return (
    <ActionSheet
      title={getOtherParty(lead, user).name}
      actions={[...(user.role === 'provider' ? providerActions : learnerActions), blockAction]}
      onClose={onClose}
    />
  );
};
