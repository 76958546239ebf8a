import { ScrollView, View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

/**
 * One choice among `options`, `[{ value, label }]`; falsy entries are skipped. On a phone the pills scroll sideways
 * to the screen's edges unless `wrap` is set. `children` follow the pills on the same line.
 */
export function FilterPills({ options, value, onChange, label = 'Filter', wrap = false, children }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const shouldWrap = wrap || isWide;

  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, shouldWrap && styles.wrapped]}>
      {options.filter(Boolean).map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.pill, isSelected && styles.selectedPill]}
          >
            <Text variant="label" tone={isSelected ? 'inverse' : 'default'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  if (shouldWrap) {
    return (
      <View style={[styles.row, styles.wrapped]}>
        {pills}
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {pills}
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  row: { flexDirection: 'row', gap: 8 },
  wrapped: { flexWrap: 'wrap', flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { paddingHorizontal: sizes.gutter },
  pill: {
    minHeight: sizes.target,
    maxWidth: 260,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
