import { StyleSheet } from 'react-native';
import { Card, Text } from '../components/index.js';
import { buildChosenPin } from './pins.js';
import { RouteMap } from './RouteMap.js';
import { useLandmarks } from './useLandmarks.js';

const LANDMARK_COUNT = 4;

/** Shows `point` among the nearest customers. */
export function PinPreview({ point }) {
  const { landmarkPins, describeLocation } = useLandmarks(point, LANDMARK_COUNT);
  return (
    <Card isPadded={false}>
      <RouteMap height={150} isZoomable={false} pins={[...landmarkPins, buildChosenPin(point)]} />
      {landmarkPins.length > 0 && (
        <Text variant="caption" style={styles.caption}>
          {describeLocation(point)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 16, paddingVertical: 10 },
});
