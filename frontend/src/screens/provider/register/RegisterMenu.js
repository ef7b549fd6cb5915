import { formatDate, getMonth } from '@chalklane/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuButton } from '../../../components/modals/MenuButton';
import { useRemoveCalendarEntry } from '../../../hooks/classCalendar';
import { CancelClassSheet, ExtraClassSheet } from './ClassChangeSheets';
import { HistorySheet } from './HistorySheet';

/** The header's "…" button. `plan` is the day's `getDayPlan`, or undefined while it loads. */
export const RegisterMenu = ({ batch, date, today, plan }) => {
  const navigation = useNavigation();
  const removeEntry = useRemoveCalendarEntry();
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { batch, date, today, onClose: () => setOpenSheet(null) };

  const getScheduleAction = ({ times, entry }) => {
    if (entry?.kind === 'cancellation') {
      return {
        icon: 'arrow-undo-outline',
        title: 'Restore this class',
        onPress: () => removeEntry(entry),
      };
    }
    if (!times) {
      return {
        icon: 'add-circle-outline',
        title: 'Add an extra class',
        onPress: () => setOpenSheet('extra'),
      };
    }
    return {
      icon: 'ban-outline',
      tone: 'danger',
      title: entry ? 'Remove this extra class' : 'Cancel this class',
      onPress: () => (entry ? removeEntry(entry) : setOpenSheet('cancel')),
    };
  };

  const actions = [
    {
      icon: 'grid-outline',
      title: 'Month register',
      subtitle: 'Every student and day, as PDF or CSV too',
      onPress: () =>
        navigation.navigate('MonthRegister', {
          batchId: batch.batchId,
          month: getMonth(date < today ? date : today),
        }),
    },
    date <= today && {
      icon: 'time-outline',
      title: 'History',
      subtitle: 'Corrections to this day',
      onPress: () => setOpenSheet('history'),
    },
    plan && getScheduleAction(plan),
  ];

  return (
    <>
      <MenuButton title={formatDate(date)} actions={actions} />
      {openSheet === 'history' && <HistorySheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancelClassSheet {...sheetProps} />}
      {openSheet === 'extra' && <ExtraClassSheet {...sheetProps} />}
    </>
  );
};
