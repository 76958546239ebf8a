import { useMapBounds } from '@roadtill/mobile/src/device/useMapBounds.js';
import { useMapLoadTimeout } from '@roadtill/mobile/src/device/useMapLoadTimeout.js';
import { useTheme } from '@roadtill/mobile/src/theme/index.js';
import { APIProvider, Map, Marker, Polyline, useMap } from '@vis.gl/react-google-maps';
import { useEffect } from 'react';

const WORLD_CAMERA = { defaultCenter: { lat: 20, lng: 0 }, defaultZoom: 2 };
const UNIT_CIRCLE_PATH = 'M -1 0 a 1 1 0 1 0 2 0 a 1 1 0 1 0 -2 0';

const toLatLng = ({ lat, lng }) => ({ lat, lng });

function createDotIcon(fillColor, radius) {
  return { path: UNIT_CIRCLE_PATH, scale: radius, fillColor, fillOpacity: 1, strokeColor: 'white', strokeWeight: 2 };
}

function MapContent({ pins, path, position, onPinPress }) {
  const { colors } = useTheme();
  const map = useMap();
  const bounds = useMapBounds(pins, position);

  useEffect(() => {
    if (map && bounds) map.fitBounds(bounds, 0);
  }, [map, bounds]);

  return (
    <>
      {path?.length > 1 && (
        <Polyline path={path.map(toLatLng)} strokeColor={colors.mapPin} strokeWeight={3} clickable={false} />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          position={toLatLng(pin)}
          title={pin.title}
          icon={createDotIcon(pin.color, pin.label ? 14 : 8)}
          label={pin.label ? { text: String(pin.label), color: 'white', fontWeight: '700' } : null}
          onClick={() => onPinPress?.(pin.id)}
        />
      ))}
      {position && (
        <Marker position={toLatLng(position)} title="You are here" icon={createDotIcon(colors.tones.info.icon, 7)} />
      )}
    </>
  );
}

export function createMapView(apiKey) {
  let isKeyRefused = false;

  return function MapView({ onMapPress, onLoad, onError, ...content }) {
    const handleLoad = useMapLoadTimeout({ onLoad, onError });

    // Google reports a refused key once a page, and only through this global function.
    useEffect(() => {
      const reportRefusedKey = () => {
        isKeyRefused = true;
        onError?.(new Error('Google Maps refused GOOGLE_MAPS_WEB_KEY.'));
      };
      window.gm_authFailure = reportRefusedKey;
      if (isKeyRefused) reportRefusedKey();
    }, [onError]);

    return (
      <APIProvider apiKey={apiKey} onError={onError} disableUsageAttribution>
        <Map
          {...WORLD_CAMERA}
          colorScheme="FOLLOW_SYSTEM"
          clickableIcons={false}
          disableDefaultUI
          zoomControl
          onTilesLoaded={handleLoad}
          onClick={({ detail }) => detail.latLng && onMapPress?.(detail.latLng)}
          style={styles.map}
        >
          <MapContent {...content} />
        </Map>
      </APIProvider>
    );
  };
}

const styles = {
  map: { flex: 1 },
};
