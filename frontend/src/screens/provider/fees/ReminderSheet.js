import { formatMoney } from '@chalklane/common/money';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { ShareReminderButton } from '../../../components/fees/ShareReminderButton';
import { QueryView } from '../../../components/layout';
import { Sheet } from '../../../components/modals/Sheet';
import { Button, Column, Notice, Row, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import {
  useHasUnsentFeeChanges,
  useReminderSummary,
  useSendOverdueReminders,
} from '../../../hooks/fees';

const ShareRow = ({ fee }) => (
  <Row gap="md">
    <Column fill>
      <Text variant="smallStrong" numberOfLines={2}>
        {fee.studentName}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        {joinCaption([formatMoney(fee.balance, fee.currency), fee.note ?? fee.batchName])}
      </Text>
    </Column>
    <ShareReminderButton
      fee={fee}
      size="small"
      title="Share"
      aria-label={`Share a reminder: ${fee.studentName}`}
    />
  </Row>
);

const ReminderSummary = ({ readyCount, remindedCount, withoutAppCount, feesWithoutApp }) => (
  <>
    {readyCount > 0 && (
      <Notice
        icon="notifications-outline"
        title={`${formatCount(readyCount, 'reminder')} can go to the app`}
        message="Each one names the student, the balance and the due date."
      />
    )}
    {remindedCount > 0 && (
      <Notice
        tone="success"
        title={`${formatCount(remindedCount, 'reminder')} sent today`}
        message="A fee gets one reminder a day at most."
      />
    )}
    {readyCount + remindedCount + withoutAppCount === 0 && (
      <Notice tone="success" message="Nothing is overdue any more." />
    )}
    {withoutAppCount > 0 && (
      <Column gap="md">
        <Column>
          <Text variant="bodyStrong">Not on the app ({withoutAppCount})</Text>
          <Text variant="small" color="muted">
            Share their reminders by WhatsApp or SMS.
            {withoutAppCount > feesWithoutApp.length &&
              ` These are the oldest ${feesWithoutApp.length}. Open any other fee to share its reminder.`}
          </Text>
        </Column>
        {feesWithoutApp.map((fee) => (
          <ShareRow key={fee.id} fee={fee} />
        ))}
      </Column>
    )}
  </>
);

/** Reminds every overdue fee within `scope`: in the app where possible, else by a text to share. */
export const ReminderSheet = ({ scope, onClose }) => {
  const query = useReminderSummary(scope);
  const hasUnsentChanges = useHasUnsentFeeChanges();
  const { mutate, isPending } = useSendOverdueReminders();
  const { showToast, showError } = useToast();
  const readyCount = query.data?.readyCount ?? 0;

  const sendReminders = () =>
    mutate(scope, {
      onError: showError,
      onSuccess: ({ withoutAppCount }) => {
        showToast(`${formatCount(readyCount, 'reminder')} sent`);
        if (withoutAppCount === 0) onClose();
      },
    });

  return (
    <Sheet
      title="Remind overdue fees"
      onClose={onClose}
      footer={
        readyCount > 0 && (
          <Button
            title={`Send ${formatCount(readyCount, 'reminder')}`}
            loading={isPending || query.isFetching}
            onPress={sendReminders}
          />
        )
      }
    >
      <QueryView query={query}>
        {(summary) => (
          <>
            {hasUnsentChanges && (
              <Notice
                tone="warning"
                message="Some fee changes are still only on this phone. Reminders don’t count them."
              />
            )}
            <ReminderSummary {...summary} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
};
