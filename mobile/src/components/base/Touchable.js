import { Platform, Pressable } from 'react-native';
import { createStyles } from '../../theme/index.js';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

/** A Pressable with a pressed state. `feedback` is "fade" for controls or "highlight" for rows. */
export function Touchable({ role = 'button', feedback = 'fade', disabled, style, ...pressableProps }) {
  const styles = useStyles();
  const getStyle = ({ pressed, hovered }) => [
    style,
    (pressed || (hovered && feedback === 'highlight')) && styles[feedback],
    disabled && styles.disabled,
  ];

  // In a browser, Pressable handles the space bar for buttons only.
  function handleKeyDown(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    pressableProps.onPress();
  }

  return (
    <Pressable
      onKeyDown={CHECKABLE_ROLES.includes(role) && Platform.OS === 'web' ? handleKeyDown : undefined}
      role={role}
      disabled={disabled}
      style={getStyle}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.muted },
  disabled: { opacity: 0.4 },
}));
