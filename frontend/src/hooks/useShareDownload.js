import { useMutation } from '@tanstack/react-query';
import { downloadBytes } from '../api/client';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** A mutation that downloads `{url, params}` and opens the share sheet with `{fileName, mimeType}`. */
export const useShareDownload = () => {
  const { files } = useServices();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async ({ url, params, fileName, mimeType }) =>
      files.shareFile({ bytes: await downloadBytes(url, params), fileName, mimeType }),
    onError: showError,
  });
};
