import { formatDate } from '@chalklane/common/dates';
import { useNavigation } from '@react-navigation/native';
import { Toolbar } from '../../../components/layout';
import { Notice } from '../../../components/ui';
import { useRegisterSyncStatus } from '../../../hooks/attendance';

/** Warns that the server refused this day's save, or that `unsavedDate` has unsaved marks. */
export const RegisterNotices = ({ batchId, date, unsavedDate, onSelectDate }) => {
  const navigation = useNavigation();
  const hasFailed = useRegisterSyncStatus(batchId, date) === 'failed';
  if (!hasFailed && !unsavedDate) return null;
  return (
    <Toolbar>
      {hasFailed && (
        <Notice
          tone="danger"
          message="These marks are safe on this phone, but could not be sent."
          action={{ title: 'See why', onPress: () => navigation.navigate('PendingChanges') }}
        />
      )}
      {unsavedDate && (
        <Notice
          tone="warning"
          message={`Your marks for ${formatDate(unsavedDate)} aren’t saved yet.`}
          action={{ title: 'Go back to them', onPress: () => onSelectDate(unsavedDate) }}
        />
      )}
    </Toolbar>
  );
};
