import type { Db } from './tables';

/** Reads that all see the same moment. */
export const inSnapshot = <T>(db: Db, read: (tx: Db) => Promise<T>): Promise<T> =>
  db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(read);

/**
 * Writes that stand or fall together. Each starts by locking the row that it is about, with an update that changes
 * nothing, which works on both engines. Locks are taken in one order: user, organization, assessment.
 */
export const inTransaction = <T>(db: Db, write: (tx: Db) => Promise<T>): Promise<T> => db.transaction().execute(write);
