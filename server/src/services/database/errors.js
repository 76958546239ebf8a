import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE classes: data exception, integrity constraint violation, program limit exceeded.
const DATA_ERROR_STATES = /^(22|23|54)/;
// Connection exception, rollback, insufficient resources, operator intervention, standby, transaction timeout.
const UNAVAILABLE_STATES = /^(08|40|53|57|25006|25P03)/;
// Sequelize does not wrap the errors of a new connection's first queries, and pg gives these no code.
const LOST_CONNECTION_MESSAGES = /^(Connection terminated|Client .* is not queryable|(read|write) (ECONNRESET|EPIPE))/;

/** A record that its table cannot hold exactly. */
export class InvalidRecordError extends Error {
  name = 'InvalidRecordError';
}

function getSqlState(error) {
  const cause = error.parent ?? error;
  return cause instanceof pg.DatabaseError ? cause.code : '';
}

/** Tells whether a write failed because of its values, so that repeating it would fail again. */
export function isDataError(error) {
  return error instanceof InvalidRecordError || DATA_ERROR_STATES.test(getSqlState(error));
}

/** Tells whether the database was unreachable or overloaded, so that a later attempt can succeed. */
export function isUnavailableError(error) {
  const sqlState = getSqlState(error);
  // A query error without a SQLSTATE comes from the socket.
  const isSocketError = error instanceof DatabaseError ? !sqlState : LOST_CONNECTION_MESSAGES.test(error.message);
  return error instanceof ConnectionError || isSocketError || UNAVAILABLE_STATES.test(sqlState);
}
