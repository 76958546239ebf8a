import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal.js';
import { RuleError } from '../common/RuleError.js';
import { parseInput } from '../common/schemas.js';
import { computeAgeing } from './ageing.js';
import { getBalanceChange, listLedgerEntries } from './ledger.js';
import { listPastResiduals } from './pastResiduals.js';
import { statementRangeSchema } from './statementRange.js';

/**
 * Builds a customer's statement for the dates `from` to `to`. Devices and the server both call it.
 *
 * `records` is one consistent state that holds the customer, their open invoices and all their documents dated
 * `historyFrom` or later. `ageing` is null when it depends on an older document that `records` lacks.
 */
export function buildStatement(records, { customerId, from, to, historyFrom }) {
  parseInput(statementRangeSchema, { from, to });
  if (!historyFrom || from < historyFrom) {
    throw new RuleError('history_missing', 'This device does not hold the customer’s history for those dates.');
  }
  const entries = listLedgerEntries(records, customerId, from);
  const currentBalance = records.get('customers', customerId).balance;
  const openingBalance = subtractDecimals(currentBalance, sumDecimals(entries, getBalanceChange));

  let balance = openingBalance;
  const lines = entries
    .filter(({ date }) => date <= to)
    .map((entry) => {
      balance = addDecimals(balance, getBalanceChange(entry));
      return { ...entry, balance };
    });

  const pastResiduals = listPastResiduals(records, customerId, to);
  const ageing = pastResiduals && computeAgeing(pastResiduals, { balance, date: to });
  return { customerId, from, to, openingBalance, closingBalance: balance, lines, ageing };
}
