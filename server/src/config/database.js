import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CLIENT_OPTIONS = {
  application_name: 'roadtill',
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  connectionTimeoutMillis: 10_000,
};

// JIT compilation costs more than it saves on short queries. The timeout frees the company lock of a frozen server.
const SESSION_SETTINGS_SQL = "SET jit = off; SET idle_in_transaction_session_timeout = '2min'";

// Sequelize adds its error listener a tick after connecting. Without this one, a connection that is cut in between
// would crash the process. The query that follows fails and reports it.
class PoolClient extends pg.Client {
  constructor(options) {
    super(options);
    this.on('error', () => {});
  }
}

function findLocalHost(port) {
  return SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`)) ?? 'localhost';
}

/** Converts `url` to options for `pg.Client`. As in psql, the defaults are the local socket and the current user. */
export function parseDatabaseUrl(url) {
  const options = parseIntoClientConfig(url);
  const port = options.port || Number(process.env.PGPORT) || 5432;
  const host = options.host || process.env.PGHOST || findLocalHost(port);
  const user = options.user || process.env.PGUSER || userInfo().username;
  return { ...options, host, port, user, database: options.database || user };
}

/** Opens a connection pool with every model defined. Rejects if the database cannot be reached. */
export async function connectDatabase(url) {
  const { host, port, user, password, database: name, ...clientOptions } = parseDatabaseUrl(url);
  const database = new Sequelize(name, user, password, {
    dialect: 'postgres',
    dialectModule: { ...pg, Client: PoolClient },
    dialectOptions: { ...CLIENT_OPTIONS, ...clientOptions },
    host,
    port,
    logging: false,
    pool: { max: 10, acquire: 30_000, idle: 60_000 },
    define: { underscored: true, timestamps: false },
    hooks: { afterConnect: (connection) => connection.query(SESSION_SETTINGS_SQL) },
  });
  defineModels(database);
  try {
    await database.authenticate();
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Returns an unconnected client outside the pool of `database`, for a session that stays open. */
export function createDedicatedClient(database) {
  const { host, port, username, password, database: name, dialectOptions } = database.config;
  return new pg.Client({ ...dialectOptions, host, port, user: username, password, database: name });
}
