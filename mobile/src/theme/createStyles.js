import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider.js';

/** Returns a hook for the styles of `defineStyles(theme)`. They are built once per theme, not once per component. */
export function createStyles(defineStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
