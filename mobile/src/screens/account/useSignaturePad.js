import { useRef, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useClient } from '../../store/index.js';
import { CANVAS_SIZE } from './SignaturePad.js';

// In canvas units. A stray tap is not a signature.
const MIN_STROKE_EXTENT = 20;

const isLongStroke = ([start, ...points]) =>
  points.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) >= MIN_STROKE_EXTENT);

// captureRef takes pixels, except on iOS, where it takes points and would store up to nine times as many pixels.
function getCaptureSize() {
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: CANVAS_SIZE.width / scale, height: CANVAS_SIZE.height / scale };
}

/** Holds the drawing of a SignaturePad. `save()` stores it as the user's signature, offline too. */
export function useSignaturePad() {
  const client = useClient();
  const canvasRef = useRef(null);
  const [strokes, setStrokes] = useState([]);
  return {
    canvasRef,
    strokes,
    setStrokes,
    isSigned: strokes.some(isLongStroke),
    clear: () => setStrokes([]),
    save: async () =>
      client.saveSignature(await captureRef(canvasRef, { format: 'png', result: 'base64', ...getCaptureSize() })),
  };
}
