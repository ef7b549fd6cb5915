import { getCategory } from '@chalklane/common/catalogue';
import { getInitials } from '@chalklane/common/text';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../styles/theme';
import { Icon, Text } from '../ui';

const DEFAULT_HEIGHT = 96;
const MIN_HEIGHT_FOR_INITIALS = 64;
const MIN_HEIGHT_FOR_LARGE_INITIALS = 140;

const Backdrop = ({ color }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 160 100"
    preserveAspectRatio="xMidYMid slice"
    style={StyleSheet.absoluteFill}
  >
    <Circle cx={136} cy={2} r={38} fill={color} opacity={0.12} />
    <Circle cx={22} cy={104} r={34} fill={color} opacity={0.12} />
    <Path
      d="M-4 44C24 46 26 10 58 -4M166 54C132 52 136 92 100 104"
      fill="none"
      stroke={color}
      strokeWidth={1.4}
      strokeDasharray="4 5"
      strokeLinecap="round"
      opacity={0.4}
    />
  </Svg>
);

/**
 * A listing's photo over its designed cover, which shows while the photo loads or if there is none.
 * `style` gives the size and the corner radius.
 */
export const ListingCover = ({ name, category, photoUrl, style }) => {
  const colors = useColors();
  const [height, setHeight] = useState(DEFAULT_HEIGHT);
  const tone = category ?? 'primary';
  const initials = height >= MIN_HEIGHT_FOR_INITIALS ? getInitials(name ?? '') : '';
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || DEFAULT_HEIGHT)}
      style={[styles.cover, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Backdrop color={colors[tone]} />
      <Icon
        name={getCategory(category)?.icon ?? 'storefront-outline'}
        size={Math.min(56, Math.round(height * (initials ? 0.28 : 0.45)))}
        color={tone}
      />
      {initials !== '' && (
        <Text
          variant={height >= MIN_HEIGHT_FOR_LARGE_INITIALS ? 'display' : 'heading'}
          color={tone}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      )}
      {Boolean(photoUrl) && (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
