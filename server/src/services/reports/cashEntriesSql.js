import { buildPeriodSql } from './periodSql.js';

/**
 * Returns a SELECT of the period's payments and reversals. A reversal is a negative entry on its own date, under the
 * rep who took the payment, so it never changes a period that has been reported.
 */
export function buildCashEntriesSql(context) {
  return `
    SELECT number, tmp_number, date, created_at, customer_id, journal_id, rep_id, amount, reference,
      NULL AS payment_number, NULL AS reason
    FROM payments WHERE ${buildPeriodSql('payments', context)}
    UNION ALL
    SELECT reversal.number, reversal.tmp_number, reversal.date, reversal.created_at, reversal.customer_id,
      reversal.journal_id, payments.rep_id, -reversal.amount, payments.reference, payments.number, reversal.reason
    FROM payment_reversals reversal
    JOIN payments ON payments.company_id = $companyId AND payments.id = reversal.payment_id
    WHERE ${buildPeriodSql('reversal', context)}`;
}
