import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useUnreadCounts } from '../../hooks/notifications';
import { CountBadge, IconButton } from '../ui';

export const NotificationBell = () => {
  const navigation = useNavigation();
  const { notificationCount } = useUnreadCounts();
  return (
    <IconButton
      icon="notifications-outline"
      label={notificationCount > 0 ? `Notifications, ${notificationCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={notificationCount} style={styles.badge} />
    </IconButton>
  );
};

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 3, right: 2 } });
