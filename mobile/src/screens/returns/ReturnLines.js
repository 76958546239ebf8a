import { createSearch, getReturnableQuantity } from '@roadtill/core';
import { SearchField, Text, useFormField } from '../../components/index.js';
import { useSearch } from '../../hooks/index.js';
import { ExpandableSection } from '../customers/ExpandableSection.js';
import { isLineSellable } from './returnForm.js';
import { ReturnLineRow } from './ReturnLineRow.js';

const MAX_LINES_WITHOUT_SEARCH = 12;

const searchLines = createSearch(({ name }) => [name]);

/** The form's `quantities` and `sellableOverrides`. `pricedLines` are the lines that computeReturn gives. */
export function ReturnLines({ invoice, order, reason, pricedLines }) {
  const quantities = useFormField('quantities');
  const overrides = useFormField('sellableOverrides');
  const { query, setQuery, results } = useSearch(order.lines, searchLines);
  const amountsByLineId = new Map(pricedLines.map(({ orderLineId, amount }) => [orderLineId, amount]));

  const returnAll = () =>
    quantities.onChange(Object.fromEntries(order.lines.map((line) => [line.id, getReturnableQuantity(invoice, line)])));

  const renderRow = (line) => (
    <ReturnLineRow
      key={line.id}
      line={line}
      returnableQty={getReturnableQuantity(invoice, line)}
      qty={quantities.value[line.id] ?? 0}
      amount={amountsByLineId.get(line.id)}
      isSellable={isLineSellable({ reason, sellableOverrides: overrides.value }, line.id)}
      onChangeQty={(qty) => quantities.onChange({ ...quantities.value, [line.id]: qty })}
      onChangeSellable={(isSellable) => overrides.onChange({ ...overrides.value, [line.id]: isSellable })}
    />
  );

  return (
    <>
      {order.lines.length > MAX_LINES_WITHOUT_SEARCH && (
        <SearchField value={query} onChange={setQuery} placeholder="Product" />
      )}
      {quantities.error && (
        <Text variant="caption" tone="danger" role="alert">
          {quantities.error}
        </Text>
      )}
      <ExpandableSection
        title="Coming back"
        action={{ title: 'Return all', onPress: returnAll }}
        items={results}
        initialCount={MAX_LINES_WITHOUT_SEARCH}
        renderRow={renderRow}
      />
      {results.length === 0 && <Text tone="secondary">Nothing on this invoice matches.</Text>}
    </>
  );
}
