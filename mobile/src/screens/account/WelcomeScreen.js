import { Logo, Screen, Stack, Text } from '../../components/index.js';
import { createStyles } from '../../theme/index.js';

/** The frame of the screens that come before the tabs: the logo and a heading over a centred column. */
export function WelcomeScreen({ title, message, children, ...screenProps }) {
  const styles = useStyles();
  return (
    <Screen hasHeader={false} width="narrow" {...screenProps}>
      <Stack align="center" gap={6} style={styles.heading}>
        <Logo size={64} />
        <Text variant="figure" role="heading" aria-level={1} align="center" style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  heading: { paddingVertical: 12 },
  title: { paddingTop: 10 },
}));
