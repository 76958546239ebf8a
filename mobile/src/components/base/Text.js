import { Text as NativeText } from 'react-native';
import { createStyles, getToneColor, useTheme } from '../../theme/index.js';

/** `variant` is a key of the theme's typography. A caption is in the secondary colour unless `tone` is given. */
export function Text({ variant = 'body', tone, align, style, ...textProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = getToneColor(colors, tone ?? (variant === 'caption' ? 'secondary' : 'default'), 'text');
  return <NativeText style={[styles[variant], { color, textAlign: align }, style]} {...textProps} />;
}

const useStyles = createStyles(({ typography }) => typography);
