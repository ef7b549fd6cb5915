import { formatDate, getDateAtOffset } from '@chalklane/common/dates';
import { wasRemindedToday } from '@chalklane/common/fees/record';
import { ShareReminderButton } from '../../../components/fees/ShareReminderButton';
import { Button, Column, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useSendReminder } from '../../../hooks/fees';

const getHint = (fee, isSynced, isReminded) => {
  if (!fee.hasApp) return 'This student isn’t on the app, so send it by WhatsApp or SMS.';
  if (!isSynced) return 'You can send a reminder once your changes to this fee are sent.';
  if (isReminded) return 'You can send another one tomorrow.';
  return fee.remindedOn && `Last reminded on ${formatDate(fee.remindedOn)}`;
};

/** The server words a reminder from its own copy of the record, so sending one waits for `isSynced`. */
export const ReminderButton = ({ fee, isSynced }) => {
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useSendReminder();
  const isReminded = wasRemindedToday(fee, getDateAtOffset(fee.utcOffsetMinutes));
  const hint = getHint(fee, isSynced, isReminded);
  const sendReminder = () =>
    mutate(fee.id, { onSuccess: () => showToast('Reminder sent'), onError: showError });

  return (
    <Column gap="xs">
      {fee.hasApp ? (
        <Button
          variant="secondary"
          icon={isReminded ? 'checkmark' : 'notifications-outline'}
          title={isReminded ? 'Reminded today' : 'Send a reminder'}
          loading={isPending}
          disabled={isReminded || !isSynced}
          onPress={sendReminder}
        />
      ) : (
        <ShareReminderButton fee={fee} title="Share a reminder" />
      )}
      {hint && (
        <Text variant="caption" color="muted" align="center">
          {hint}
        </Text>
      )}
    </Column>
  );
};
