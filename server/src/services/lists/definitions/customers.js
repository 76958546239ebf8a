import { defineList } from '@roadtill/core';

// A device holds every customer, so only the server runs this list.
export const definition = {
  list: defineList({
    collection: 'customers',
    searchFields: ['name', 'code', 'phone'],
    idFilters: {},
    states: {
      owing: { getConditions: () => [['balance', '>', 0]] },
      overdue: { getConditions: () => [] },
    },
    sortFields: ['codeKey'],
    isAscending: true,
    dateField: null,
  }),
  stateSql: {
    overdue: `id IN (
      SELECT customer_id FROM invoices WHERE company_id = $companyId AND residual > 0 AND due_date < $today::date)`,
  },
  columns: [
    { title: 'Code', sql: 'code' },
    { title: 'Name', sql: 'name' },
    { title: 'Phone', sql: 'phone' },
    { title: 'Address', sql: 'address' },
    { title: 'Latitude', sql: 'lat', type: 'number' },
    { title: 'Longitude', sql: 'lng', type: 'number' },
    { title: 'Credit limit', sql: 'credit_limit', type: 'number' },
    { title: 'Terms (days)', sql: 'terms_days', type: 'number' },
    { title: 'Balance', sql: 'balance', type: 'amount' },
    { title: 'Credit on account', sql: 'credit', type: 'amount' },
  ],
};
