import {
  createTextSchema,
  CUSTOMERS_BY_CODE_KEY,
  dateSchema,
  defineIndex,
  negateDecimal,
  toLookupKey,
} from '@roadtill/core';
import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';
import { selectStoredRecords } from '../../records/selectRecords.js';
import { quoteCell } from '../cells/cellText.js';
import { getDocumentNumberKey, isCreditRow } from '../rows/documentRows.js';

// A document's id is derived from its customer and number, which is how a later run finds it. Never change this.
const ID_NAMESPACE = 'b6f0c1de-52a7-4c39-9d41-7e8a30f5c264';

function defineDocumentKind(type, collection) {
  return {
    type,
    collection,
    issuedIndex: defineIndex({ collection, fields: ['number'], where: { isOpening: false } }),
  };
}

const INVOICE = defineDocumentKind('opening.invoice', 'invoices');
const CREDIT = defineDocumentKind('opening.credit', 'creditNotes');

/** Returns `findCustomers(reference)`, which gives the customer with that code, or else those with that name. */
async function loadCustomers(session, references) {
  const { database, companyId, transaction, records } = session;
  const findByCode = (reference) => records.find(CUSTOMERS_BY_CODE_KEY, toLookupKey(reference));
  await session.prefetch(() => references.forEach(findByCode));
  const names = references.filter((reference) => findByCode(reference).length === 0);
  if (names.length === 0) return findByCode;

  const where = 'lower(name) IN (SELECT lower(unnest($names::text[])))';
  const customers = await selectStoredRecords(database, {
    companyId,
    transaction,
    collection: 'customers',
    where,
    bind: { names },
  });
  const customersByName = new Map(names.map((name) => [toLookupKey(name), []]));
  for (const customer of customers) customersByName.get(toLookupKey(customer.name))?.push(customer);
  return (reference) => customersByName.get(toLookupKey(reference)) ?? findByCode(reference);
}

function compareWithImported(document, { amount, date, dueDate = document.dueDate }, { formatMoney, formatDate }) {
  if (document.total === amount && document.date === date && document.dueDate === dueDate)
    return { status: 'unchanged' };
  const due = document.dueDate ? `, due ${formatDate(document.dueDate)}` : '';
  const message = `This was already imported as ${formatMoney(document.total)} on ${formatDate(document.date)}${due}, and cannot be changed.`;
  return { status: 'refused', message };
}

function planDocument(row, customerId, { records, formatters }) {
  const { number, date } = row;
  const isCredit = isCreditRow(row);
  const { type, collection, issuedIndex } = isCredit ? CREDIT : INVOICE;
  const id = createNameBasedId([type, customerId, getDocumentNumberKey(number)].join('\n'), ID_NAMESPACE);
  const payload = {
    id,
    customerId,
    number,
    date,
    dueDate: isCredit ? undefined : row.dueDate,
    amount: Math.abs(row.amount),
  };

  const importedDocument = records.get(collection, id);
  if (importedDocument) return compareWithImported(importedDocument, payload, formatters);
  // Importing Roadtill's own export of invoices would double every debt.
  if (records.find(issuedIndex, number).some((issued) => issued.customerId === customerId && issued.date === date)) {
    return { status: 'refused', message: 'This was issued in Roadtill and is already in the customer’s balance.' };
  }
  const after = { date, dueDate: payload.dueDate, amount: isCredit ? negateDecimal(payload.amount) : payload.amount };
  return { status: 'added', after, operation: { type, payload } };
}

function planRow(row, context) {
  if (
    /^(?:paid|fully paid|settled|closed|draft|void|voided|cancell?ed|deleted|reversed|written off)$/i.test(row.status)
  ) {
    return { status: 'skipped', message: `Its status is ${quoteCell(row.status)}.` };
  }
  if (row.amount === 0) return { status: 'skipped', message: 'Nothing is due.' };
  const [customer, otherCustomer] = context.findCustomers(row.customer);
  if (!customer) {
    return {
      status: 'refused',
      message: `No customer has the code or name ${quoteCell(row.customer)}. Import customers first.`,
    };
  }
  if (otherCustomer) {
    return { status: 'refused', message: `More than one customer is called ${quoteCell(row.customer)}. Use the code.` };
  }
  return { label: `${row.number} · ${customer.name}`, ...planDocument(row, customer.id, context) };
}

export const openingBalancePlanner = {
  schema: z.object({
    customer: createTextSchema('Customer', { min: 1 }),
    number: createTextSchema('Number', { min: 1 }),
    date: dateSchema,
    dueDate: dateSchema.optional(),
    amount: z.number('Amount due must be a number.'),
    type: z.enum(['invoice', 'credit']).optional(),
    status: z.string().default(''),
  }),

  async planRows(rows, { session, formatters }) {
    const findCustomers = await loadCustomers(
      session,
      rows.map(({ customer }) => customer),
    );
    const planAll = (records) => rows.map((row) => planRow(row, { records, formatters, findCustomers }));
    await session.prefetch(planAll);
    return planAll(session.records);
  },
};
