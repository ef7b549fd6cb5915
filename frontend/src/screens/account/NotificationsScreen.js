import { formatTimeAgo } from '@chalklane/common/dates';
import { MAX_UNREAD_COUNT } from '@chalklane/common/schemas/notifications';
import { useLinkTo } from '@react-navigation/native';
import { View } from 'react-native';
import { Screen } from '../../components/layout';
import { List } from '../../components/lists/List';
import { NOTIFICATION_KINDS } from '../../components/notifications/notificationKinds';
import { Button, Card, Column, Icon, IconButton, IconCircle, Row, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadCounts,
} from '../../hooks/notifications';
import { useNow } from '../../hooks/useNow';
import { createStyles, radius, spacing } from '../../styles/theme';

const EMPTY_MESSAGES = {
  learner: 'Replies, absences, fee reminders and class updates will show here.',
  provider: 'New enquiries, messages, reviews and verification results will show here.',
  admin: 'Notices about your account will show here.',
};

const NotificationCard = ({ notification, now, onPress }) => {
  const styles = useStyles();
  const { kind, title, body, readAt, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind] ?? NOTIFICATION_KINDS.account;
  return (
    <Card onPress={onPress} style={!readAt && styles.unreadCard}>
      <Row gap="md" align="flex-start">
        {readAt ? (
          <IconCircle name={icon} tone={tone} />
        ) : (
          <View style={styles.unreadIcon}>
            <Icon name={icon} color={tone} />
          </View>
        )}
        <Column fill style={styles.content}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(body) && (
            <Text variant="small" color={readAt ? 'muted' : 'text'} numberOfLines={4}>
              {body}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {formatTimeAgo(createdAt, now)}
          </Text>
        </Column>
        {!readAt && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
      </Row>
    </Card>
  );
};

const UnreadBar = () => {
  const styles = useStyles();
  const { notificationCount } = useUnreadCounts();
  const markAllRead = useMarkAllNotificationsRead();
  const { showError } = useToast();
  if (notificationCount === 0) return null;
  return (
    <Row justify="space-between" style={styles.unreadBar}>
      <Text variant="smallStrong" color="muted">
        {notificationCount < MAX_UNREAD_COUNT ? notificationCount : '99+'} unread
      </Text>
      <Button
        variant="text"
        size="small"
        icon="checkmark-done"
        title="Mark all read"
        loading={markAllRead.isPending}
        onPress={() => markAllRead.mutate(undefined, { onError: showError })}
      />
    </Row>
  );
};

export const NotificationsScreen = ({ navigation }) => {
  const { role } = useAuth().user;
  const now = useNow();
  const linkTo = useLinkTo();
  const markRead = useMarkNotificationRead();

  const openNotification = ({ id, path, readAt }) => {
    if (!readAt) markRead.mutate(id);
    linkTo(path);
  };

  return (
    <Screen
      title="Notifications"
      actions={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <UnreadBar />
      <List
        query={useNotifications()}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: EMPTY_MESSAGES[role],
        }}
        renderItem={({ item }) => (
          <NotificationCard notification={item} now={now} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
};

const useStyles = createStyles((colors) => ({
  unreadCard: { backgroundColor: colors.primaryTint },
  unreadIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  content: { gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  unreadBar: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
}));
