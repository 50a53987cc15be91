import type { Role } from '@footprint/core/contract/accounts';
import { DAY_MS, instantIn, now } from '../clock';
import type { Db } from '../db/tables';
import { Refusal } from '../refusal';
import type { Backend } from './backend';
import { newToken, sha256 } from './secrets';

const IDLE_LIFE_MS = 90 * DAY_MS;

/** Who is calling. It is read afresh for each request, so a removal takes effect at once. */
export type Actor = { userId: string; displayName: string; tokenHash: string; orgId: string | null; role: Role | null };

export const startSession = async (tx: Db, userId: string): Promise<string> => {
  const token = newToken();
  await tx
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, expiresAt: instantIn(IDLE_LIFE_MS) })
    .execute();
  return token;
};

export const authenticate = async ({ db }: Backend, token: string): Promise<Actor> => {
  const tokenHash = sha256(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', 'memberships.userId', 'sessions.userId')
    .select(['sessions.userId', 'expiresAt', 'displayName', 'orgId', 'role'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || session.expiresAt <= now()) throw new Refusal('unauthenticated');
  const { expiresAt, ...actor } = session;
  // Renewed at most once a day, so that reading does not mean writing.
  if (expiresAt < instantIn(IDLE_LIFE_MS - DAY_MS)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: instantIn(IDLE_LIFE_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { ...actor, tokenHash };
};

export const endSession = async ({ db }: Backend, { tokenHash }: Actor): Promise<void> => {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
};

export const endSessionsOf = async (tx: Db, userId: string, exceptTokenHash = ''): Promise<void> => {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '<>', exceptTokenHash).execute();
};
