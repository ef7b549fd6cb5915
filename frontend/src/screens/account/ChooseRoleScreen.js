import { StyleSheet } from 'react-native';
import { Screen, ScrollBody } from '../../components/layout';
import { Button, Card, Column, Divider, Icon, IconCircle, Row, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSignOut } from '../../hooks/accounts';
import { ProfileSetupScreen } from './profile/ProfileSetupScreen';

const ROLES = {
  learner: {
    icon: 'search',
    tone: 'tuition',
    title: 'I want to learn',
    description: 'For students and parents',
    benefits: [
      'Find tutors and classes nearby',
      'Compare fees, timings and reviews',
      'Follow attendance, fees and updates',
    ],
  },
  provider: {
    icon: 'easel',
    tone: 'fitness',
    title: 'I want to teach',
    description: 'For tutors, institutes and centres',
    benefits: [
      'List your classes for free',
      'Get enquiries with no commission',
      'Run batches, attendance and fees',
    ],
  },
};

const RoleTile = ({ icon, tone, title, description, benefits, onPress }) => (
  <Card onPress={onPress}>
    <Row gap="md">
      <IconCircle name={icon} tone={tone} size={56} />
      <Column fill>
        <Text variant="subheading">{title}</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </Column>
      <Icon name="chevron-forward" />
    </Row>
    <Divider />
    <Column gap="sm">
      {benefits.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark" size={18} color={tone} />
          <Text variant="small">{benefit}</Text>
        </Row>
      ))}
    </Column>
  </Card>
);

/** The role is saved with the profile, so Back on the next screen can still change it. */
export const ChooseRoleScreen = ({ navigation, route }) => {
  const { user } = useAuth();
  const signOut = useSignOut();
  // An admin is given the role by a server command, and still needs a name.
  if (user.role) return <ProfileSetupScreen route={route} />;

  return (
    <Screen title="Welcome to Chalklane" subtitle="Step 1 of 2">
      <ScrollBody>
        <Column gap="xs">
          <Text variant="title">What brings you here?</Text>
          <Text color="muted">Both are free. You can’t switch later.</Text>
        </Column>
        {Object.entries(ROLES).map(([role, tile]) => (
          <RoleTile
            key={role}
            {...tile}
            onPress={() => navigation.navigate('ProfileSetup', { role })}
          />
        ))}
        <Column align="center" style={styles.account}>
          <Text variant="small" color="muted" align="center">
            Signed in as {user.email}
          </Text>
          <Button
            title="Use another account"
            variant="text"
            size="small"
            loading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  account: { marginTop: 'auto' },
});
