import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';

/** Puts `label` above a control, and its `error` or else its `hint` below. */
export function Field({ label, isLabelHidden = false, hint, error, style, children }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {label && !isLabelHidden ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** The closed look of a field that opens a picker. */
export function FieldBox({
  text,
  placeholder,
  icon,
  size = 'large',
  hasChevron = size === 'large' || !icon,
  hasError,
  isFocused,
  disabled,
}) {
  const styles = useFieldStyles();
  return (
    <View
      style={[
        styles.box,
        styles[size],
        isFocused && styles.focused,
        hasError && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={20} tone="accent" />}
      <Text numberOfLines={1} style={[styles.text, !text && styles.placeholder]}>
        {text || placeholder}
      </Text>
      {hasChevron && <Icon name={disabled ? 'lock-closed' : 'chevron-down'} size={18} tone="secondary" />}
    </View>
  );
}

export const useFieldStyles = createStyles(({ colors, isNarrow, radii, sizes }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  large: { minHeight: sizes.control },
  small: { minHeight: sizes.target, gap: 8, paddingHorizontal: isNarrow ? 10 : 14 },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.tones.danger.text, boxShadow: `inset 0 0 0 1px ${colors.tones.danger.text}` },
  disabled: { backgroundColor: colors.muted, borderColor: colors.border },
  text: { flexGrow: 1, flexShrink: 1 },
  placeholder: { color: colors.placeholder },
}));
