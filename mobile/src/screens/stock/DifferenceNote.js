import { getCountDifference } from '@roadtill/core';
import { Text } from '../../components/index.js';
import { useFormatters } from '../../store/index.js';

/** Says how far a counted `qty` is from `expectedQty`. Renders nothing when they agree. */
export function DifferenceNote({ qty, expectedQty }) {
  const { formatQuantity } = useFormatters();
  const difference = getCountDifference({ qty, expectedQty });
  if (difference === 0) return null;
  return (
    <Text variant="captionStrong" tone={difference < 0 ? 'danger' : 'attention'}>
      {`${formatQuantity(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`}
    </Text>
  );
}
