import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.js';

/** `value` is a fraction, clamped to 0..1. `label` is the accessible name. */
export function ProgressBar({ value, label, tone = 'success' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.tones[tone].icon }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.tones.neutral.background, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
