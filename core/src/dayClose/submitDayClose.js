import { z } from 'zod';
import { assertCurrencyPrecision } from '../common/currency.js';
import { createDefaultedSchema } from '../common/optionalSchemas.js';
import { createAmountSchema, createOptionalTextSchema, idSchema, tmpNumberSchema } from '../common/schemas.js';
import { assertWarehouseAssigned, ROLES } from '../company/permissions.js';
import { lockCurrency } from '../company/settings.js';
import { assignNumber } from '../engine/numbering.js';
import { notifyManagers } from '../notifications/notify.js';
import { prefetchStock } from '../stock/levels.js';
import { addExpectedQuantities } from '../stock/pastLevels.js';
import { countLinesSchema } from '../stock/stockOperations.js';
import { buildDayCloseNotification, describeCashDifference, LATEST_DAY_CLOSE_BY_REP } from './dayCloseRecord.js';
import { buildIssuedNumberFields, issuedNumbersSchema, resolveIssuedNumbers } from './issuedNumbers.js';
import { summarizeOpenPeriod } from './openPeriod.js';

export const dayCloseFieldsSchema = z.object({
  countedCash: z
    .number('Enter the cash you counted, or 0.')
    .pipe(createAmountSchema('Cash counted', { allowZero: true })),
  note: createOptionalTextSchema('Note', { max: 500 }),
});

function buildCountFields(context, count) {
  if (!count) return { warehouseId: null, countLines: [] };
  assertWarehouseAssigned(context, count.warehouseId);
  for (const { productId } of count.lines) context.getRequired('products', productId);
  const countLines = addExpectedQuantities(context.records, { ...count, countedAt: context.occurredAt });
  return { warehouseId: count.warehouseId, countLines };
}

function notifySubmission(context, dayClose) {
  const { formatMoney, formatWeekdayDate } = context.formatters;
  const title = `${context.actor.displayName} closed ${formatWeekdayDate(dayClose.date)}`;
  const body = `Counted ${formatMoney(dayClose.countedCash)}. ${describeCashDifference(dayClose, formatMoney)}.`;
  notifyManagers(context, buildDayCloseNotification(dayClose, title, body));
}

export const submitDayCloseOperation = {
  type: 'dayClose.submit',
  label: 'Day close',
  collection: 'dayCloses',
  isImmutable: true,
  hasTmpNumber: true,
  schema: dayCloseFieldsSchema.extend({
    id: idSchema,
    count: z.object({ warehouseId: idSchema, lines: countLinesSchema }).nullish(),
    issuedNumbers: createDefaultedSchema(issuedNumbersSchema, []),
    tmpNumber: tmpNumberSchema,
  }),
  roles: ROLES,
  describe: ({ countedCash }) => ({ amount: countedCash }),
  prefetch({ count, issuedNumbers }, records) {
    if (count) prefetchStock(records, count.warehouseId, count.lines);
    for (const { collection, id } of issuedNumbers) records.get(collection, id);
  },
  apply({ id, countedCash, count, issuedNumbers, note = '', tmpNumber = null }, context) {
    assertCurrencyPrecision(countedCash, context.company.currency);
    const repId = context.actor.id;
    const period = summarizeOpenPeriod(context, { repId, closedAt: context.occurredAt, issuedNumbers });
    const [previous] = context.records.find(LATEST_DAY_CLOSE_BY_REP, repId);
    if (previous) context.save('dayCloses', { ...previous, isLatest: false });
    lockCurrency(context);
    const dayClose = context.save('dayCloses', {
      id,
      number: assignNumber(context, 'dayClose', tmpNumber),
      tmpNumber,
      repId,
      state: 'submitted',
      isLatest: true,
      ...period,
      carriedForward: [],
      countedCash,
      ...buildCountFields(context, count),
      stockDocumentId: null,
      ...buildIssuedNumberFields(resolveIssuedNumbers(context, issuedNumbers)),
      note,
      acceptedBy: null,
      acceptedAt: null,
      acceptanceNote: '',
      date: context.date,
      createdAt: context.occurredAt,
      operationId: context.operation.id,
    });
    notifySubmission(context, dayClose);
    return dayClose;
  },
};
