import { renderDetail, renderTable } from './blocks.js';
import { isolateText, markup } from './markup.js';

/** Renders the lines of an invoice or credit note: `{ name, uom, qty, unitPrice, taxable, foc, amount }`. */
export function renderGoodsTable(lines, taxRate, { formatters, paper }) {
  const { formatMoney, formatPrice, formatQuantity } = formatters;
  const isRoll = paper === 'roll';
  const renderQuantity = ({ qty, uom }) => markup`${formatQuantity(qty)} ${isolateText(uom)}`;

  function renderItem(line) {
    const detail = renderDetail(
      isRoll && markup`${renderQuantity(line)} × ${isolateText(formatPrice(line.unitPrice))}`,
      line.foc && 'Free of cost',
      taxRate > 0 && !line.taxable && !line.foc && 'No tax',
    );
    return markup`${isolateText(line.name)}${line.foc && markup` <span class="tag">FOC</span>`}${detail}`;
  }

  return renderTable(
    [
      { title: 'Item', kind: 'item', render: renderItem },
      !isRoll && { title: 'Quantity', kind: 'number', render: renderQuantity },
      !isRoll && { title: 'Price', kind: 'number', render: ({ unitPrice }) => formatPrice(unitPrice) },
      { title: 'Amount', kind: 'number', render: ({ amount }) => formatMoney(amount) },
    ],
    lines,
  );
}

export function listTaxFacts({ subtotal, tax, taxRate }, { formatMoney, formatPercent }) {
  return [
    ['Subtotal', formatMoney(subtotal)],
    [`Tax ${formatPercent(taxRate)}`, formatMoney(tax)],
  ];
}
