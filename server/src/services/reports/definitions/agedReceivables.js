import { AGEING_BUCKETS } from '@roadtill/core';

const BUCKET_CASES = AGEING_BUCKETS.map(({ key, maxDaysOverdue }) =>
  maxDaysOverdue === null ? `ELSE '${key}'` : `WHEN $today::date - due_date <= ${maxDaysOverdue} THEN '${key}'`,
);

const MEASURE_COLUMNS = [...AGEING_BUCKETS.map(({ key }) => key), 'credit'].map(
  (key) => `CASE bucket WHEN '${key}' THEN amount ELSE 0 END AS "${key}"`,
);

export const definition = {
  name: 'agedReceivables',
  buildFactsSql: () => `
    SELECT customer_id, ${MEASURE_COLUMNS.join(', ')}, amount AS balance
    FROM (
      SELECT customer_id, CASE ${BUCKET_CASES.join(' ')} END AS bucket, residual AS amount
      FROM invoices WHERE company_id = $companyId AND residual > 0
      UNION ALL
      SELECT id, 'credit', -credit FROM customers WHERE company_id = $companyId AND credit > 0
    ) item`,
};
