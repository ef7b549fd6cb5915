import { getInitials } from '@chalklane/common/text';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { TintedCircle } from './Icon';
import { Text } from './Text';

const TONES = ['primary', 'tuition', 'hobby', 'fitness', 'language', 'preschool'];

const getTone = (name) =>
  TONES[[...name].reduce((sum, character) => sum + character.codePointAt(0), 0) % TONES.length];

/** A person's photo over their initials, which show while it loads or if there is none. */
export const Avatar = ({ name, photoUrl, size = 40 }) => {
  const tone = getTone(name);
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        aria-hidden
        variant={size >= 64 ? 'title' : 'smallStrong'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {photoUrl && (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </TintedCircle>
  );
};
