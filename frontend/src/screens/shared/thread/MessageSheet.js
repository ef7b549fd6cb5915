import { truncateText } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { useMessageQueue } from '../../../context/MessageQueueContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';

/** The actions on one ThreadRow. */
export const MessageSheet = ({ row, onClose }) => {
  const navigation = useNavigation();
  const { files } = useServices();
  const { showError } = useToast();
  const queue = useMessageQueue();
  const hasFailed = row.deliveryState === 'failed';

  const actions = [
    hasFailed && {
      title: 'Send again',
      icon: 'refresh',
      onPress: () => queue.retryEntry(row.entry),
    },
    {
      title: 'Copy or share',
      icon: 'copy-outline',
      onPress: () => files.shareText(row.text).catch(showError),
    },
    hasFailed && {
      title: 'Delete message',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => queue.discardEntry(row.entry),
    },
    !row.isOwn && {
      title: 'Report message',
      subtitle: 'We see this one message, never the conversation',
      icon: 'flag-outline',
      tone: 'danger',
      onPress: () =>
        navigation.navigate('Report', { targetType: 'message', targetId: row.messageId }),
    },
  ];
  const title = `“${truncateText(row.text.replace(/\s+/g, ' '), 44)}”`;
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
};
