import { FAR_FROM_PIN_METERS, getVisitMinutes } from '@roadtill/core';
import { joinDetails, Text } from '../../../components/index.js';
import { useFormatters } from '../../../store/index.js';

const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');

export function formatVisitLength(visit) {
  const minutes = getVisitMinutes(visit);
  if (minutes === null) return '';
  return preventWrapping(`${minutes === 0 ? '< 1' : minutes} min`);
}

/** How far from the pin the check-in was made. Renders nothing for a skipped stop. */
export function PinDistance({ visit: { state, position, distanceM }, variant = 'caption', suffix = '' }) {
  const { formatDistance } = useFormatters();
  if (state === 'skipped') return null;
  const measurement = distanceM === null ? 'No pin' : `${formatDistance(distanceM)}${suffix}`;
  return (
    <Text variant={variant} tone={!position || distanceM > FAR_FROM_PIN_METERS ? 'attention' : undefined}>
      {preventWrapping(position ? measurement : 'No GPS')}
    </Text>
  );
}

/** The time, length, distance and note of a visit, under a row's title. */
export function VisitDetails({ visit }) {
  const { formatTime } = useFormatters();
  return (
    <>
      <Text variant="caption">
        {joinDetails(formatTime(visit.createdAt), formatVisitLength(visit), visit.isUnplanned && 'Unplanned')}
        {visit.state !== 'skipped' && ' · '}
        <PinDistance visit={visit} suffix=" from pin" />
      </Text>
      {visit.note ? <Text variant="caption">“{visit.note}”</Text> : null}
    </>
  );
}
