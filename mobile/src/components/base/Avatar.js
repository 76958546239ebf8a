import { memo } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { getInitials } from './getInitials.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A tinted circle with an `icon`, a short `text` such as a stop number, or the initials of `name`. */
export const Avatar = memo(function Avatar({ name = '', text, icon, tone = 'success', size = 40 }) {
  const styles = useStyles();
  const { background, text: color } = useTheme().colors.tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text variant="label" tone={tone} allowFontScaling={false} style={size > 48 && styles.largeText}>
          {text ?? getInitials(name)}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStyles(({ radii, typography }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  largeText: typography.title,
}));
