import { useState } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { IconButton } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useOpenReport } from '../../../hooks/signedInRoutes';

export const ListingMenu = ({ listing, isOwner }) => {
  const { files } = useServices();
  const { showError } = useToast();
  const openReport = useOpenReport();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    {
      title: 'Share this listing',
      icon: 'share-social-outline',
      onPress: () =>
        files.shareText(`${listing.name} on Chalklane: ${listing.publicUrl}`).catch(showError),
    },
    !isOwner && {
      title: 'Report this listing',
      icon: 'flag-outline',
      tone: 'muted',
      onPress: () => openReport({ targetType: 'listing', targetId: listing.id }),
    },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={listing.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};
