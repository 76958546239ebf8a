import { z } from 'zod';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import { createOptionalTextSchema, idSchema, reasonSchema } from '../common/schemas.js';
import { MANAGER_ROLES } from '../company/permissions.js';
import { notifyUser } from '../notifications/notify.js';
import { prefetchStock } from '../stock/levels.js';
import { postStockCount } from '../stock/stockDocuments.js';
import { buildDayCloseNotification, describeCashDifference } from './dayCloseRecord.js';
import { filterIssuedNumbers, issuedTmpNumberSchema, updateIssuedNumber } from './issuedNumbers.js';

const managerActionDefinition = {
  collection: 'dayCloses',
  roles: MANAGER_ROLES,
  getDependencies: ({ id }) => [{ collection: 'dayCloses', id }],
};

function getSubmittedClose(context, id) {
  const dayClose = context.getRequired('dayCloses', id);
  if (dayClose.state !== 'submitted')
    throw new RuleError('invalid_state', `${dayClose.number} has already been accepted.`);
  return dayClose;
}

function assertAcceptable(context, dayClose, seenExpectedCash = dayClose.expectedCash) {
  const [missing] = filterIssuedNumbers(dayClose, 'missing');
  if (missing) {
    throw new RuleError(
      'documents_missing',
      `${missing.tmpNumber} has not reached the office. Wait for it, or write it off.`,
    );
  }
  if (seenExpectedCash !== dayClose.expectedCash) {
    const amount = context.formatters.formatMoney(dayClose.expectedCash);
    throw new RuleError('figures_changed', `${dayClose.number} now expects ${amount} in cash. Check it again.`);
  }
}

export const acceptDayCloseOperation = {
  ...managerActionDefinition,
  type: 'dayClose.accept',
  label: 'Day close accepted',
  schema: z.object({
    id: idSchema,
    expectedCash: createOptionalSchema(z.number('Expected cash must be a number.')),
    note: createOptionalTextSchema('Note', { max: 500 }),
  }),
  prefetch({ id }, records) {
    const dayClose = records.get('dayCloses', id);
    if (dayClose?.warehouseId) prefetchStock(records, dayClose.warehouseId, dayClose.countLines);
  },
  apply({ id, expectedCash, note = '' }, context) {
    const submitted = getSubmittedClose(context, id);
    assertAcceptable(context, submitted, expectedCash);
    const { actor, occurredAt, formatters } = context;
    const acceptance = { state: 'accepted', acceptedBy: actor.id, acceptedAt: occurredAt, acceptanceNote: note };
    const dayClose = context.save('dayCloses', { ...submitted, ...postVanCount(context, submitted), ...acceptance });
    const body = note
      ? `${actor.displayName}: ${note}`
      : `${describeCashDifference(dayClose, formatters.formatMoney)}.`;
    notifyUser(context, dayClose.repId, buildDayCloseNotification(dayClose, `${dayClose.number} was accepted`, body));
  },
};

/** Returns the fields that posting the count changes. A device has no movements to find the level at the count's time. */
function postVanCount(context, { number, warehouseId, countLines, createdAt }) {
  if (!warehouseId || !context.isServer) return {};
  const count = postStockCount(context, {
    id: context.createId(),
    warehouseId,
    lines: countLines,
    countedAt: createdAt,
    note: `Van count of ${number}`,
  });
  return { countLines: count.lines, stockDocumentId: count.id };
}

export const writeOffNumberOperation = {
  ...managerActionDefinition,
  type: 'dayClose.writeOff',
  label: 'Missing document written off',
  schema: z.object({ id: idSchema, issuedNumber: issuedTmpNumberSchema, reason: reasonSchema }),
  apply({ id, issuedNumber, reason }, context) {
    const dayClose = getSubmittedClose(context, id);
    const missing = filterIssuedNumbers(dayClose, 'missing').find(({ tmpNumber }) => tmpNumber === issuedNumber);
    if (!missing) throw new RuleError('invalid_state', `${issuedNumber} is not missing from ${dayClose.number}.`);
    context.save(
      'dayCloses',
      updateIssuedNumber(dayClose, missing, { state: 'writtenOff', reason, writtenOffBy: context.actor.id }),
    );
  },
};
