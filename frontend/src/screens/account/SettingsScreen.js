import { Screen, ScrollBody } from '../../components/layout';
import { Avatar, ListRow, RowGroup } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSignOut } from '../../hooks/accounts';

export const SettingsScreen = () => {
  const { user } = useAuth();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <RowGroup>
          <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
          <ListRow
            icon="log-out-outline"
            tone="muted"
            title="Sign out"
            onPress={() => signOut.mutate()}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};
