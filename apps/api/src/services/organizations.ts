import type { Organization, OrganizationInput, Role } from '@footprint/core/contract/accounts';
import { randomUUID } from 'node:crypto';
import { now } from '../clock';
import type { Db } from '../db/tables';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../refusal';
import { lockOrganization, lockUser, requireRole } from './access';
import type { Backend } from './backend';
import type { Actor } from './sessions';

export const addMember = async (tx: Db, orgId: string, userId: string, role: Role): Promise<void> => {
  await tx
    .insertInto('memberships')
    .values({ orgId, userId, role, joinedAt: now() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .returning('userId')
    .executeTakeFirstOrThrow(() => new Refusal('already_member'));
};

export const createOrganization = ({ db }: Backend, actor: Actor, input: OrganizationInput): Promise<Organization> =>
  inTransaction(db, async (tx) => {
    await lockUser(tx, actor.userId);
    const organization = { id: randomUUID(), ...input, ownerId: actor.userId, createdAt: now() };
    await tx.insertInto('organizations').values(organization).execute();
    await addMember(tx, organization.id, actor.userId, 'owner');
    return organization;
  });

export const updateOrganization = (
  { db }: Backend,
  actor: Actor,
  id: string,
  patch: Partial<OrganizationInput>,
): Promise<Organization> =>
  inTransaction(db, async (tx) => {
    requireRole(actor, id, 'owner');
    const organization = await lockOrganization(tx, id);
    await tx
      .updateTable('organizations')
      .set({ name: organization.name, ...patch })
      .where('id', '=', id)
      .execute();
    return { ...organization, ...patch };
  });
