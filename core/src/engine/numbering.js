const NUMBER_WIDTH = 6;

/** The prefix of each gapless number series. The invoice series takes its prefix and start from the company. */
const SERIES_PREFIXES = {
  order: 'SO-',
  payment: 'PAY-',
  paymentReversal: 'REV-',
  creditNote: 'CN-',
  receipt: 'RCV-',
  transfer: 'TRF-',
  count: 'CNT-',
  writeOff: 'WO-',
  dayClose: 'DAY-',
  case: 'CASE-',
};

/** Returns the next number of `series` on the server, and `tmpNumber` on a device. */
export function assignNumber(context, series, tmpNumber) {
  if (!context.isServer) return tmpNumber ?? 'TMP';
  const { company } = context;
  const isInvoice = series === 'invoice';
  const counter = context.records.get('counters', series);
  const firstValue = isInvoice ? company.firstInvoiceNumber : 1;
  const value = counter ? counter.value + 1 : firstValue;
  context.save('counters', { id: series, value });
  return (isInvoice ? company.invoicePrefix : SERIES_PREFIXES[series]) + String(value).padStart(NUMBER_WIDTH, '0');
}
