import { useNavigation } from '@react-navigation/native';
import { SeatsBar } from '../../../components/batches/SeatsBar';
import { ShortcutBar } from '../../../components/batches/ShortcutBar';
import { Card, Divider, Notice } from '../../../components/ui';
import { ScheduleLine } from './BatchCard';

const REGISTER_SHORTCUT = {
  screen: 'MonthRegister',
  label: 'Register',
  icon: 'calendar-outline',
  tone: 'tuition',
};

const SHORTCUTS = [
  REGISTER_SHORTCUT,
  { screen: 'MonthlyFee', label: 'Monthly fee', icon: 'wallet-outline', tone: 'success' },
  { screen: 'Notify', label: 'Notify', icon: 'megaphone-outline', tone: 'fitness' },
  { screen: 'RosterImport', label: 'Import', icon: 'document-text-outline', tone: 'language' },
];

export const BatchSummary = ({ batch }) => {
  const navigation = useNavigation();
  const shortcuts = (batch.archived ? [REGISTER_SHORTCUT] : SHORTCUTS).map((shortcut) => ({
    ...shortcut,
    onPress: () => navigation.navigate(shortcut.screen, { batchId: batch.id }),
  }));
  return (
    <Card>
      <ScheduleLine batch={batch} />
      {batch.archived ? (
        <Notice
          tone="muted"
          icon="archive-outline"
          message="This batch is archived. Its attendance and fees are kept."
        />
      ) : (
        <SeatsBar batch={batch} />
      )}
      <Divider />
      <ShortcutBar shortcuts={shortcuts} />
    </Card>
  );
};
