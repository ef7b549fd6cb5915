import { formatDate } from '@chalklane/common/dates';
import { formatInviteCode } from '@chalklane/common/invites';
import { Sheet } from '../../../components/modals/Sheet';
import { Button, Column, QrCode, Text } from '../../../components/ui';
import { useConfirm } from '../../../context/DialogContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useRevokeInvite } from '../../../hooks/students';
import { maxFontScales } from '../../../styles/typography';

export const InviteSheet = ({ student, invite, onClose }) => {
  const { files } = useServices();
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const revokeInvite = useRevokeInvite(student);
  const code = formatInviteCode(invite.code);
  const expiryDate = formatDate(invite.expiresAt);

  const shareInvite = () =>
    files
      .shareText(
        `Follow ${student.name}’s attendance, fees and class updates on Chalklane: ${invite.url}\nYour code is ${code}. It works once, until ${expiryDate}.`,
      )
      .catch(showError);

  const confirmRevocation = async () => {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invite?',
      message: 'Its code and link stop working. You can create a new one.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeInvite.mutateAsync().then(() => {
      showToast('Invite revoked');
      onClose();
    }, showError);
  };

  const footer = (
    <>
      <Button title="Share link" icon="share-social-outline" onPress={shareInvite} />
      <Button
        title="Revoke invite"
        variant="dangerText"
        size="small"
        loading={revokeInvite.isPending}
        onPress={confirmRevocation}
      />
    </>
  );

  return (
    <Sheet title={`Invite for ${student.name}`} onClose={onClose} footer={footer}>
      <Column gap="sm" align="center">
        <QrCode value={invite.url} label="QR code of the invite link" size={160} />
        <Text variant="display" selectable maxFontSizeMultiplier={maxFontScales.compact}>
          {code}
        </Text>
        <Text variant="small" color="muted" align="center">
          The parent scans this with their camera, or types the code in the app. It works once,
          until {expiryDate}, so give it to this family only.
        </Text>
      </Column>
    </Sheet>
  );
};
