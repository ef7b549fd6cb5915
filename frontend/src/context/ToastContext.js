import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Toast } from '../components/modals/Toast';

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const value = useMemo(
    () => ({
      /** @param {'success' | 'info'} [kind] */
      showToast: (message, kind = 'success') => setToast({ message, kind }),
      showError: (error) => setToast({ message: error.message, kind: 'error' }),
    }),
    [],
  );

  return (
    <ToastContext value={value}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
};

export const useToast = () => useContext(ToastContext);
