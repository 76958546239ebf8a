import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, sharing the width. They stack when their titles do not fit on one line. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
