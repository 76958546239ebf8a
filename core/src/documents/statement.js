import { negateDecimal } from '../common/decimal.js';
import { AGEING_BUCKETS } from '../statements/ageing.js';
import { getBalanceChange } from '../statements/ledger.js';
import {
  renderDetail,
  renderFacts,
  renderHeading,
  renderHighlight,
  renderNotice,
  renderTable,
  renderUnbroken,
} from './blocks.js';
import { describeCustomerParty, renderLayout } from './layout.js';
import { isolateText, markup } from './markup.js';

const KIND_LABELS = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
  payment: 'Payment',
  paymentReversal: 'Payment reversed',
};

function renderDocumentCell({ kind, number, tmpNumber, reference, isOpening }) {
  if (!kind) return markup`<span class="strong">Opening balance</span>`;
  const detail = renderDetail(KIND_LABELS[kind], isOpening && 'Brought forward', reference, tmpNumber);
  return markup`<div class="entry">${isolateText(number)} ${detail}</div>`;
}

function renderDateCell(date, { formatDate, formatShortDate }) {
  return markup`<span class="wide-only">${formatDate(date)}</span><span class="narrow-only">${formatShortDate(date)}</span>`;
}

function renderLedger({ from, openingBalance, lines }, { formatters, paper }) {
  const { formatAmount, formatDate } = formatters;
  const balanceColumn = { title: 'Balance', kind: 'number', render: ({ balance }) => formatAmount(balance) };
  const rollColumns = [
    { title: 'Document', render: (line) => [renderDetail(formatDate(line.date)), renderDocumentCell(line)] },
    { title: 'Amount', kind: 'number', render: (line) => line.kind && formatAmount(getBalanceChange(line)) },
    balanceColumn,
  ];
  const pageColumns = [
    { title: 'Date', kind: 'compact', render: ({ date }) => renderDateCell(date, formatters) },
    { title: 'Document', render: renderDocumentCell },
    // A document of 0, such as an invoice of FOC lines only, still shows its amount on its own side.
    {
      title: 'Debit',
      kind: 'number',
      render: ({ kind, debit }) => (debit > 0 || kind === 'invoice') && formatAmount(debit),
    },
    {
      title: 'Credit',
      kind: 'number',
      render: ({ kind, credit }) => (credit > 0 || kind === 'creditNote') && formatAmount(credit),
    },
    balanceColumn,
  ];
  return renderTable(paper === 'roll' ? rollColumns : pageColumns, [{ date: from, balance: openingBalance }, ...lines]);
}

function renderAgeing({ ageing, to }, { formatters, paper }) {
  const { formatAmount, formatDate } = formatters;
  const facts = AGEING_BUCKETS.map(({ key, label }) => [label, formatAmount(ageing[key])]);
  if (ageing.credit > 0) facts.push(['Credit', formatAmount(negateDecimal(ageing.credit))]);
  const columns = facts.map(([title, amount]) => ({ title, kind: 'number', render: () => amount }));
  return [
    renderHeading(markup`Days overdue on ${isolateText(formatDate(to))}`),
    paper === 'roll' ? renderFacts(facts) : renderTable(columns, [ageing]),
  ];
}

/**
 * Returns the HTML of a statement from `buildStatement`.
 *
 * @param {object} options `{ company, customer, formatters, paper, syncedAt? }`. `syncedAt` is the time of the last
 *   sync, for a statement that a device built without the server.
 */
export function renderStatementHtml(statement, options) {
  const { company, customer, formatters, syncedAt } = options;
  const { formatDate, formatDateTime, formatMoney } = formatters;
  const [from, to] = [statement.from, statement.to].map(formatDate);
  const syncLabel = syncedAt && `As of last sync, ${formatDateTime(syncedAt)}`;

  return renderLayout(
    {
      title: 'Statement',
      subtitle: to,
      party: describeCustomerParty('Account of', customer),
      facts: [
        ['From', from],
        ['To', to],
        ['Currency', company.currency],
      ],
      body: [
        syncLabel && renderNotice(`${syncLabel}.`, 'Documents that had not synced by then are left out.'),
        renderLedger(statement, options),
        renderUnbroken(
          renderHighlight('Closing balance', formatMoney(statement.closingBalance)),
          statement.ageing && renderAgeing(statement, options),
        ),
      ],
      footerText: [`Statement ${from} – ${to}`, syncLabel, customer.code].filter(Boolean).join(' · '),
    },
    options,
  );
}
