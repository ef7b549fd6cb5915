import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from '../../context/PortalContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createStyles } from '../../styles/theme';

const ENTRY_DURATION_MS = 160;
const ENTRY_OFFSET = 32;

/** A portal is drawn above every screen, so it would cover the one that a deep link opens. */
const useScreenBlur = (onBlur) => {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
};

/** The base of Sheet and Dialog. The scrim, Android's back button and VoiceOver's escape close it. */
export const Overlay = ({ label, justify, onClose, style, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useHardwareBack(onClose);
  useScreenBlur(onClose);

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
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { justifyContent: justify }]}
      >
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
