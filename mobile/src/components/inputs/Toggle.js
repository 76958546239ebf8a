import { Animated, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/index.js';
import { createStyles } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

const THUMB_TRAVEL = 18;

function SwitchControl({ label, value, onChange, disabled, style, children }) {
  const styles = useStyles();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={style}
    >
      {children}
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

/** A bare switch. `label` is its accessible name; `caption` is a short visible word before it. */
export function Toggle({ caption, ...switchProps }) {
  const styles = useStyles();
  return (
    <SwitchControl {...switchProps} style={styles.toggle}>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </SwitchControl>
  );
}

/** A row for a ListCard that toggles wherever it is tapped. */
export function SwitchRow({ label, description, error, isPadded = true, ...switchProps }) {
  const styles = useStyles();
  return (
    <SwitchControl {...switchProps} style={[styles.row, isPadded && styles.paddedRow]}>
      <View style={styles.texts}>
        <Text variant="strong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
        {error ? (
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        ) : null}
      </View>
    </SwitchControl>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  toggle: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: 8 },
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: 12, outlineOffset: -2 },
  paddedRow: { paddingHorizontal: 16, paddingVertical: 11 },
  texts: { flex: 1 },
  track: { width: 44, height: 26, padding: 3, borderRadius: radii.pill, backgroundColor: colors.switchTrack },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
