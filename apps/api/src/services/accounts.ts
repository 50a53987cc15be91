import type { Me, ProfilePatch, SignIn, Signup } from '@footprint/core/contract/accounts';
import { LIMITS } from '@footprint/core/contract/limits';
import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { now } from '../clock';
import type { Db, UserRow } from '../db/tables';
import { inSnapshot, inTransaction } from '../db/transactions';
import { Refusal } from '../refusal';
import { lockUser } from './access';
import type { Backend } from './backend';
import { endSessionsOf, startSession, type Actor } from './sessions';

// Keyboards send the same Thai or accented password as different code points.
const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** With no hash it still does the work of one, so that the time taken does not tell whether an account exists. */
const passwordMatches = async (passwordHash: string | null | undefined, password: string): Promise<boolean> => {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
};

const userWith = (db: Db, column: 'id' | 'email', value: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const meOf = async (tx: Db, userId: string): Promise<Me> => {
  const row = await userWith(tx, 'id', userId);
  if (!row) throw new Refusal('unauthenticated');
  const { passwordHash, provedAt, ...profile } = row;
  const user = { ...profile, hasPassword: passwordHash !== null };
  const membership = await tx
    .selectFrom('memberships')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .selectAll('organizations')
    .select('role')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!membership) return { user, organization: null, role: null };
  const { role, ...organization } = membership;
  return { user, organization, role };
};

export const signInAs = async (tx: Db, userId: string): Promise<SignIn> => ({
  token: await startSession(tx, userId),
  ...(await meOf(tx, userId)),
});

export const newUser = ({ email, displayName, locale = 'th' }: Omit<Signup, 'password'>): UserRow => ({
  id: randomUUID(),
  email,
  displayName: displayName || email.slice(0, Math.min(email.indexOf('@'), LIMITS.labelCharacters)),
  locale,
  passwordHash: null,
  provedAt: null,
  createdAt: now(),
});

export const signUp = async ({ db }: Backend, input: Signup): Promise<SignIn> => {
  const user = { ...newUser(input), passwordHash: await hashPassword(input.password) };
  return inTransaction(db, async (tx) => {
    await tx
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('email_taken', { field: 'email' }));
    return signInAs(tx, user.id);
  });
};

export const logIn = async (
  { db }: Backend,
  { email, password }: Pick<Signup, 'email' | 'password'>,
): Promise<SignIn> => {
  const user = await userWith(db, 'email', email);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw new Refusal('wrong_credentials');
  return inTransaction(db, async (tx) => {
    // The password may have been changed or cleared while it was being checked.
    if ((await lockUser(tx, user.id)).passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
    return signInAs(tx, user.id);
  });
};

export const readMe = ({ db }: Backend, actor: Actor): Promise<Me> => inSnapshot(db, (tx) => meOf(tx, actor.userId));

/** A new password ends every other sign-in. */
export const updateProfile = async ({ db }: Backend, actor: Actor, patch: ProfilePatch): Promise<Me> => {
  const { password, currentPassword = '', ...profile } = patch;
  const standingHash = password && (await userWith(db, 'id', actor.userId))?.passwordHash;
  if (standingHash && !(await passwordMatches(standingHash, currentPassword))) {
    throw new Refusal('wrong_password', { field: 'currentPassword' });
  }
  const passwordHash = password && (await hashPassword(password));
  return inTransaction(db, async (tx) => {
    const { locale } = await lockUser(tx, actor.userId);
    // A link redeemed during the hashing has shut this session out, and it must not set a password on its way.
    await tx
      .selectFrom('sessions')
      .select('userId')
      .where('tokenHash', '=', actor.tokenHash)
      .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
    await tx
      .updateTable('users')
      .set({ locale, ...profile, passwordHash })
      .where('id', '=', actor.userId)
      .execute();
    if (passwordHash) await endSessionsOf(tx, actor.userId, actor.tokenHash);
    return meOf(tx, actor.userId);
  });
};

export const deleteAccount = ({ db }: Backend, { userId }: Actor): Promise<void> =>
  inTransaction(db, async (tx) => {
    const { email } = await lockUser(tx, userId);
    if ((await meOf(tx, userId)).role === 'owner') throw new Refusal('owner_must_delete_organization');
    await tx.deleteFrom('links').where('email', '=', email).execute();
    await tx.deleteFrom('users').where('id', '=', userId).execute();
  });
