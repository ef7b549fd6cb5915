import { Text } from '../ui';

/** GeoNames' licence asks for credit wherever its names are shown. */
export const PlaceCredit = (props) => (
  <Text variant="caption" color="muted" {...props}>
    Places from GeoNames (CC BY 4.0) and India Post
  </Text>
);
