import { Button as BaseButton } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';
import { useAsyncPress } from '../../hooks/index.js';
import { createStyles, getToneColor, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { useValidInputGuard } from '../inputs/InputScope.js';

const TONES_BY_KIND = { primary: 'inverse', secondary: 'default', danger: 'inverse', dangerOutline: 'danger' };

/** While an async `onPress` runs, the button shows a spinner and ignores taps. A rejection becomes a toast. */
export function Button({
  title,
  onPress,
  kind = 'primary',
  size = 'large',
  icon,
  amount,
  label,
  disabled = false,
  isBusy = false,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const press = useAsyncPress(useValidInputGuard(onPress));
  const showsSpinner = isBusy || press.isBusy;
  const tone = TONES_BY_KIND[kind];
  const color = getToneColor(colors, tone, 'text');
  const variant = size === 'large' ? 'strong' : 'label';

  return (
    <BaseButton
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={disabled}
      onPress={isBusy ? undefined : press.handlePress}
      android_ripple={null}
      containerStyle={[styles.container, style]}
      style={({ pressed }) => [styles.pressable, pressed && styles.pressed]}
      buttonStyle={[styles.button, styles[size], styles[kind]]}
      disabledStyle={[styles[kind], styles.disabled]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={color} />}
      {icon && !showsSpinner && <Icon name={icon} size={20} color={color} />}
      <Text variant={variant} tone={tone} style={amount ? styles.leadingTitle : styles.title}>
        {title}
      </Text>
      {Boolean(amount) && (
        <Text variant="amount" tone={tone}>
          {amount}
        </Text>
      )}
    </BaseButton>
  );
}

const useStyles = createStyles(({ colors, isNarrow, radii, sizes }) => ({
  container: { overflow: 'visible' },
  pressable: { flexGrow: 1, borderRadius: radii.control },
  pressed: { opacity: 0.75 },
  button: { flexGrow: 1, gap: 8, paddingVertical: 6, borderRadius: radii.control, borderWidth: 1 },
  large: { minHeight: sizes.control, paddingHorizontal: isNarrow ? 12 : 18 },
  small: { minHeight: sizes.target, paddingHorizontal: isNarrow ? 10 : 16 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.destructive, borderColor: colors.destructive },
  dangerOutline: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  disabled: { opacity: 0.4 },
  title: { flexShrink: 1, textAlign: 'center' },
  leadingTitle: { flexGrow: 1, flexShrink: 1, textAlign: 'left' },
}));
