import { darkColors, lightColors } from './colors.js';
import { fonts, typography } from './typography.js';

export function buildTheme({ isDark = false, isWide = false, isExtraWide = false, isNarrow = false } = {}) {
  const colors = isDark ? darkColors : lightColors;
  const radii = { card: 16, control: 12, pill: 999 };
  return {
    isDark,
    isWide,
    isExtraWide,
    isNarrow,
    colors,
    fonts,
    typography,
    radii,
    sizes: { gutter: isExtraWide ? 32 : 16, gap: isWide ? 16 : 12, control: 56, target: 44, sidebar: 248 },
    cardSurface: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      boxShadow: `0 1px 2px -1px ${colors.shadow}`,
    },
  };
}
