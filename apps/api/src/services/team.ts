import type { Invite, Me, Member } from '@footprint/core/contract/accounts';
import { LIMITS } from '@footprint/core/contract/limits';
import { DAY_MS, instantIn, now } from '../clock';
import type { Db } from '../db/tables';
import { inTransaction } from '../db/transactions';
import { orNotFound, Refusal } from '../refusal';
import { lockOrganization, lockUser, ownedOrgId, requireRole } from './access';
import { meOf } from './accounts';
import type { Backend } from './backend';
import { addMember } from './organizations';
import { newCode } from './secrets';
import type { Actor } from './sessions';

const INVITE_LIFE_MS = 7 * DAY_MS;

const membersOf = (db: Db, orgId: string): Promise<Member[]> =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['orgId', 'userId', 'role', 'joinedAt', 'displayName', 'email'])
    .where('orgId', '=', orgId)
    .orderBy('joinedAt')
    .execute();

const inviteWith = (db: Db, code: string): Promise<Invite | undefined> =>
  db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();

export const listMembers = ({ db }: Backend, actor: Actor, orgId: string): Promise<Member[]> => {
  requireRole(actor, orgId, 'member');
  return membersOf(db, orgId);
};

/** The owner removes anyone else, and a member may leave. */
export const removeMember = async ({ db }: Backend, actor: Actor, orgId: string, userId: string): Promise<void> => {
  const leaving = userId === actor.userId;
  requireRole(actor, orgId, leaving ? 'member' : 'owner');
  if (leaving && actor.role === 'owner') throw new Refusal('owner_must_delete_organization');
  orNotFound(
    await db
      .deleteFrom('memberships')
      .where('orgId', '=', orgId)
      .where('userId', '=', userId)
      .returning('userId')
      .executeTakeFirst(),
  );
};

export const createInvite = ({ db }: Backend, actor: Actor): Promise<Invite> =>
  inTransaction(db, async (tx) => {
    const { id: orgId } = await lockOrganization(tx, ownedOrgId(actor));
    return tx
      .insertInto('invites')
      .values({
        code: newCode(8),
        orgId,
        createdBy: actor.userId,
        expiresAt: instantIn(INVITE_LIFE_MS),
        status: 'open',
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

/** Those that can still be used, newest first. */
export const listInvites = ({ db }: Backend, actor: Actor): Promise<Invite[]> =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('orgId', '=', ownedOrgId(actor))
    .where('status', '=', 'open')
    .where('expiresAt', '>', now())
    .orderBy('expiresAt', 'desc')
    .execute();

/** Refuses a used code, so that the owner does not believe that its holder was kept out. */
export const revokeInvite = async ({ db }: Backend, actor: Actor, code: string): Promise<void> => {
  requireRole(actor, orNotFound(await inviteWith(db, code)).orgId, 'owner');
  await db
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('code', '=', code)
    .where('status', '<>', 'used')
    .returning('code')
    .executeTakeFirstOrThrow(() => new Refusal('invite_used'));
};

export const join = ({ db }: Backend, actor: Actor, code: string): Promise<Me> =>
  inTransaction(db, async (tx) => {
    await lockUser(tx, actor.userId);
    const invite = await inviteWith(tx, code);
    if (!invite) throw new Refusal('invite_unknown');
    await lockOrganization(tx, invite.orgId);
    const claimed = await tx
      .updateTable('invites')
      .set({ status: 'used' })
      .where('code', '=', code)
      .where('status', '=', 'open')
      .returning('code')
      .executeTakeFirst();
    if (!claimed)
      throw new Refusal((await inviteWith(tx, code))?.status === 'revoked' ? 'invite_revoked' : 'invite_used');
    if (invite.expiresAt <= now()) throw new Refusal('invite_expired');
    await addMember(tx, invite.orgId, actor.userId, 'member');
    if ((await membersOf(tx, invite.orgId)).length > LIMITS.membersPerOrganization) throw new Refusal('member_limit');
    return meOf(tx, actor.userId);
  });
