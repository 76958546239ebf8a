import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { Text } from '../base/Text.js';

/** A table cell with a caption under its title. */
export function TwoLineCell({ title, caption, isStrong = false }) {
  const { isExtraWide } = useTheme();
  const [plainVariant, strongVariant] = isExtraWide ? ['small', 'label'] : ['caption', 'captionStrong'];
  return (
    <View style={styles.cell}>
      <Text variant={isStrong ? strongVariant : plainVariant} tone="default" numberOfLines={2}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, paddingVertical: 3 } });
