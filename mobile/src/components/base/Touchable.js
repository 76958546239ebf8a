import { Pressable } from 'react-native';
import { createStyles } from '../../theme/index.js';

/** A Pressable with a pressed state. `feedback` is "fade" for controls or "highlight" for rows. */
export function Touchable({ role = 'button', feedback = 'fade', disabled, style, ...pressableProps }) {
  const styles = useStyles();
  const getStyle = ({ pressed, hovered }) => [
    style,
    (pressed || (hovered && feedback === 'highlight')) && styles[feedback],
    disabled && styles.disabled,
  ];
  return <Pressable role={role} disabled={disabled} style={getStyle} {...pressableProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.muted },
  disabled: { opacity: 0.4 },
}));
