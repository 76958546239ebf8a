import { LIMITS } from '@roadtill/core';
import { Stepper } from '../../../components/index.js';
import { useFormatters } from '../../../store/index.js';
import { describeStockLocation } from './StockNote.js';

/** A Stepper that stops at the warehouse's stock. */
export function QuantityStepper({ max, warehouse, ...stepperProps }) {
  const { formatQuantity } = useFormatters();
  const stockMessage = `Only ${formatQuantity(max)} available ${describeStockLocation(warehouse)}.`;
  return <Stepper max={max} maxMessage={max < LIMITS.quantity ? stockMessage : undefined} {...stepperProps} />;
}
