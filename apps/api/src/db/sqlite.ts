import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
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

export const sqliteDialect = (file: string): Dialect => {
  const connection = new Database(file);
  // `synchronous = full` puts each commit on the disk before it is acknowledged.
  connection.exec(
    'pragma busy_timeout = 10000; pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on',
  );
  const config = { database: connection as SqliteDatabase };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
};
