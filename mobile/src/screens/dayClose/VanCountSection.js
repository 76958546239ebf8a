import { formatCount, splitCountLines } from '@roadtill/core';
import { joinDetails } from '../../components/index.js';
import { useName, useScreenLink } from '../../hooks/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';
import { DocumentLineRow } from '../stock/index.js';

const MIN_VISIBLE_LINES = 3;
const MAX_VISIBLE_LINES = 20;

export function VanCountSection({ dayClose: { warehouseId, countLines, stockDocumentId } }) {
  const linkTo = useScreenLink();
  const warehouseName = useName('warehouses', warehouseId);
  const { differingLines, matchingLines } = splitCountLines(countLines);
  const result = differingLines.length > 0 ? formatCount(differingLines.length, 'difference') : 'no differences';
  return (
    <ExpandableSection
      title="Van count"
      description={joinDetails(warehouseName, `${formatCount(countLines.length, 'product')} counted, ${result}`)}
      action={
        stockDocumentId && { title: 'Posted count', onPress: linkTo('StockDocument', { documentId: stockDocumentId }) }
      }
      items={[...differingLines, ...matchingLines]}
      initialCount={Math.min(MAX_VISIBLE_LINES, Math.max(MIN_VISIBLE_LINES, differingLines.length))}
      renderRow={(line) => <DocumentLineRow key={line.productId} line={line} />}
    />
  );
}
