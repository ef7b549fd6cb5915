import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Logo, Row, Text } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { createStyles, radius, spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';
import { SocialSignInButtons } from '../SocialSignInButtons';
import { LaneIllustration } from './LaneIllustration';

export const WelcomeScreen = ({ navigation }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { WelcomePanel } = useServices();
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Column
        gap="lg"
        justify="space-between"
        style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}
      >
        <Row style={styles.inset}>
          <Logo color="chalk" size={32} />
          <Text variant="heading" color="chalk">
            Chalklane
          </Text>
        </Row>
        <LaneIllustration />
        <Column gap="sm" style={styles.inset}>
          <Text
            role="heading"
            aria-level={1}
            variant="display"
            color="chalk"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            Good teachers, just down the lane
          </Text>
          <Text color="chalk">
            Find tutors and classes near you, or list yours for free. No commission, ever.
          </Text>
        </Column>
      </Column>
      <Column gap="sm" style={styles.actions}>
        <Button
          title="Continue with e-mail"
          icon="mail-outline"
          onPress={() => navigation.navigate('SignIn')}
        />
        <SocialSignInButtons />
        <Button
          title="Look around first"
          variant="text"
          onPress={() => navigation.navigate('Browse')}
        />
        {WelcomePanel && <WelcomePanel />}
      </Column>
    </ScrollView>
  );
};

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.board,
  },
  inset: { paddingHorizontal: spacing.xl },
  actions: { padding: spacing.xl, paddingBottom: spacing.md },
}));
