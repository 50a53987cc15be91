import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import Database from 'libsql';

/** A deferred transaction that reads and then writes fails, instead of waiting, when another process wrote between. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** SQLite can roll a schema change back, so a migration that is killed halfway leaves nothing behind. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const CACHED_STATEMENTS = 200;
// Longer ones list a batch's rows, and are rarely seen twice.
const CACHED_SQL_LENGTH = 1000;

/** Kysely prepares each query afresh, which costs more than running it. */
const withStatementCache = (connection: Database.Database): SqliteDatabase => {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => {
      // Open statements keep SQLite from doing this itself. After it, the one file holds everything.
      connection.exec('pragma wal_checkpoint(truncate)');
      connection.close();
    },
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare: (sql) => {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? (connection.prepare(sql) as SqliteStatement);
      if (sql.length <= CACHED_SQL_LENGTH) statements.set(sql, statement);
      return statement;
    },
  };
};

export const sqliteDialect = (file: string): Dialect => {
  const connection = new Database(file);
  // `synchronous = full` puts each commit on the disk before it is acknowledged.
  connection.exec(
    'pragma busy_timeout = 10000; pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on',
  );
  const config = { database: withStatementCache(connection) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
};
