import { useState } from 'react';
import { IconButton } from '../ui';
import { ActionSheet } from './ActionSheet';

/** The "…" button, which opens an ActionSheet of `actions` under `title`. */
export const MenuButton = ({ title, actions, ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
};
