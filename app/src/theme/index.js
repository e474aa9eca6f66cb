import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors.js';

export { radii, sizes, spacing } from './dimensions.js';
export { typography } from './typography.js';

export const useColors = () => (useTheme().dark ? darkColors : lightColors);

/** Returns a hook for the style sheet that `buildStyles(colors)` gives in the current scheme. */
export function createStyleHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
