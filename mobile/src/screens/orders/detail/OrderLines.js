import { formatCount } from '@roadtill/core';
import { useState } from 'react';
import { joinDetails, LinkButton, ListCard, ListRow, StatusPill } from '../../../components/index.js';
import { useFormatters, useRecord } from '../../../store/index.js';

const PAGE_SIZE = 50;

function OrderLineRow({ line: { name, qty, uom, unitPrice, foc, lineTotal, promotionId } }) {
  const { formatMoney, formatPrice, formatQuantity } = useFormatters();
  const promotion = useRecord('promotions', promotionId);
  const quantity = `${formatQuantity(qty)} ${uom}`;
  return foc ? (
    <ListRow
      title={name}
      subtitle={joinDetails(quantity, promotion?.name ?? 'Free of cost')}
      status={<StatusPill label="FOC" tone="success" />}
    />
  ) : (
    <ListRow title={name} subtitle={`${quantity} × ${formatPrice(unitPrice)}`} value={formatMoney(lineTotal)} />
  );
}

export function OrderLines({ lines }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = lines.length - visibleCount;
  return (
    <>
      <ListCard>
        {lines.slice(0, visibleCount).map((line) => (
          <OrderLineRow key={line.id} line={line} />
        ))}
      </ListCard>
      {hiddenCount > 0 && (
        <LinkButton
          title={`Show more (${formatCount(hiddenCount, 'line')} left)`}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
