import { z } from 'zod';
import { assertCurrencyPrecision } from '../common/currency.js';
import { RuleError } from '../common/RuleError.js';
import { createAmountSchema, createTextSchema, dateSchema, idSchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import { lockCurrency } from '../company/settings.js';
import { adjustAccount } from '../customers/account.js';
import { defineIndex } from '../engine/indexes.js';
import { createCreditNote } from '../returns/creditNoteRecord.js';
import { createInvoice } from './invoiceRecord.js';

const openingSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  number: createTextSchema('Number', { min: 1, max: 64 }),
  date: dateSchema,
  amount: createAmountSchema('Amount'),
});

/** Opening documents carry a balance over from another system. They move no stock and count as no sales or tax. */
function defineOpeningOperation({ collection, createDocument, ...definition }) {
  const numberIndex = defineIndex({ collection, fields: ['customerId', 'number'], where: { isOpening: true } });
  return {
    ...definition,
    collection,
    isImmutable: true,
    roles: MANAGER_ROLES,
    getDependencies: ({ customerId }) => [{ collection: 'customers', id: customerId }],
    describe: ({ customerId, amount }) => ({ customerId, amount }),
    prefetch({ customerId, number }, records) {
      records.get('customers', customerId);
      records.find(numberIndex, customerId, number);
    },
    apply({ amount, ...fields }, context) {
      assertCurrencyPrecision(amount, context.company.currency);
      if (fields.date > context.date)
        throw new RuleError('invalid', 'The date cannot be in the future.', { field: 'date' });
      if (context.records.find(numberIndex, fields.customerId, fields.number).length > 0) {
        throw new RuleError('number_taken', `${fields.number} was already brought in for this customer.`, {
          field: 'number',
        });
      }
      lockCurrency(context);
      return createDocument(context, { ...fields, repId: context.actor.id, subtotal: amount, tax: 0, total: amount });
    },
  };
}

export const openingInvoiceOperation = defineOpeningOperation({
  type: 'opening.invoice',
  label: 'Opening invoice',
  collection: 'invoices',
  schema: openingSchema
    .extend({ dueDate: dateSchema.nullish() })
    .refine(({ date, dueDate }) => !dueDate || dueDate >= date, {
      path: ['dueDate'],
      error: 'The due date cannot be before the invoice date.',
    }),
  createDocument(context, fields) {
    adjustAccount(context, fields.customerId, { balance: fields.total });
    return createInvoice(context, fields);
  },
});

export const openingCreditOperation = defineOpeningOperation({
  type: 'opening.credit',
  label: 'Opening credit',
  collection: 'creditNotes',
  schema: openingSchema,
  createDocument: (context, fields) => createCreditNote(context, { ...fields, reason: 'Opening balance' }),
});
