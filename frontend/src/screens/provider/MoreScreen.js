import { Screen, ScrollBody } from '../../components/layout';
import { Avatar, ListRow, RowGroup } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';

const LINK_GROUPS = [
  [
    {
      screen: 'MyListings',
      icon: 'storefront-outline',
      tone: 'primary',
      title: 'My listings',
      subtitle: 'Edit, publish or add a branch',
    },
    {
      screen: 'Verification',
      icon: 'shield-checkmark-outline',
      tone: 'success',
      title: 'Verification',
      subtitle: 'Earn the verified badge',
    },
    {
      screen: 'Promote',
      icon: 'qr-code-outline',
      tone: 'hobby',
      title: 'Promote',
      subtitle: 'Your link, QR code and poster',
    },
  ],
  [
    {
      screen: 'Students',
      icon: 'people-outline',
      tone: 'tuition',
      title: 'Students',
      subtitle: 'Everyone in your batches',
    },
    {
      screen: 'Notify',
      icon: 'megaphone-outline',
      tone: 'fitness',
      title: 'Notify',
      subtitle: 'Send an update to students',
    },
  ],
];

export const MoreScreen = ({ navigation }) => {
  const { user } = useAuth();
  return (
    <Screen title="More">
      <ScrollBody>
        {LINK_GROUPS.map((links) => (
          <RowGroup key={links[0].screen}>
            {links.map(({ screen, ...rowProps }) => (
              <ListRow key={screen} onPress={() => navigation.navigate(screen)} {...rowProps} />
            ))}
          </RowGroup>
        ))}
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.name} photoUrl={user.photoUrl} size={36} />}
            title="Settings"
            subtitle="Profile, notifications and account"
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};
