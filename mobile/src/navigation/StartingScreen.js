import { View } from 'react-native';
import { Logo } from '../components/index.js';
import { createStyles } from '../theme/index.js';

/** Continues the splash screen while the stored session is read. */
export function StartingScreen() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Starting Roadtill" style={styles.page}>
      <Logo size={88} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
