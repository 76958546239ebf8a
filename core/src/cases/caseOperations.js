import { z } from 'zod';
import { mergeChanges } from '../common/mergeChanges.js';
import { createOptionalSchema } from '../common/optionalSchemas.js';
import { RuleError } from '../common/RuleError.js';
import { createOptionalTextSchema, createTextSchema, idSchema, tmpNumberSchema } from '../common/schemas.js';
import { ROLES } from '../company/permissions.js';
import { ACTIVE_USERS_BY_ROLE } from '../company/users.js';
import { assignNumber } from '../engine/numbering.js';
import { notifyManagers, notifyUser } from '../notifications/notify.js';

// Together these keep one case within a phone's storage chunk.
const MAX_THREAD_LENGTH = 200;
const MAX_NOTE_LENGTH = 1000;

export const CASE_STATUS_LABELS = { open: 'Open', in_progress: 'In progress', closed: 'Closed' };

export const caseFieldsSchema = z.object({
  subject: createTextSchema('Subject', { min: 1 }),
  notes: createOptionalTextSchema('Details', { max: MAX_NOTE_LENGTH }),
});

export const caseNoteSchema = createTextSchema('Note', { min: 1, max: MAX_NOTE_LENGTH });

const listReferences = ({ customerId, orderId, invoiceId }) =>
  [
    { collection: 'customers', id: customerId },
    { collection: 'orders', id: orderId },
    { collection: 'invoices', id: invoiceId },
  ].filter(({ id }) => id);

/** Notifies everyone on the case and the CSRs. When that is nobody but the actor, it notifies the Managers. */
function notifyParticipants(context, serviceCase, body) {
  const { name } = context.getRequired('customers', serviceCase.customerId);
  const notification = {
    kind: 'case',
    title: `${serviceCase.subject} · ${name}`,
    body,
    targetCollection: 'cases',
    targetId: serviceCase.id,
  };
  const csrs = context.records.find(ACTIVE_USERS_BY_ROLE, 'manager').filter(({ csr }) => csr);
  const userIds = new Set([
    serviceCase.openedBy,
    ...serviceCase.thread.map(({ userId }) => userId),
    ...csrs.map(({ id }) => id),
  ]);
  userIds.delete(context.actor.id);
  if (userIds.size === 0 && !context.actor.csr) notifyManagers(context, notification);
  for (const userId of userIds) notifyUser(context, userId, notification);
}

// A queued invoice can be withdrawn after a case was logged about it. The case is then kept without that link.
function resolveDocumentId({ records }, collection, id, customerId) {
  const document = id && records.get(collection, id);
  if (!document) return null;
  if (document.customerId !== customerId)
    throw new RuleError('invalid', `${document.number} belongs to another customer.`);
  return id;
}

const openCaseOperation = {
  type: 'case.open',
  label: 'Case',
  collection: 'cases',
  isImmutable: true,
  hasTmpNumber: true,
  schema: caseFieldsSchema.extend({
    id: idSchema,
    customerId: idSchema,
    orderId: idSchema.nullish(),
    invoiceId: idSchema.nullish(),
    tmpNumber: tmpNumberSchema,
  }),
  roles: ROLES,
  feature: 'cases',
  getDependencies: listReferences,
  describe: ({ customerId }) => ({ customerId }),
  prefetch(payload, records) {
    for (const { collection, id } of listReferences(payload)) records.get(collection, id);
  },
  apply(payload, context) {
    const { id, customerId, subject, notes = '', tmpNumber = null } = payload;
    const serviceCase = context.save('cases', {
      id,
      number: assignNumber(context, 'case', tmpNumber),
      tmpNumber,
      customerId,
      orderId: resolveDocumentId(context, 'orders', payload.orderId, customerId),
      invoiceId: resolveDocumentId(context, 'invoices', payload.invoiceId, customerId),
      openedBy: context.actor.id,
      subject,
      notes,
      status: 'open',
      thread: [],
      date: context.date,
      createdAt: context.occurredAt,
      operationId: context.operation.id,
    });
    notifyParticipants(context, serviceCase, `${context.actor.displayName} logged a case.`);
    return serviceCase;
  },
};

const updateCaseOperation = {
  type: 'case.update',
  label: 'Case update',
  collection: 'cases',
  schema: caseFieldsSchema.extend({
    id: idSchema,
    subject: createOptionalSchema(caseFieldsSchema.shape.subject),
    status: createOptionalSchema(
      z.enum(Object.keys(CASE_STATUS_LABELS), 'Status must be open, in_progress or closed.'),
    ),
    note: createOptionalSchema(caseNoteSchema),
  }),
  roles: ROLES,
  feature: 'cases',
  getDependencies: ({ id }) => [{ collection: 'cases', id }],
  describe: ({ id }, records) => ({ customerId: records.get('cases', id)?.customerId }),
  prefetch({ id }, records) {
    const serviceCase = records.get('cases', id);
    if (serviceCase) records.get('customers', serviceCase.customerId);
  },
  apply({ note = '', ...changes }, context) {
    const existing = context.getRequired('cases', changes.id);
    const serviceCase = mergeChanges(existing, changes);
    const status = serviceCase.status === existing.status ? null : serviceCase.status;
    if (note && existing.thread.length >= MAX_THREAD_LENGTH) {
      throw new RuleError('limit_exceeded', `A case can have at most ${MAX_THREAD_LENGTH} notes. Log a new case.`);
    }
    if (note || status) {
      const { id: userId, displayName } = context.actor;
      serviceCase.thread = [...existing.thread, { userId, at: context.occurredAt, text: note, status }];
      const body = note
        ? `${displayName}: ${note}`
        : `${displayName} marked it ${CASE_STATUS_LABELS[status].toLowerCase()}.`;
      notifyParticipants(context, serviceCase, body);
    }
    context.save('cases', serviceCase);
  },
};

export const caseOperations = [openCaseOperation, updateCaseOperation];
