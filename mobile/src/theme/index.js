export { createStyles } from './createStyles.js';
export { getToneColor } from './getToneColor.js';
export { ThemeProvider, useTheme } from './ThemeProvider.js';
export { useAppFonts } from './useAppFonts.js';
