import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStyles, useTheme } from '../../theme/index.js';
import { buildStrokePath } from './strokePath.js';

/** Strokes are kept in these units, so they survive a rotation and every signature has the same shape. */
export const CANVAS_SIZE = { width: 500, height: 300 };

const Stroke = memo(function Stroke({ points, color }) {
  return (
    <Path
      d={buildStrokePath(points)}
      fill="none"
      stroke={color}
      strokeWidth={4.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The canvas for a `pad` from useSignaturePad. */
export function SignaturePad({ pad: { canvasRef, strokes, setStrokes } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);

  const gesture = useMemo(() => {
    const toPoint = ({ x, y }) => ({ x: x * scale, y: y * scale });
    // With no minimum distance, drawing wins over scrolling and the back swipe.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => setStrokes((current) => [...current, [toPoint(event)]]))
      .onUpdate((event) =>
        setStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), toPoint(event)]]),
      );
  }, [scale, setStrokes]);

  // On Android a Sheet is outside the app's gesture root. The guide line is outside the captured view.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          onLayout={(event) => setScale(CANVAS_SIZE.width / event.nativeEvent.layout.width)}
        >
          <View ref={canvasRef} collapsable={false} style={styles.canvas}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`}>
              {strokes.map((points, index) => (
                <Stroke key={index} points={points} color={colors.ink} />
              ))}
            </Svg>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.guideLine} />
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { borderWidth: 1, borderColor: colors.controlBorder, borderRadius: radii.card, overflow: 'hidden' },
  canvas: { aspectRatio: CANVAS_SIZE.width / CANVAS_SIZE.height, backgroundColor: colors.paper },
  guideLine: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: '24%',
    height: 1,
    opacity: 0.25,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
