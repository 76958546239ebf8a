import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text.js';

/** Heads a row whose details run its full width. `value` moves under the title when it leaves that too little room. */
export function TitleLine({ title, titleLineCount = 2, value, valueTone }) {
  return (
    <View style={styles.line}>
      <Text variant="strong" numberOfLines={titleLineCount} style={styles.title}>
        {title}
      </Text>
      {value ? (
        <Text variant="amount" tone={valueTone}>
          {value}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  title: { flexGrow: 1, flexBasis: 140 },
});
