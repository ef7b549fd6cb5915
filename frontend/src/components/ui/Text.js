import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { useColors } from '../../styles/theme';
import { maxFontScales, textVariants } from '../../styles/typography';

// As in both systems' own type scales, a heading grows by a smaller factor than body text.
const MAX_ADDED_POINTS = 16;

/** Its `value`, one of `maxFontScales`, applies to every Text inside. */
export const MaxFontScale = createContext(maxFontScales.content);

/** `variant` is a key of `textVariants`, and `color` a key of the palette. */
export const Text = ({ variant = 'body', color = 'text', align, style, ...props }) => {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScale);
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, 1 + MAX_ADDED_POINTS / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
};
