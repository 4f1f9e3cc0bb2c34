import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { radii, shadows, sizes, spacing } from './layout.js';
import { typography } from './typography.js';

// Keeps content readable on a tablet.
const column = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' };

const shared = { spacing, radii, sizes, shadows, typography, column };
const light = { ...shared, scheme: 'light', colors: lightColors };
const dark = { ...shared, scheme: 'dark', colors: darkColors };

const ThemeContext = createContext(light);

export function ThemeProvider({ children }) {
  return <ThemeContext value={useColorScheme() === 'dark' ? dark : light}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives a style sheet for the current theme. */
export function themedStyles(describe) {
  const sheets = {};
  const sheetFor = (theme) => (sheets[theme.scheme] ??= StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
