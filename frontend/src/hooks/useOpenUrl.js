import { Linking } from 'react-native';
import { useToast } from '../context/ToastContext';

/** Returns `openUrl(url)`, which hands `url` to another app and says so if none can open it. */
export const useOpenUrl = () => {
  const { showToast } = useToast();
  return (url) =>
    Linking.openURL(url).catch(() => showToast('No app on this phone can open that', 'info'));
};
