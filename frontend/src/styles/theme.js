import { PALETTES } from '@chalklane/common/brand';
import { StyleSheet, useColorScheme } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 8, card: 12, sheet: 20, round: 999 };

export const TOUCH_TARGET = 44;

export const HEADER_HEIGHT = 60;

export const getShadow = (colors) => ({ boxShadow: `0 1px 4px ${colors.shadow}` });

export const useIsDarkMode = () => useColorScheme() === 'dark';

export const useColors = () => (useIsDarkMode() ? PALETTES.dark : PALETTES.light);

/** Creates a hook that returns the StyleSheet of `buildStyles(colors)` for the current scheme. */
export const createStyles = (buildStyles) => {
  const lightStyles = StyleSheet.create(buildStyles(PALETTES.light));
  const darkStyles = StyleSheet.create(buildStyles(PALETTES.dark));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
};
