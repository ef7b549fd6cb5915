import { useMutation } from '@tanstack/react-query';
import { downloadFile } from '../api/client';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** A mutation that downloads `{url, params}` and opens the share sheet with `{fileName, mimeType}`. */
export const useShareDownload = () => {
  const { files } = useServices();
  const { showError } = useToast();
  return useMutation({
    async mutationFn({ url, params, fileName, mimeType }) {
      const uri = await downloadFile(files, { url, params, fileName });
      await files.shareFile({ uri, fileName, mimeType });
    },
    onError: showError,
  });
};
