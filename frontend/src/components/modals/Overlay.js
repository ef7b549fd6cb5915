import { useEffect, useEffectEvent, useState } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { Portal } from '../../context/PortalContext';
import { createStyles } from '../../styles/theme';

const ENTRY_DURATION_MS = 160;
const ENTRY_OFFSET = 32;

const useHardwareBack = (onBack) => {
  // Subscribing once keeps the newest overlay's handler on top of BackHandler's stack.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
};

/** The base of Sheet and Dialog. The scrim, Android's back button and VoiceOver's escape close it. */
export const Overlay = ({ label, justify, onClose, style, children }) => {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(offset, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [offset]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: justify }]}>
        <Pressable
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { transform: [{ translateY: offset }] }, style]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  panel: { flexShrink: 1, backgroundColor: colors.card },
}));
