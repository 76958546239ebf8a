import { DatabaseError } from 'sequelize';

/**
 * Runs the `{ name, text }` statement with positional `values` and returns its rows. PostgreSQL plans it once per
 * connection, which `database.query` cannot request.
 */
export async function selectPrepared({ connectionManager }, statement, values) {
  const connection = await connectionManager.getConnection({ type: 'write' });
  try {
    return (await connection.query({ ...statement, values })).rows;
  } catch (error) {
    throw new DatabaseError(error);
  } finally {
    connectionManager.releaseConnection(connection);
  }
}
