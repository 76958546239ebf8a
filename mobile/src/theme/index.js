export { createStyles } from './createStyles.js';
export { getToneColor, listTones } from './getToneColor.js';
export { ThemeProvider, useTheme } from './ThemeProvider.js';
export { useAppFonts } from './useAppFonts.js';
