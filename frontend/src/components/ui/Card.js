import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, getShadow, radius, spacing } from '../../styles/theme';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must not contain another. */
export const Card = ({ onPress, gap = 'md', isPadded = true, style, ...props }) => {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && { padding: spacing.lg, gap: spacing[gap] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
};

export const Divider = () => <View style={useStyles().divider} />;

/** A card of ListRows with a divider between each two. */
export const RowGroup = ({ children }) => (
  <Card isPadded={false}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, ...getShadow(colors) },
  divider: { height: 1, backgroundColor: colors.divider },
}));
