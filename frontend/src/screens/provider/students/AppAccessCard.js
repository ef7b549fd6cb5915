import { formatDate } from '@chalklane/common/dates';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconCircle, Row, Text } from '../../../components/ui';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useCreateInvite, useUnlinkStudent } from '../../../hooks/students';
import { spacing } from '../../../styles/theme';
import { InviteSheet } from './InviteSheet';

const AccessSummary = ({ icon, tone, title, message, action }) => (
  <Row gap="md">
    <IconCircle name={icon} tone={tone} />
    <Column fill>
      <Row justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </Row>
      <Text variant="small" color="muted">
        {message}
      </Text>
    </Column>
  </Row>
);

const LinkedAccount = ({ student }) => {
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const unlinkStudent = useUnlinkStudent(student);
  const accountName = student.learnerName || 'The connected account';

  const disconnectAccount = async () => {
    const isConfirmed = await confirmAction({
      title: 'Disconnect this account?',
      message: `${accountName} will no longer see ${student.name}’s attendance and fees, or get your updates. You can send a new invite afterwards.`,
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed)
      unlinkStudent.mutateAsync().then(() => showToast('Account disconnected'), showError);
  };

  return (
    <AccessSummary
      icon="checkmark-circle-outline"
      tone="success"
      title="On the app"
      message={`${accountName} sees attendance, fees and updates`}
      action={{
        title: 'Disconnect',
        'aria-label': 'Disconnect account',
        onPress: disconnectAccount,
      }}
    />
  );
};

const Invitation = ({ student }) => {
  const { showError } = useToast();
  const createInvite = useCreateInvite(student);
  const { inviteExpiresAt } = student;
  return (
    <>
      {inviteExpiresAt ? (
        <AccessSummary
          icon="hourglass-outline"
          tone="warning"
          title="Invite not used yet"
          message={`It works until ${formatDate(inviteExpiresAt)}`}
        />
      ) : (
        <AccessSummary
          icon="phone-portrait-outline"
          tone="muted"
          title="Not on the app"
          message="Invite the family to follow attendance, fees and updates"
        />
      )}
      <Button
        title={inviteExpiresAt ? 'Show invite' : 'Invite to the app'}
        icon="qr-code-outline"
        variant="secondary"
        size="small"
        loading={createInvite.isPending}
        onPress={() => createInvite.mutateAsync().catch(showError)}
      />
      {createInvite.data && (
        <InviteSheet student={student} invite={createInvite.data} onClose={createInvite.reset} />
      )}
    </>
  );
};

export const AppAccessCard = ({ student }) => (
  <Card>
    {student.learnerId ? <LinkedAccount student={student} /> : <Invitation student={student} />}
  </Card>
);

const styles = StyleSheet.create({ action: { margin: -spacing.md } });
