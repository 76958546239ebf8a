import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.js';

export function Stack({ gap = 12, align, flex, style, children }) {
  return <View style={[{ gap, flex, alignItems: align }, style]}>{children}</View>;
}

export function Row({ gap = 8, align = 'center', justify, wrap = false, flex, style, children }) {
  const layout = { gap, flex, alignItems: align, justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <View style={[{ flexDirection: 'row' }, layout, wrap && { maxWidth: '100%' }, style]}>{children}</View>;
}

/** Equal columns where each is at least as wide as a phone, and one column elsewhere. */
export function Columns({ children }) {
  const styles = useStyles();
  return <View style={styles.columns}>{wrapChildren(children, styles.column)}</View>;
}

/** Short fields side by side. They stack on a narrow screen. */
export function FieldRow({ children }) {
  const styles = useStyles();
  return <View style={styles.fields}>{wrapChildren(children, styles.field)}</View>;
}

function wrapChildren(children, style) {
  return Children.toArray(children).map((child) => (
    <View key={child.key} style={style}>
      {child}
    </View>
  ));
}

const useStyles = createStyles(({ isExtraWide, isNarrow, isWide, sizes }) => ({
  columns: isExtraWide ? { flexDirection: 'row', gap: 24 } : { gap: sizes.gap },
  column: { flex: isExtraWide ? 1 : undefined, gap: sizes.gap },
  fields: { flexDirection: isNarrow ? 'column' : 'row', columnGap: isWide ? 16 : 8, rowGap: sizes.gap },
  field: { flex: isNarrow ? undefined : 1 },
}));
