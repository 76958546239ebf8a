/** Logs an applied operation and returns its API result. The log is the idempotency record and the audit trail. */
export function logOperation(records, operation, { number, flags }, { actorId, deviceId, timestamp }) {
  const { id, type, payload, createdAt, seenAt = null } = operation;
  const result = { status: flags.length > 0 ? 'flagged' : 'applied' };
  if (number) result.number = number;
  if (flags.length > 0) result.flags = flags;
  records.put('operations', {
    id,
    userId: actorId,
    deviceId,
    type,
    payload,
    result,
    createdAt,
    seenAt,
    updatedAt: timestamp,
  });
  return { id, ...result };
}
