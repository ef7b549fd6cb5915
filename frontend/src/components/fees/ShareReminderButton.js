import { buildReminderText, buildReminderTitle } from '@chalklane/common/fees/format';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { Button } from '../ui';

/** Opens the share sheet with the reminder of a student who does not have the app. */
export const ShareReminderButton = ({ fee, ...buttonProps }) => {
  const { files } = useServices();
  const { showError } = useToast();
  const shareReminder = () =>
    files.shareText(`${buildReminderTitle(fee)}\n${buildReminderText(fee)}`).catch(showError);
  return (
    <Button variant="secondary" icon="share-outline" onPress={shareReminder} {...buttonProps} />
  );
};
