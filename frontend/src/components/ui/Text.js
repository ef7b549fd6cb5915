import { Text as NativeText } from 'react-native';
import { useColors } from '../../styles/theme';
import { textVariants } from '../../styles/typography';

/** `variant` is a key of `textVariants`, and `color` a key of the palette. */
export const Text = ({ variant = 'body', color = 'text', align, style, ...props }) => {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
};
