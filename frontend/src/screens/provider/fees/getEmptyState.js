import { getNoBatchState } from '../../../components/batches/getNoBatchState';

const EMPTY_TITLES = {
  unpaid: 'Nothing to collect',
  overdue: 'Nothing is overdue',
  due: 'Nothing is due',
  paid: 'No paid fees yet',
  waived: 'No waived fees',
};

/** Returns the EmptyState props of a fee list that has no record for `filters`. */
export const getEmptyState = (filters, { navigation, hasBatches, onAddDue }) => {
  const title = EMPTY_TITLES[filters.status] ?? 'No fees yet';
  if (filters.q || filters.month) {
    return {
      icon: 'search-outline',
      tone: 'muted',
      title: 'No fees match',
      message: `Try another ${filters.q ? 'name' : 'month'}, or another status above.`,
    };
  }
  if (!hasBatches) {
    return getNoBatchState(
      navigation,
      'Add a batch and its students. Then you can record what each one owes.',
    );
  }
  if (filters.status === 'overdue') {
    return {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title,
      message: 'A fee shows here from the day after its due date.',
    };
  }
  if (['paid', 'waived'].includes(filters.status)) {
    return {
      icon: 'receipt-outline',
      title,
      message: 'Open an unpaid fee to mark it paid or waive it.',
    };
  }
  return {
    icon: 'wallet-outline',
    title,
    message: 'With a monthly fee, each student’s dues are added for you.',
    action: {
      title: 'Monthly fees',
      icon: 'repeat-outline',
      onPress: () => navigation.navigate('MonthlyFees'),
    },
    secondaryAction: { title: 'Add a one-time due', onPress: onAddDue },
  };
};
