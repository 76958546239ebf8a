import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text.js';

/** Heads a row whose details run its full width. `value` moves under the title when it leaves that too little room. */
export function TitleLine({ title, value }) {
  return (
    <View style={styles.line}>
      <Text variant="strong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {value ? <Text variant="amount">{value}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  title: { flexGrow: 1, flexBasis: 140 },
});
