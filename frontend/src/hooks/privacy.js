import { useMutation } from '@tanstack/react-query';
import * as privacyApi from '../api/privacy';
import { useClearDevice } from './accounts';
import { useShareDownload } from './useShareDownload';

export const useDataExport = () => {
  const download = useShareDownload();
  return {
    isPending: download.isPending,
    shareExport: () => download.mutate(privacyApi.DATA_EXPORT),
  };
};

/**
 * Deletes the account if `confirmDeletion(removals)` resolves to true. `removals` are the server's
 * current counts, such as "3 reviews".
 */
export const useDeleteAccount = ({ confirmDeletion, onDeleted, onError }) => {
  const clearDevice = useClearDevice();
  return useMutation({
    async mutationFn() {
      const { removals } = await privacyApi.describeDeletion();
      if (!(await confirmDeletion(removals))) return;
      await privacyApi.deleteAccount();
      await clearDevice();
      onDeleted();
    },
    onError,
  });
};
