import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { logFailure } from '../log';

export const postgresDialect = (connectionString: string): Dialect => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // With no listener, a connection that drops ends the process. The pool replaces it, and a query on it rejects.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('A database connection', error)));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
};
