import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Text } from './Text.js';

const MAX_COUNT = 99;

export function formatBadgeCount(count) {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

/** Shows nothing at 0. The control that holds it states the count in its accessible name. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="badge" tone="attention" allowFontScaling={false}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tones.attention.background,
  },
}));
