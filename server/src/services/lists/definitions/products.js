import { defineList } from '@roadtill/core';

// A device holds every product, so only the server runs this list.
export const definition = {
  list: defineList({
    collection: 'products',
    searchFields: ['name', 'sku'],
    idFilters: {},
    states: {
      active: { getConditions: () => [['active', '=', true]] },
      inactive: { getConditions: () => [['active', '=', false]] },
    },
    sortFields: ['skuKey'],
    isAscending: true,
    dateField: null,
  }),
  columns: [
    { title: 'SKU', sql: 'sku' },
    { title: 'Name', sql: 'name' },
    { title: 'Unit', sql: 'uom' },
    { title: 'Price', sql: 'price', type: 'number' },
    { title: 'Taxable', sql: 'taxable', type: 'boolean' },
    { title: 'Active', sql: 'active', type: 'boolean' },
  ],
};
