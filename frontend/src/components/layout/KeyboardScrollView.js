import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from '../../styles/theme';

/** The space below an input that its error or hint needs. */
const INPUT_CLEARANCE = spacing.xxl;

/**
 * A ScrollView that keeps its focused input in view when the keyboard shrinks it, and whose
 * buttons take the first tap while the keyboard is open.
 */
export const KeyboardScrollView = (props) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    // The callback does not run for an input outside the content, such as one in a sheet above it.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = Math.min(top, top + height + INPUT_CLEARANCE - viewport.height);
        if (minOffset > viewport.offset) scrollViewRef.current.scrollTo({ y: minOffset });
      },
    );
  }, []);

  // iOS reports the keyboard as shown after the new layout, and Android before it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  const handleLayout = ({ nativeEvent }) => {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...props}
    />
  );
};
