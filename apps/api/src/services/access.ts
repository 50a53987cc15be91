import type { Role } from '@footprint/core/contract/accounts';
import type { AssessmentRow, Db, OrganizationRow, UserRow } from '../db/tables';
import { orNotFound, Refusal } from '../refusal';
import type { Actor } from './sessions';

/** The one rule of access: an outsider learns nothing (404), and a member who lacks the right is told so (403). */
export const requireRole = (actor: Actor, orgId: string, needed: Role): void => {
  if (actor.orgId !== orgId) throw new Refusal('not_found');
  if (needed === 'owner' && actor.role !== 'owner') throw new Refusal('owner_only');
};

/** For a call that names no organization and means the caller's own. */
export const ownedOrgId = (actor: Actor): string => {
  if (actor.orgId === null) throw new Refusal('no_organization');
  requireRole(actor, actor.orgId, 'owner');
  return actor.orgId;
};

export const permitted = (actor: Actor, row: AssessmentRow | undefined, needed: Role): AssessmentRow => {
  if (!row || row.deletedAt) throw new Refusal('not_found');
  requireRole(actor, row.orgId, needed);
  return row;
};

export const findAssessment = async (db: Db, actor: Actor, id: string, needed: Role): Promise<AssessmentRow> =>
  permitted(actor, await db.selectFrom('assessments').selectAll().where('id', '=', id).executeTakeFirst(), needed);

export const lockAssessment = (tx: Db, id: string): Promise<AssessmentRow | undefined> =>
  tx
    .updateTable('assessments')
    .set((row) => ({ revision: row.ref('revision') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const lockOrganization = async (tx: Db, id: string): Promise<OrganizationRow> =>
  orNotFound(
    await tx
      .updateTable('organizations')
      .set((row) => ({ name: row.ref('name') }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );

export const lockUser = (tx: Db, id: string): Promise<UserRow> =>
  tx
    .updateTable('users')
    .set((row) => ({ locale: row.ref('locale') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
