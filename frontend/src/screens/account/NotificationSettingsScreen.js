import { EMAIL_KINDS } from '@chalklane/common/schemas/notifications';
import { StyleSheet } from 'react-native';
import { QueryView, Screen, ScrollBody } from '../../components/layout';
import { NOTIFICATION_KINDS } from '../../components/notifications/notificationKinds';
import { Notice, RowGroup, Section, SwitchRow, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useUpdateProfile } from '../../hooks/accounts';
import { useNotificationSettings, useUpdateNotificationSettings } from '../../hooks/notifications';
import { spacing } from '../../styles/theme';

/** Lists those of `kinds` that `role` receives, as `{kind, label}`. */
const listRoleKinds = (kinds, role) =>
  kinds
    .map((kind) => ({ kind, label: NOTIFICATION_KINDS[kind].labels[role] }))
    .filter(({ label }) => label);

/** One switch for each of `kinds`. `settingName` is the list of `settings` that holds the muted ones. */
const KindSwitches = ({ kinds, settings, settingName, channelLabel }) => {
  const updateSettings = useUpdateNotificationSettings();
  const { showError } = useToast();
  const mutedKinds = settings[settingName];

  const setKindEnabled = (kind, isEnabled) => {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    const changes = { [settingName]: isEnabled ? otherKinds : [...otherKinds, kind] };
    updateSettings.mutate(changes, { onError: showError });
  };

  return (
    <RowGroup>
      {kinds.map(({ kind, label }) => (
        <SwitchRow
          key={kind}
          label={label}
          aria-label={`${channelLabel}: ${label}`}
          value={!mutedKinds.includes(kind)}
          onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          style={styles.row}
        />
      ))}
    </RowGroup>
  );
};

const EmailSection = ({ settings }) => {
  const { email, role } = useAuth().user;
  const kinds = listRoleKinds(EMAIL_KINDS, role);
  if (kinds.length === 0) return null;
  return (
    <Section title="E-mail">
      <KindSwitches
        kinds={kinds}
        settings={settings}
        settingName="mutedEmailKinds"
        channelLabel="E-mail"
      />
      <Text variant="caption" color="muted">
        Sent to {email} only when a message stays unread for a few minutes.
      </Text>
    </Section>
  );
};

const PushSection = ({ settings }) => {
  const { user } = useAuth();
  const updateProfile = useUpdateProfile();
  const { showError } = useToast();
  const { pushEnabled } = updateProfile.isPending ? updateProfile.variables : user;
  const kinds = listRoleKinds(Object.keys(NOTIFICATION_KINDS), user.role);
  return (
    <Section title="Push">
      <RowGroup>
        <SwitchRow
          label="Push notifications"
          value={pushEnabled}
          onChange={(value) => updateProfile.mutate({ pushEnabled: value }, { onError: showError })}
          style={styles.row}
        />
      </RowGroup>
      {pushEnabled && kinds.length > 0 && (
        <KindSwitches
          kinds={kinds}
          settings={settings}
          settingName="mutedPushKinds"
          channelLabel="Push"
        />
      )}
    </Section>
  );
};

export const NotificationSettingsScreen = () => {
  const { pushGateway } = useServices();
  return (
    <Screen title="Notification settings">
      <QueryView query={useNotificationSettings()}>
        {(settings) => (
          <ScrollBody gap="xl">
            <Notice
              icon="notifications-outline"
              message="Whatever you switch off, everything still appears under the bell."
            />
            <EmailSection settings={settings} />
            {pushGateway && <PushSection settings={settings} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
