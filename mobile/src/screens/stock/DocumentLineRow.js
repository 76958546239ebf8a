import { getCountDifference } from '@roadtill/core';
import { joinDetails, ListRow, StatusPill } from '../../components/index.js';
import { useFormatters, useRecord } from '../../store/index.js';

function CountDifferencePill({ line }) {
  const { formatQuantity } = useFormatters();
  const difference = getCountDifference(line);
  if (difference === 0) return null;
  const size = formatQuantity(Math.abs(difference));
  return difference < 0 ? (
    <StatusPill tone="danger" label={`${size} short`} />
  ) : (
    <StatusPill tone="attention" label={`${size} over`} />
  );
}

/** A saved line of a stock document or of a day close's van count. */
export function DocumentLineRow({ line }) {
  const { formatQuantity } = useFormatters();
  const { name, sku, uom = '' } = useRecord('products', line.productId) ?? {};
  const isCount = line.expectedQty !== undefined;
  const unsellablePill = line.unsellable && <StatusPill tone="attention" label="Unsellable" />;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(sku, isCount && `${formatQuantity(line.expectedQty)} expected`)}
      status={isCount ? <CountDifferencePill line={line} /> : unsellablePill}
      value={`${formatQuantity(line.qty)} ${uom}`}
    />
  );
}
