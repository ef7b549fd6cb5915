import { useNavigation } from '@react-navigation/native';
import { MenuButton } from '../../../components/modals/MenuButton';
import { Button } from '../../../components/ui';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useSaveBatch } from '../../../hooks/batches';

const useArchiving = (batch) => {
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useSaveBatch(batch.id);
  const setArchived = (archived) =>
    mutate(
      { archived },
      {
        onSuccess: () => showToast(archived ? 'Batch archived' : 'Batch restored'),
        onError: showError,
      },
    );
  return { setArchived, isPending };
};

export const RestoreButton = ({ batch }) => {
  const { setArchived, isPending } = useArchiving(batch);
  return (
    <Button
      title="Restore batch"
      icon="arrow-undo-outline"
      loading={isPending}
      onPress={() => setArchived(false)}
    />
  );
};

export const BatchMenu = ({ batch }) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { setArchived } = useArchiving(batch);

  const archiveBatch = async () => {
    const isConfirmed = await confirmAction({
      title: `Archive ${batch.name}?`,
      message:
        'It leaves your timetable, and gets no more updates or monthly dues. Its students, attendance and fees are kept, and you can restore it.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) setArchived(true);
  };

  const actions = [
    {
      title: 'Edit batch',
      subtitle: 'Name, days, time and capacity',
      icon: 'create-outline',
      onPress: () => navigation.navigate('BatchEditor', { batchId: batch.id }),
    },
    !batch.archived && {
      title: 'Archive batch',
      subtitle: 'For a batch that has ended',
      icon: 'archive-outline',
      tone: 'muted',
      onPress: archiveBatch,
    },
  ];

  return <MenuButton title={batch.name} actions={actions} />;
};
