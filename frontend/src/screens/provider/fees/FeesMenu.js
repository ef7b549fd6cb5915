import { formatMonth } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { MenuButton } from '../../../components/modals/MenuButton';
import { useShareLedger } from '../../../hooks/fees';

/** The "…" button of the Fees screen. The ledger holds every status within `scope`. */
export const FeesMenu = ({ scope, batch }) => {
  const navigation = useNavigation();
  const { shareLedger, isPending } = useShareLedger(scope);
  const scopeText = joinCaption([batch?.name, scope.month && formatMonth(scope.month)]);
  const actions = [
    {
      icon: 'repeat-outline',
      title: 'Monthly fees',
      subtitle: 'Dues that repeat every month',
      onPress: () => navigation.navigate('MonthlyFees'),
    },
    {
      icon: 'download-outline',
      tone: 'tuition',
      title: 'Export the ledger',
      subtitle: `${scopeText || 'All fees'}, as a CSV spreadsheet`,
      onPress: shareLedger,
    },
  ];
  return (
    <MenuButton
      title="Fees"
      actions={actions}
      icon={isPending ? 'hourglass-outline' : 'ellipsis-horizontal'}
      label={isPending ? 'Preparing the ledger' : 'More actions'}
      disabled={isPending}
    />
  );
};
