import { View } from 'react-native';
import { useAsyncPress } from '../../hooks/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

const MAX_REGULAR_TILE_COUNT = 3;

function ActionTile({ icon, title, onPress, isDense }) {
  const styles = useStyles();
  const { handlePress, isBusy } = useAsyncPress(onPress);
  return (
    <Touchable feedback="highlight" disabled={isBusy} onPress={handlePress} style={styles.tile}>
      <Icon name={icon} size={24} tone="accent" />
      <Text variant={isDense ? 'badge' : 'captionStrong'} align="center" style={isDense && styles.denseTitle}>
        {title}
      </Text>
    </Touchable>
  );
}

/** `actions` is `[{ icon, title, onPress }]`. Falsy entries are skipped, so a disabled feature leaves no gap. */
export function ActionTiles({ actions }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const visibleActions = actions.filter(Boolean);
  if (visibleActions.length === 0) return null;
  const isDense = !isWide && visibleActions.length > MAX_REGULAR_TILE_COUNT;
  return (
    <View style={styles.row}>
      {visibleActions.map((action) => (
        <ActionTile key={action.title} {...action} isDense={isDense} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ cardSurface, isNarrow, isWide }) => ({
  row: { flexDirection: 'row', flexWrap: isNarrow ? 'wrap' : 'nowrap', gap: isWide ? 8 : 6 },
  tile: {
    ...cardSurface,
    flexGrow: 1,
    flexBasis: isNarrow ? '30%' : 0,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 10,
  },
  denseTitle: { fontSize: 11.5, letterSpacing: -0.2 },
}));
