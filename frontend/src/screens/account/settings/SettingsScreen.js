import { formatPhone } from '@chalklane/common/phone';
import Constants from 'expo-constants';
import { AbsenceAlertSwitch } from '../../../components/attendance/AbsenceAlertSwitch';
import { Screen, ScrollBody } from '../../../components/layout';
import {
  Avatar,
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Text,
} from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useSignOut } from '../../../hooks/accounts';
import { AboutRows } from './AboutRows';

const ProfileLine = ({ icon, text }) => (
  <Row>
    <Icon name={icon} size={16} />
    <Text variant="small" color="muted" numberOfLines={1}>
      {text}
    </Text>
  </Row>
);

const ProfileCard = ({ user, onEdit }) => (
  <Card gap="lg">
    <Row gap="lg" align="flex-start">
      <Avatar name={user.name} photoUrl={user.photoUrl} size={64} />
      <Column fill gap="xs">
        <Text variant="subheading">{user.name}</Text>
        <ProfileLine icon="mail-outline" text={user.email} />
        {user.phone && <ProfileLine icon="call-outline" text={formatPhone(user.phone)} />}
        {user.homeLabel && <ProfileLine icon="location-outline" text={user.homeLabel} />}
      </Column>
    </Row>
    <Button
      title="Edit profile"
      icon="create-outline"
      variant="secondary"
      size="small"
      onPress={onEdit}
    />
  </Card>
);

export const SettingsScreen = ({ navigation }) => {
  const { user } = useAuth();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <ProfileCard user={user} onEdit={() => navigation.navigate('EditProfile')} />
        {user.role === 'learner' && <AbsenceAlertSwitch />}
        <RowGroup>
          {user.role !== 'admin' && (
            <ListRow
              icon="notifications-outline"
              tone="fitness"
              title="Notifications"
              subtitle="Choose what we tell you about"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          <ListRow
            icon="folder-open-outline"
            tone="tuition"
            title="Your data"
            subtitle="Download it, or delete your account"
            onPress={() => navigation.navigate('YourData')}
          />
        </RowGroup>
        <AboutRows />
        <Button
          title="Sign out"
          icon="log-out-outline"
          variant="outline"
          loading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <Text variant="caption" color="muted" align="center">
          Chalklane {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
};
