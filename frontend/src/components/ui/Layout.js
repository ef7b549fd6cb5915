import { View } from 'react-native';
import { spacing } from '../../styles/theme';

/** Stacks children vertically. `gap` is a key of `spacing`; `fill` takes the parent's free space. */
export const Column = ({ gap, align, justify, fill, style, ...props }) => (
  <View
    style={[
      { gap: spacing[gap], alignItems: align, justifyContent: justify },
      fill && { flex: 1 },
      style,
    ]}
    {...props}
  />
);

/** Like Column, but horizontal. */
export const Row = ({ gap = 'sm', align = 'center', wrap, style, ...props }) => (
  <Column
    gap={gap}
    align={align}
    style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    {...props}
  />
);
