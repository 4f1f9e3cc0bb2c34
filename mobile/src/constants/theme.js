import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { radii, shadows, sizes, spacing } from './layout.js';
import { typography } from './typography.js';

// Keeps content readable on a tablet.
const column = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' };

const shared = { spacing, radii, sizes, shadows, typography, column };
const light = { ...shared, scheme: 'light', colors: lightColors };
const dark = { ...shared, scheme: 'dark', colors: darkColors };

export const useTheme = () => (useColorScheme() === 'dark' ? dark : light);

/** Makes a hook that gives a style sheet for the current theme. */
export function themedStyles(describe) {
  const sheets = {
    light: StyleSheet.create(describe(light)),
    dark: StyleSheet.create(describe(dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
