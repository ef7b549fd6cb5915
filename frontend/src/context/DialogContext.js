import { createContext, useCallback, useContext, useState } from 'react';
import { Dialog } from '../components/modals/Dialog';
import { PortalProvider } from './PortalContext';

const DialogContext = createContext(null);

/** Also provides the portal host, so that the content of a sheet can open a dialog. */
export const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);

  const confirmAction = useCallback(
    (options) => new Promise((resolve) => setDialog({ options, resolve })),
    [],
  );

  const closeDialog = (isConfirmed) => {
    setDialog(null);
    dialog.resolve(isConfirmed);
  };

  return (
    <DialogContext value={confirmAction}>
      <PortalProvider>
        {children}
        {dialog && (
          <Dialog
            {...dialog.options}
            onConfirm={() => closeDialog(true)}
            onCancel={() => closeDialog(false)}
          />
        )}
      </PortalProvider>
    </DialogContext>
  );
};

/** Returns `confirmAction({title, message, confirmLabel, cancelLabel, isDestructive})`, a Promise of a boolean. */
export const useConfirm = () => useContext(DialogContext);
