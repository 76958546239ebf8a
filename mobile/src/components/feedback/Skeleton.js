import { Skeleton as BaseSkeleton } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../layout/Card.js';

function Skeleton({ width = '100%', height = 14, radius = 7 }) {
  return <BaseSkeleton aria-hidden width={width} height={height} style={{ borderRadius: radius }} />;
}

export function SkeletonList({ rowCount = 5 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.texts}>
              <Skeleton width={index % 2 ? '50%' : '70%'} />
              <Skeleton width="35%" height={10} />
            </View>
            <Skeleton width={64} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 16 },
  texts: { flex: 1, gap: 8 },
});
