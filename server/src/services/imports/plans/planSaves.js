import {
  customerFieldsSchema,
  CUSTOMERS_BY_CODE_KEY,
  pickChangedFields,
  productFieldsSchema,
  PRODUCTS_BY_SKU_KEY,
  toLookupKey,
} from '@roadtill/core';
import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';

const NEW_PRODUCT_DEFAULTS = { uom: 'unit', taxable: true };
// The length of the longest barcode.
const MAX_PADDED_KEY_LENGTH = 14;

const ID_NAMESPACE = '3d1f6f0a-8c54-4b7e-a2c9-5be07d4c91a6';

/** Derives an id from `key`, so that importing again after a restore brings back the ids that phones' sales name. */
function deriveUnusedId(records, collection, key) {
  const id = createNameBasedId(`${collection}\n${key}`, ID_NAMESPACE);
  // The record that first had this key may since have been given another.
  return records.get(collection, id) ? deriveUnusedId(records, collection, id) : id;
}

function planAddition(type, id, fields) {
  return { status: 'added', after: fields, operation: { type, payload: { id, ...fields } } };
}

function planUpdate(type, record, fields) {
  const label = `${record.code ?? record.sku} · ${record.name}`;
  const after = pickChangedFields(record, fields);
  if (Object.keys(after).length === 0) return { status: 'unchanged', label };
  const before = Object.fromEntries(Object.keys(after).map((name) => [name, record[name]]));
  return { status: 'changed', label, before, after, operation: { type, payload: { id: record.id, ...after } } };
}

function isContainedAddress(address, storedAddress) {
  const storedParts = storedAddress.split(/[,\n]/).map(toLookupKey);
  return address.split(/[,\n]/).every((part) => storedParts.includes(toLookupKey(part)));
}

function planCustomer({ code, isAddressPartial, ...fields }, customer, createId) {
  if (!customer) {
    if (!fields.name) return { status: 'refused', message: 'A new customer needs a name.' };
    return planAddition('customer.save', createId(), { code, ...fields });
  }
  // A blank street beside a filled city must not shorten the stored address.
  if (isAddressPartial && fields.address && isContainedAddress(fields.address, customer.address)) delete fields.address;
  return planUpdate('customer.save', customer, fields);
}

function planProduct({ sku, ...fields }, product, createId) {
  if (product) return planUpdate('product.save', product, fields);
  const missingName = ['name', 'price'].find((name) => fields[name] === undefined);
  if (missingName) return { status: 'refused', message: `A new product needs a ${missingName}.` };
  return planAddition('product.save', createId(), { sku, ...NEW_PRODUCT_DEFAULTS, ...fields });
}

/** Returns the keys that a spreadsheet would have saved as the number `key`. */
function listPaddedKeys(key) {
  if (!/^[1-9]\d*$/.test(key)) return [];
  return Array.from({ length: MAX_PADDED_KEY_LENGTH - key.length }, (_, index) => '0'.repeat(index + 1) + key);
}

function createSavePlanner({ schema, index, keyField, planRow }) {
  function matchRow(row, records) {
    const key = row[keyField];
    const [record] = records.find(index, toLookupKey(key));
    const paddedRecords = record ? [] : listPaddedKeys(key).flatMap((paddedKey) => records.find(index, paddedKey));
    const original = paddedRecords.find(({ name }) => !row.name || name === row.name);
    if (!original) return planRow(row, record, () => deriveUnusedId(records, index.collection, toLookupKey(key)));
    const message = `${key} looks like ${original[keyField]} without its zeros. Format the column as text and put them back.`;
    return { status: 'refused', message };
  }

  return {
    schema,
    async planRows(rows, { session }) {
      const planAll = (records) => rows.map((row) => matchRow(row, records));
      await session.prefetch(planAll);
      return planAll(session.records);
    },
  };
}

export const customerPlanner = createSavePlanner({
  schema: customerFieldsSchema.partial({ name: true }).extend({ isAddressPartial: z.boolean().optional() }),
  index: CUSTOMERS_BY_CODE_KEY,
  keyField: 'code',
  planRow: planCustomer,
});

export const productPlanner = createSavePlanner({
  schema: productFieldsSchema.partial({ name: true, uom: true, price: true, taxable: true }),
  index: PRODUCTS_BY_SKU_KEY,
  keyField: 'sku',
  planRow: planProduct,
});
