import { getDistanceMeters } from '@roadtill/core';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useSyncStatus } from '../store/index.js';
import { useTheme } from '../theme/index.js';
import { MapButtons } from './MapButtons.js';
import { MapSketch } from './MapSketch.js';
import { getPinColor } from './pins.js';

const POSITION_PIN_ID = 'position';
// Framing a position farther than this from every pin would shrink the route to a dot.
const NEARBY_METERS = 1500;

/** Tracks the street map's loading. A failed load is tried again when the signal comes back. */
function useStreetMap() {
  const { MapView } = useServices().components;
  const { isOnline } = useSyncStatus();
  const [status, setStatus] = useState('loading');
  const onLoad = useCallback(() => setStatus('loaded'), []);
  const onError = useCallback(() => setStatus('failed'), []);
  useEffect(() => {
    if (!isOnline) setStatus('loading');
  }, [isOnline]);
  const isUsable = isOnline && status !== 'failed';
  return { MapView: isUsable ? MapView : null, isLoaded: isUsable && status === 'loaded', onLoad, onError };
}

/**
 * Shows `pins` (see pins.js) on the street map, or on the sketch until that has loaded and whenever it cannot.
 * Without a `height` it fills its parent. `onLocate` adds the locate button, and resolves once `position` is set.
 */
export function RouteMap({
  pins,
  path = [],
  position,
  height,
  isZoomable = true,
  emptyMessage,
  onLocate,
  onPinPress,
  onMapPress,
}) {
  const { colors } = useTheme();
  const { MapView, isLoaded, onLoad, onError } = useStreetMap();
  const [locateCount, setLocateCount] = useState(0);
  const isNearby = (pin) => getDistanceMeters(pin, position) < NEARBY_METERS;
  const isPositionFramed = Boolean(position) && (locateCount > 0 || pins.length === 0 || pins.some(isNearby));

  async function locate() {
    if (await onLocate()) setLocateCount(locateCount + 1);
  }

  const coloredPins = pins.map((pin) => ({ ...pin, color: getPinColor(colors, pin.state) }));
  // The street map frames its pins only, so locating adds one.
  if (position && locateCount > 0) {
    coloredPins.push({ ...position, id: POSITION_PIN_ID, title: 'You are here', color: colors.tones.info.icon });
  }

  return (
    <View style={[styles.frame, height ? { height } : styles.fill]}>
      {MapView && (
        <MapView
          pins={coloredPins}
          path={path.map(({ lat, lng }) => ({ lat, lng }))}
          position={position}
          onPinPress={(id) => id !== POSITION_PIN_ID && onPinPress?.(id)}
          onMapPress={onMapPress}
          onLoad={onLoad}
          onError={onError}
        />
      )}
      {!isLoaded && (
        <MapSketch
          key={locateCount}
          pins={pins}
          path={path}
          position={position}
          framedPoints={[...pins.filter(({ isMovable }) => !isMovable), ...(isPositionFramed ? [position] : [])]}
          isZoomable={isZoomable}
          emptyMessage={emptyMessage}
          onPinPress={onPinPress}
          onMapPress={onMapPress}
        />
      )}
      {onLocate && (
        <MapButtons corner="top" buttons={[{ icon: 'locate', label: 'Show my position', onPress: locate }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
});
