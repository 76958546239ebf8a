import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles, getToneColor, listTones } from '../../theme/index.js';

/** `variant` is a key of the theme's typography. A caption is in the secondary colour unless `tone` is given. */
export const Text = memo(function Text({ variant = 'body', tone, align, style, ...textProps }) {
  const variantStyles = useVariantStyles();
  const toneStyle = useToneStyles()[tone ?? (variant === 'caption' ? 'secondary' : 'default')];
  return (
    <NativeText style={[variantStyles[variant], toneStyle, align && { textAlign: align }, style]} {...textProps} />
  );
});

const useVariantStyles = createStyles(({ typography }) => typography);

const useToneStyles = createStyles(({ colors }) =>
  Object.fromEntries(listTones(colors).map((tone) => [tone, { color: getToneColor(colors, tone, 'text') }])),
);
