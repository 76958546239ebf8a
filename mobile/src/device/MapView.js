import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import NativeMapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { Text } from '../components/index.js';
import { createStyles, useTheme } from '../theme/index.js';
import { useMapBounds } from './useMapBounds.js';
import { useMapLoadTimeout } from './useMapLoadTimeout.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function toRegion({ south, north, west, east }) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function DotMarker({ point, title, label, color, onPress }) {
  const styles = useStyles();
  return (
    <Marker coordinate={toCoordinate(point)} anchor={CENTER_ANCHOR} title={title} onPress={onPress}>
      <View style={[styles.dot, Boolean(label) && styles.labeledDot, { backgroundColor: color }]}>
        <Text variant="badge" tone="inverse" allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </Marker>
  );
}

export function MapView({ pins, path, position, onPinPress, onMapPress, onLoad, onError }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const bounds = useMapBounds(pins, position);
  const handleLoad = useMapLoadTimeout({ onLoad, onError });

  useEffect(() => {
    if (isReady && bounds) mapRef.current.animateToRegion(toRegion(bounds));
  }, [isReady, bounds]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={bounds ? toRegion(bounds) : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={handleLoad}
      onPress={handlePress}
      style={styles.map}
    >
      {path?.length > 1 && (
        <Polyline coordinates={path.map(toCoordinate)} strokeColor={colors.mapPin} strokeWidth={3} />
      )}
      {pins.map((pin) => (
        <DotMarker
          key={pin.id}
          point={pin}
          title={pin.title}
          label={pin.label}
          color={pin.color}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
      {position && <DotMarker point={position} title="You are here" color={colors.tones.info.icon} />}
    </NativeMapView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { flex: 1 },
  dot: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.paper,
  },
  labeledDot: { width: 30, height: 30 },
}));
