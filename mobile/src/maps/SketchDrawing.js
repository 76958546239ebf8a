import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../theme/index.js';
import { getPinColor } from './pins.js';
import { projectPoint } from './viewport.js';

const GRID_SPACING = 32;
const PIN_RADIUS = 13;
const CROWDED_PIN_RADIUS = 10;
const MAX_UNCROWDED_PIN_COUNT = 15;
const SQUARE_PIXELS_PER_TITLE = 9000;
const TITLE_HEIGHT = 14;
const TITLE_CHARACTER_WIDTH = 6;
// From the left edge to the right, so that a title stays inside the sketch.
const TITLE_ANCHORS = ['start', 'middle', 'middle', 'middle', 'end'];

function buildGridPath({ width, height }) {
  const listOffsets = (size) => Array.from({ length: size / GRID_SPACING }, (_, index) => (index + 1) * GRID_SPACING);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

const isLegDriven = ([from, to]) => from.state !== 'planned' && to.state !== 'planned';
const buildLegsPath = (legs) => legs.map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');

function NumberedPin({ pin: { x, y, label, state }, radius }) {
  const { colors, fonts } = useTheme();
  const color = getPinColor(colors, state);
  // A skipped pin is hollow and a visited one has a tick, so that colour is not the only signal.
  const isHollow = state === 'skipped';
  const fontSize = label.length > 2 ? radius - 2 : radius;
  return (
    <G transform={`translate(${x} ${y})`}>
      {state === 'next' && <Circle r={radius + 6} fill={color} opacity={0.2} />}
      <Circle
        r={radius}
        fill={isHollow ? colors.card : color}
        stroke={isHollow ? color : colors.paper}
        strokeWidth={2}
      />
      {label === '' && <Circle r={4} fill={colors.paper} />}
      <SvgText
        dy={fontSize * 0.36}
        textAnchor="middle"
        fontSize={fontSize}
        fontFamily={fonts.bold}
        fill={isHollow ? colors.secondaryText : colors.onPrimary}
      >
        {label}
      </SvgText>
      {state === 'visited' && (
        <G transform={`translate(${radius - 2} ${2 - radius})`}>
          <Circle r={6} fill={colors.paper} />
          <Path d="M-3 0l2 2.2l4 -4.4" fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" />
        </G>
      )}
    </G>
  );
}

/** Returns the `dots` whose titles do not run into the title of an earlier one. */
function omitCollidingDots(dots) {
  const areColliding = (left, right) =>
    Math.abs(left.y - right.y) < TITLE_HEIGHT &&
    Math.abs(left.x - right.x) < Math.max(left.title.length, right.title.length) * TITLE_CHARACTER_WIDTH;
  const keptDots = [];
  for (const dot of dots) if (!keptDots.some((keptDot) => areColliding(dot, keptDot))) keptDots.push(dot);
  return keptDots;
}

/** Names the dots in view, once there are few enough for their names to fit. */
function DotTitles({ dots, viewport: { width, height } }) {
  const { colors, fonts } = useTheme();
  const visibleDots = dots.filter(({ x, y }) => x > 0 && x < width && y > 0 && y < height);
  if (visibleDots.length * SQUARE_PIXELS_PER_TITLE > width * height) return null;
  return omitCollidingDots(visibleDots).map(({ id, x, y, title }) => (
    <SvgText
      key={id}
      x={x}
      y={y + 18}
      textAnchor={TITLE_ANCHORS[Math.floor((x / width) * TITLE_ANCHORS.length)]}
      fontSize={11}
      fontFamily={fonts.regular}
      fill={colors.secondaryText}
    >
      {title}
    </SvgText>
  ));
}

function PositionDot({ x, y }) {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={17} fill={colors.tones.info.icon} opacity={0.2} />
      <Circle cx={x} cy={y} r={6} fill={colors.tones.info.icon} stroke={colors.paper} strokeWidth={2} />
    </G>
  );
}

export function SketchDrawing({ viewport, pins, path, position }) {
  const { colors } = useTheme();
  const projectPin = (pin) => ({ ...pin, ...projectPoint(viewport, pin) });
  const numberedPins = pins.filter(({ state }) => state !== 'other').map(projectPin);
  const dots = pins.filter(({ state }) => state === 'other').map(projectPin);
  const pathPoints = path.map(projectPin);
  const legs = pathPoints.slice(1).map((point, index) => [pathPoints[index], point]);
  const radius = numberedPins.length > MAX_UNCROWDED_PIN_COUNT ? CROWDED_PIN_RADIUS : PIN_RADIUS;
  const nextPinLast = numberedPins.sort((left, right) => (left.state === 'next') - (right.state === 'next'));

  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path d={buildGridPath(viewport)} stroke={colors.mapGrid} />
      {/* One path draws any number of dots, as round line caps. */}
      <Path
        d={dots.map(({ x, y }) => `M${x} ${y}h0.01`).join('')}
        stroke={getPinColor(colors, 'other')}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d={buildLegsPath(legs.filter((leg) => !isLegDriven(leg)))}
        stroke={colors.placeholder}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      <Path d={buildLegsPath(legs.filter(isLegDriven))} stroke={colors.accent} strokeWidth={3} />
      <DotTitles dots={dots} viewport={viewport} />
      {position && <PositionDot {...projectPoint(viewport, position)} />}
      {nextPinLast.map((pin) => (
        <NumberedPin key={pin.id} pin={pin} radius={radius} />
      ))}
    </Svg>
  );
}
