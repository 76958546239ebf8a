import { ActivityIndicator } from 'react-native';
import { useAsyncPress } from '../../hooks/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { CountBadge } from '../base/CountBadge.js';
import { Icon } from '../base/Icon.js';
import { Touchable } from '../base/Touchable.js';

/** `label` is the accessible name. */
export function IconButton({ icon, label, onPress, tone, size = 24, count, disabled, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { handlePress, isBusy } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name={icon} size={size} tone={tone} />}
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  count: { position: 'absolute', top: 0, left: 22 },
}));
