import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { getToneColor, useTheme } from '../../theme/index.js';

/** A decorative icon. `name` is an Ionicons name without its "-outline" suffix. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'default', color, isFilled = false, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={isFilled ? name : `${name}-outline`}
      size={size}
      color={color ?? getToneColor(colors, tone, 'icon')}
      style={style}
    />
  );
});
