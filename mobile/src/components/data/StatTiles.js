import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { Card } from '../layout/Card.js';

// A longer value does not fit in half of a phone's width, or at the "figure" size in all of it.
const MAX_HALF_WIDTH_LENGTH = 10;
const MAX_FIGURE_LENGTH = 14;

/** A small label over a value. `variant` is the value's text variant. */
export function Stat({ label, value, caption, tone, variant = 'amount', style }) {
  const isOversized = variant === 'figure' && String(value).length > MAX_FIGURE_LENGTH;
  return (
    <View style={style}>
      <Text variant="caption">{label}</Text>
      <Text variant={isOversized ? 'total' : variant} tone={tone}>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

/** `stats` is `[{ label, value, caption, tone, onPress }]`. Falsy entries are skipped. */
export function StatTiles({ stats }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {stats.filter(Boolean).map(({ onPress, ...stat }) => (
        <Card
          key={stat.label}
          onPress={onPress}
          style={[styles.tile, String(stat.value).length > MAX_HALF_WIDTH_LENGTH && styles.longTile]}
        >
          <Stat variant="total" {...stat} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ isNarrow, isWide }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: isWide ? 12 : 8 },
  tile: { flexGrow: 1, flexBasis: isWide ? 144 : '45%', paddingLeft: isNarrow ? 12 : 16, paddingRight: 8 },
  longTile: { flexBasis: 240 },
}));
