/** Returns the KeyValueList rows for an order's or a priced cart's totals. */
export function describeTotals({ subtotal, taxRate, tax, total }, { formatMoney, formatPercent }) {
  return [
    { label: 'Subtotal', value: formatMoney(subtotal) },
    { label: `Tax ${formatPercent(taxRate)}`, value: formatMoney(tax) },
    { label: 'Total', value: formatMoney(total), isTotal: true },
  ];
}
