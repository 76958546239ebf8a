import { useAsyncPress } from '../../hooks/index.js';
import { createStyles } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

/** A text action. With `isInline` it keeps its full touch target but takes only the height of its text. */
export function LinkButton({
  title,
  onPress,
  icon,
  label,
  tone = 'link',
  size = 'large',
  isInline,
  align,
  disabled,
  style,
}) {
  const styles = useStyles();
  const { handlePress, isBusy } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.link, isInline && styles.inline, isBusy && styles.busy, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={size === 'large' ? 'label' : 'captionStrong'} tone={tone} align={align} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  link: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  inline: { marginVertical: -12, paddingVertical: 12 },
  busy: { opacity: 0.5 },
  title: { flexShrink: 1 },
}));
