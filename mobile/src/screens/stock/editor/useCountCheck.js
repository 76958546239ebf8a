import { countQuantitySchema, formatCount, getAvailableQuantity, RuleError } from '@roadtill/core';
import { useDialogs } from '../../../hooks/index.js';
import { useRecordView } from '../../../store/index.js';

const MAX_NAMED_PRODUCTS = 5;

/**
 * Returns `checkCount(warehouseId, lines)`, which resolves with whether the count may be saved. It names products,
 * because their rows may be far off screen.
 */
export function useCountCheck() {
  const records = useRecordView();
  const { confirm } = useDialogs();
  const getName = ({ productId }) => records.get('products', productId).name;

  return async function checkCount(warehouseId, lines) {
    for (const line of lines) {
      const { error } = countQuantitySchema.safeParse(line.qty);
      if (error) throw new RuleError('invalid', `${getName(line)}: ${error.issues[0].message}`);
    }
    // A count takes the time at which it is saved, so a figure typed before a sale would undo that sale.
    const movedLines = lines.filter(
      (line) => 'seenQty' in line && line.seenQty !== getAvailableQuantity(records, warehouseId, line),
    );
    if (movedLines.length === 0) return true;
    const names = movedLines.slice(0, MAX_NAMED_PRODUCTS).map(getName).join(', ');
    return confirm({
      title: `${formatCount(movedLines.length, 'product')} moved since you counted`,
      message: `${names}${movedLines.length > MAX_NAMED_PRODUCTS ? ' and others' : ''}. Is your count what is there now?`,
      confirmTitle: 'Yes, it is',
      cancelTitle: 'Count again',
    });
  };
}
