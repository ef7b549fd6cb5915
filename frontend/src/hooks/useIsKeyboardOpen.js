import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribeToKeyboard = (onChange) => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export const useIsKeyboardOpen = () =>
  useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
