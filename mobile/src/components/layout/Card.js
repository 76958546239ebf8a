import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';
import { Touchable } from '../base/Touchable.js';

export function Card({ children, onPress, label, isPadded = true, style }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.clipped, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} feedback="highlight" onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider({ isInset = false }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A card of rows with a divider between them. Renders nothing without rows. */
export function ListCard({ children, style }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card isPadded={false} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ cardSurface, colors }) => ({
  card: cardSurface,
  padded: { padding: 16, gap: 12 },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: 16 },
}));
