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

/** Removes every row and file of the organization. Its people keep their accounts. */
export const deleteOrganization = async ({ db, files }: Backend, actor: Actor, id: string): Promise<void> => {
  requireRole(actor, id, 'owner');
  await inTransaction(db, async (tx) => {
    await lockOrganization(tx, id);
    // Deleting locks each assessment, so no order can start between this check and the commit.
    const deleted = await tx.deleteFrom('assessments').where('orgId', '=', id).returning('status').execute();
    if (deleted.some(({ status }) => status === 'offset_pending')) throw new Refusal('order_pending');
    await tx.deleteFrom('organizations').where('id', '=', id).execute();
  });
  await files.remove(id);
};
