import { View } from 'react-native';
import { IconButton } from '../components/index.js';
import { createStyles } from '../theme/index.js';

/** Round buttons in the "top" or "bottom" right `corner` of a map. Falsy `buttons` are skipped. */
export function MapButtons({ buttons, corner }) {
  const styles = useStyles();
  return (
    <View style={[styles.column, styles[corner]]}>
      {buttons.filter(Boolean).map((button) => (
        <IconButton key={button.label} size={20} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  column: { position: 'absolute', right: 8, gap: 6 },
  top: { top: 8 },
  bottom: { bottom: 8 },
  button: { borderRadius: radii.pill, backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
