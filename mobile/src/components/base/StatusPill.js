import { memo } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export const StatusPill = memo(function StatusPill({ label, tone = 'neutral', icon }) {
  const styles = useStyles();
  const { background, text } = useTheme().colors.tones[tone];
  return (
    // The row keeps the pill at its own width inside a column.
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={15} color={text} />}
        <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ radii }) => ({
  row: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
}));
