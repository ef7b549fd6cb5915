import { LOGO_PATHS } from '@chalklane/common/brand';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../styles/theme';

export const Logo = ({ size = 40, color = 'primary' }) => {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="12 12 72 72">
      <Path
        d={LOGO_PATHS.lane}
        fill="none"
        stroke={colors[color]}
        strokeWidth={13}
        strokeLinecap="round"
      />
      <Path d={LOGO_PATHS.dot} fill={colors.accent} />
    </Svg>
  );
};
