import { createTheme as createControlTheme, ThemeProvider as ControlThemeProvider } from '@rneui/themed';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { buildTheme } from './buildTheme.js';

const MIN_WIDE_WIDTH = 900;
// Below this, the sidebar leaves too little room for wide gutters and full-size table text.
const MIN_EXTRA_WIDE_WIDTH = 1150;
const MIN_REGULAR_WIDTH = 360;

const ThemeContext = createContext(buildTheme());

export function useTheme() {
  return useContext(ThemeContext);
}

function buildControlTheme({ colors, isDark }) {
  const controlColors = {
    primary: colors.primary,
    background: colors.card,
    black: colors.text,
    grey3: colors.placeholder,
    grey4: colors.muted,
    error: colors.tones.danger.text,
  };
  return createControlTheme({ mode: isDark ? 'dark' : 'light', lightColors: controlColors, darkColors: controlColors });
}

export function ThemeProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isExtraWide = width >= MIN_EXTRA_WIDE_WIDTH;
  // Large text leaves as little room as a small screen does.
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const theme = useMemo(
    () => buildTheme({ isDark, isWide, isExtraWide, isNarrow }),
    [isDark, isWide, isExtraWide, isNarrow],
  );
  const controlTheme = useMemo(() => buildControlTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <ControlThemeProvider theme={controlTheme}>{children}</ControlThemeProvider>
    </ThemeContext>
  );
}
