import type { Role } from '@footprint/core/contract/accounts';
import { DAY_MS, instantIn, now } from '../clock';
import { inGroups } from '../db/inGroups';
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

export type SessionFinder = (tokenHash: string) => Promise<(Actor & { expiresAt: string }) | undefined>;

/** Every request needs its session, so those that arrive together share one query. Nothing is cached. */
export const createSessionFinder = (db: Db): SessionFinder => {
  const find = inGroups(async (_key, tokenHashes: string[]) => {
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', 'memberships.userId', 'sessions.userId')
      .select(['tokenHash', 'sessions.userId', 'expiresAt', 'displayName', 'orgId', 'role'])
      .where('tokenHash', 'in', tokenHashes)
      .execute();
    return tokenHashes.map((tokenHash) => sessions.find((session) => session.tokenHash === tokenHash));
  });
  return (tokenHash) => find('sessions', tokenHash);
};

export const authenticate = async ({ db, findSession }: Backend, token: string): Promise<Actor> => {
  const tokenHash = sha256(token);
  const session = await findSession(tokenHash);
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
  return actor;
};

export const endSession = async ({ db }: Backend, { tokenHash }: Actor): Promise<void> => {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
};

export const endSessionsOf = async (tx: Db, userId: string, exceptTokenHash = ''): Promise<void> => {
  await tx.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '<>', exceptTokenHash).execute();
};
