import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuButton } from '../../../components/modals/MenuButton';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useDeleteEnrolment } from '../../../hooks/enrolments';
import { EnrolmentDatesSheet } from './EnrolmentDatesSheet';
import { JoinBatchSheet, TransferSheet } from './PlacementSheets';

const useRemoveEnrolment = (student, enrolment, batch) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const deleteEnrolment = useDeleteEnrolment(enrolment);
  const isOnlyEnrolment = student.enrolments.length === 1;

  return async () => {
    const isConfirmed = await confirmAction({
      title: `Remove ${student.name}?`,
      message: isOnlyEnrolment
        ? `${batch.name} is their only batch, so they are removed from your students too.`
        : `They are removed from ${batch.name} as if they had never joined.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEnrolment.mutateAsync().then(() => {
      showToast(`${student.name} removed`);
      if (isOnlyEnrolment) navigation.goBack();
    }, showError);
  };
};

/** `openBatches` are the running batches of the listing that the student is not in. */
export const EnrolmentMenu = ({ student, enrolment, batch, openBatches }) => {
  const [sheetName, setSheetName] = useState(null);
  const removeEnrolment = useRemoveEnrolment(student, enrolment, batch);
  const isActive = enrolment.status === 'active';
  const sheetProps = { student, onClose: () => setSheetName(null) };

  const actions = [
    isActive &&
      openBatches.length > 0 && {
        title: 'Transfer to another batch',
        icon: 'swap-horizontal-outline',
        onPress: () => setSheetName('transfer'),
      },
    openBatches.includes(batch) && {
      title: 'Rejoin',
      icon: 'enter-outline',
      onPress: () => setSheetName('rejoin'),
    },
    {
      title: isActive ? 'Change joining date' : 'Change dates',
      icon: 'calendar-outline',
      onPress: () => setSheetName('dates'),
    },
    isActive && {
      title: 'Mark as left',
      subtitle: 'Keeps attendance and fees',
      icon: 'exit-outline',
      tone: 'warning',
      onPress: () => setSheetName('leave'),
    },
    enrolment.attendancePercent === null && {
      title: 'Remove from batch',
      subtitle: 'For a student added by mistake',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: removeEnrolment,
    },
  ];

  return (
    <>
      <MenuButton label={`Actions for ${batch.name}`} title={batch.name} actions={actions} />
      {sheetName === 'transfer' && (
        <TransferSheet enrolment={enrolment} batches={openBatches} {...sheetProps} />
      )}
      {sheetName === 'rejoin' && (
        <JoinBatchSheet title="Rejoin" batches={[batch]} {...sheetProps} />
      )}
      {sheetName === 'dates' && <EnrolmentDatesSheet enrolment={enrolment} {...sheetProps} />}
      {sheetName === 'leave' && (
        <EnrolmentDatesSheet enrolment={enrolment} isLeaving {...sheetProps} />
      )}
    </>
  );
};
