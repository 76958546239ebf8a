import { formatCount } from '../common/format.js';
import { renderDetail, renderHeading, renderNotice, renderTable, renderTotals } from '../documents/blocks.js';
import { renderLayout } from '../documents/layout.js';
import { isolateText } from '../documents/markup.js';
import { getTmpReferenceFact } from '../documents/tmpReference.js';
import { getCountDifference, splitCountLines } from '../stock/stockLines.js';
import { DAY_CLOSE_STATE_LABELS, describeCashDifference, getCashDifference } from './dayCloseRecord.js';
import { describeIssuedNumbers, ISSUED_NUMBER_STATE_LABELS } from './issuedNumbers.js';

/** `rows` are `{ label, detail?, amount }`. Renders nothing without rows. */
function renderAmounts(title, rows, { formatters }) {
  const columns = [
    { title, render: ({ label, detail }) => [isolateText(label), renderDetail(detail)] },
    { title: 'Amount', kind: 'number', render: ({ amount }) => formatters.formatMoney(amount) },
  ];
  return rows.length > 0 && renderTable(columns, rows);
}

function renderFigures(dayClose, options) {
  const { formatMoney } = options.formatters;
  const tradeRows = [
    { label: 'Sales', detail: formatCount(dayClose.invoiceCount, 'invoice'), amount: dayClose.sold },
    { label: 'Given free', detail: 'At list price', amount: dayClose.freeValue },
    { label: 'Returns', detail: formatCount(dayClose.creditNoteCount, 'credit note'), amount: dayClose.returned },
  ];
  const takingsRows = dayClose.takings.map(({ journalId, amount, paymentCount }) => ({
    label: options.records.get('journals', journalId).name,
    detail: formatCount(paymentCount, 'payment'),
    amount,
  }));
  const lateRows = dayClose.broughtForward.map(({ number, amount }) => ({ label: number, amount }));
  return [
    renderAmounts('Trade', tradeRows, options),
    renderAmounts('Takings', takingsRows, options),
    renderTotals({
      before: [
        ['Cash expected', formatMoney(dayClose.expectedCash)],
        ['Cash counted', formatMoney(dayClose.countedCash)],
      ],
      total: ['Difference', getCashDifference(dayClose) === 0 ? 'None' : describeCashDifference(dayClose, formatMoney)],
    }),
    renderAmounts('Included from an earlier day', lateRows, options),
  ];
}

function renderVanCount({ warehouseId, countLines }, { records, formatters: { formatQuantity }, paper }) {
  const { differingLines, matchingLines } = splitCountLines(countLines);
  const columns = [
    { title: 'Product', render: ({ productId }) => isolateText(records.get('products', productId).name) },
    { title: 'Expected', kind: 'number', render: ({ expectedQty }) => formatQuantity(expectedQty) },
    { title: 'Counted', kind: 'number', render: ({ qty }) => formatQuantity(qty) },
    paper !== 'roll' && {
      title: 'Difference',
      kind: 'number',
      render: (line) => formatQuantity(getCountDifference(line)),
    },
  ];
  const summary = `${matchingLines.length} of ${formatCount(countLines.length, 'product')} as expected`;
  return [
    renderHeading('Van count'),
    renderDetail(records.get('warehouses', warehouseId).name, summary),
    differingLines.length > 0 && renderTable(columns, differingLines),
  ];
}

function renderIssuedNumbers(dayClose, { formatters: { formatMoney }, paper }) {
  const isRoll = paper === 'roll';
  const getFinalNumber = ({ number, tmpNumber }) => number !== tmpNumber && number;
  const renderState = ({ state, reason }) => [
    ISSUED_NUMBER_STATE_LABELS[state],
    state === 'writtenOff' && renderDetail(reason),
  ];
  const columns = [
    {
      title: 'Issued as',
      kind: 'compact',
      render: (issued) => [isolateText(issued.tmpNumber), isRoll && renderDetail(getFinalNumber(issued))],
    },
    !isRoll && { title: 'Posted as', kind: 'compact', render: getFinalNumber },
    { title: 'State', render: renderState },
    { title: 'Amount', kind: 'number', render: ({ amount }) => Number.isFinite(amount) && formatMoney(amount) },
  ];
  return [
    renderHeading('Numbers issued'),
    renderDetail(describeIssuedNumbers(dayClose)),
    renderTable(columns, dayClose.issuedNumbers),
  ];
}

/** Returns the summary's HTML. `options` is `{ records, company, formatters, paper }`. */
export function renderDayCloseHtml(dayClose, options) {
  const { number, tmpNumber, periodStart, acceptedBy, note, acceptanceNote } = dayClose;
  const { formatDateTime } = options.formatters;
  const getUserName = (id) => options.records.get('users', id).displayName;
  const content = {
    title: 'Day close',
    subtitle: number,
    party: { label: 'Closed by', name: getUserName(dayClose.repId), lines: [] },
    facts: [
      ['Closed', formatDateTime(dayClose.createdAt)],
      ['Since', periodStart && formatDateTime(periodStart)],
      ['State', DAY_CLOSE_STATE_LABELS[dayClose.state]],
      ['Accepted by', acceptedBy && getUserName(acceptedBy)],
      getTmpReferenceFact(dayClose),
    ],
    body: [
      number === tmpNumber && renderNotice('Not synced yet.', 'The office will check these figures against its own.'),
      renderFigures(dayClose, options),
      note && renderNotice('Note.', note),
      acceptanceNote && renderNotice('Manager’s note.', acceptanceNote),
      dayClose.warehouseId && renderVanCount(dayClose, options),
      dayClose.issuedNumbers.length > 0 && renderIssuedNumbers(dayClose, options),
    ],
  };
  return renderLayout(content, options);
}
