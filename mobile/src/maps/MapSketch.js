import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Text } from '../components/index.js';
import { useFormatters } from '../store/index.js';
import { createStyles } from '../theme/index.js';
import { MapButtons } from './MapButtons.js';
import { SketchDrawing } from './SketchDrawing.js';
import { findPinAtPixel, fitViewport, getScaleBar, panViewport, unprojectPixel, zoomViewport } from './viewport.js';

// The larger sides keep pins clear of the scale bar and the buttons.
const PADDING = { top: 22, right: 28, bottom: 42, left: 28 };
const PADDING_WITH_BUTTONS = { ...PADDING, right: 74 };
const PIN_TOUCH_RADIUS = 22;
const ZOOM_STEP = 2;

function describePins(pins) {
  const stops = pins.filter(({ label }) => label).map(({ label, title }) => `${label} ${title}`);
  return stops.length > 0 ? `Map of stops: ${stops.join(', ')}` : 'Map';
}

function ScaleBar({ viewport }) {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const { meters, width } = getScaleBar(viewport);
  return (
    <View style={styles.scale}>
      <View style={[styles.scaleLine, { width }]} />
      <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.scaleText}>
        {formatDistance(meters)} · offline sketch
      </Text>
    </View>
  );
}

/** Draws the pins to scale without map tiles. It frames `framedPoints` until the user zooms. */
export function MapSketch({ pins, path, position, framedPoints, isZoomable, emptyMessage, onPinPress, onMapPress }) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const [userViewport, setUserViewport] = useState(null);
  const padding = isZoomable ? PADDING_WITH_BUTTONS : PADDING;
  const fittedViewport = size && framedPoints.length > 0 ? fitViewport(framedPoints, size, padding) : null;
  const viewport = userViewport ? { ...userViewport, ...size } : fittedViewport;
  const zoomBy = (factor) => setUserViewport((current) => zoomViewport({ ...(current ?? viewport), ...size }, factor));

  function handleTap(pixel) {
    const pin = onPinPress && findPinAtPixel(viewport, pins, pixel, PIN_TOUCH_RADIUS);
    if (pin) onPinPress(pin.id);
    else onMapPress?.(unprojectPixel(viewport, pixel));
  }

  // Until the user zooms, everything is in view and a drag scrolls the screen instead.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .enabled(Boolean(userViewport))
      .onChange((event) => setUserViewport((current) => current && panViewport(current, event))),
    Gesture.Pinch()
      .runOnJS(true)
      .enabled(isZoomable)
      .onChange(({ scaleChange }) => zoomBy(scaleChange)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd((event, isSuccessful) => isSuccessful && handleTap(event)),
  );

  const zoomButtons = [
    userViewport && { icon: 'scan', label: 'Show all pins', onPress: () => setUserViewport(null) },
    { icon: 'add', label: 'Zoom in', onPress: () => zoomBy(ZOOM_STEP) },
    { icon: 'remove', label: 'Zoom out', onPress: () => zoomBy(1 / ZOOM_STEP) },
  ];

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    // A screen under another one is laid out with no size.
    if (width > 0) setSize({ width, height });
  }

  return (
    <View testID="map-sketch" style={[StyleSheet.absoluteFill, styles.ground]} onLayout={handleLayout}>
      {viewport && (
        // On Android a Sheet is outside the app's gesture root.
        <GestureHandlerRootView>
          <GestureDetector gesture={gesture} touchAction={userViewport ? 'none' : 'pan-y'}>
            <View accessible role="img" aria-label={describePins(pins)} collapsable={false}>
              <SketchDrawing viewport={viewport} pins={pins} path={path} position={position} />
            </View>
          </GestureDetector>
          <ScaleBar viewport={viewport} />
          {isZoomable && <MapButtons corner="bottom" buttons={zoomButtons} />}
        </GestureHandlerRootView>
      )}
      {size && !viewport && (
        <Text variant="caption" align="center" style={styles.empty}>
          {emptyMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ground: { justifyContent: 'center', backgroundColor: colors.mapGround },
  empty: { paddingHorizontal: 56 },
  scale: {
    position: 'absolute',
    left: 12,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  scaleLine: { height: 2, backgroundColor: colors.secondaryText },
  scaleText: { fontSize: 12, backgroundColor: colors.mapGround },
}));
