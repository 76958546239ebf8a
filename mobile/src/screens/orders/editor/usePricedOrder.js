import { getCreditExcess, priceCart } from '@roadtill/core';
import { useMemo } from 'react';
import { useCompany, useFeature, useRecords, useToday } from '../../../store/index.js';

/** Derives everything that the editor shows from `cart` and the `records` that the edit starts from. */
export function usePricedOrder({ cart, records, orderId }) {
  const company = useCompany();
  const today = useToday();
  const canGiveFoc = useFeature('foc');
  const allPromotions = useRecords('promotions');

  return useMemo(() => {
    const storedOrder = orderId ? records.get('orders', orderId) : undefined;
    const confirmedOrder = storedOrder?.state === 'confirmed' ? storedOrder : undefined;
    const isSigned = ({ id }) => confirmedOrder?.lines.some((line) => line.promotionId === id);
    const promotions = canGiveFoc ? allPromotions : allPromotions.filter(isSigned);
    const pricing = priceCart(cart, { records, company, promotions, today, confirmedOrder });
    const customer = records.get('customers', cart.customerId);
    const isLineBlocked = (line) =>
      pricing.isDiscontinued(line) || (!company.allowNegativeStock && pricing.isShortOfStock(line.productId));
    return {
      pricing,
      customer,
      storedOrder,
      confirmedOrder,
      canGiveFoc,
      warehouse: records.get('warehouses', cart.warehouseId),
      creditExcess: getCreditExcess(customer, pricing.total, confirmedOrder),
      hasBlockedLine: pricing.lines.some(isLineBlocked),
    };
  }, [cart, records, orderId, company, today, canGiveFoc, allPromotions]);
}
