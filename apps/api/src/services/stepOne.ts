import { activityProblem } from '@footprint/core/calculation/line';
import { catalogs, findCatalog, latestCatalog, sourcesFor } from '@footprint/core/catalog/catalog';
import type { Assessment, AssessmentInput } from '@footprint/core/contract/assessments';
import { LIMITS } from '@footprint/core/contract/limits';
import { supersedes } from '@footprint/core/contract/sync';
import type { AssessmentRow, Db, OrganizationRow } from '../db/tables';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../refusal';
import { lockAssessment, lockOrganization, ownedOrgId, permitted } from './access';
import type { Backend } from './backend';
import { assessmentRowsOf } from './inventory';
import { readAssessment } from './reading';
import { liveEntries } from './records';
import type { Actor } from './sessions';
import { requireDraft, requireHonestStamp } from './writeRules';

const create = async (
  tx: Db,
  organization: OrganizationRow,
  id: string,
  written: AssessmentInput & { editedBy: string },
): Promise<void> => {
  const { id: orgId, country, employeeCount } = organization;
  if ((await assessmentRowsOf(tx, orgId)).length >= LIMITS.assessmentsPerOrganization) {
    throw new Refusal('assessment_limit');
  }
  await tx
    .insertInto('assessments')
    .values({
      ...{ id, orgId, country, employeeCount, factorVersion: latestCatalog().version },
      ...{ boundary: 'operational', boundaryNote: '', status: 'draft', revision: 1, entryCount: 0 },
      ...written,
    })
    // Another organization took the id at this very moment.
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
};

/** A draft moves only to a newer catalog, and only if that one can calculate every entry. */
const requireCatalogFits = async (tx: Db, before: AssessmentRow, after: AssessmentRow): Promise<void> => {
  const versions = catalogs.map((catalog) => catalog.version);
  if (versions.indexOf(after.factorVersion) < versions.indexOf(before.factorVersion)) {
    throw new Refusal('invalid', { field: 'factorVersion' });
  }
  const sources = sourcesFor(after);
  const misfits = (await liveEntries(tx, after.id)).filter((entry) => {
    const problem = activityProblem(entry, sources, after.country);
    return problem && problem.code !== 'factor_other_country';
  });
  if (misfits.length === 0) return;
  throw new Refusal('unknown_factor', {
    field: 'factorVersion',
    factorIds: [...new Set(misfits.map((entry) => entry.factorId))],
    entryIds: misfits.map((entry) => entry.id),
  });
};

const update = async (tx: Db, row: AssessmentRow, written: AssessmentInput & { editedBy: string }): Promise<void> => {
  if (!supersedes(written, row)) return;
  const next = { ...row, ...written };
  if (next.factorVersion !== row.factorVersion) await requireCatalogFits(tx, row, next);
  await tx
    .updateTable('assessments')
    .set({ ...written, revision: row.revision + 1 })
    .where('id', '=', row.id)
    .execute();
};

/** Creates a draft or rewrites its Step 1, and answers with the version that stands. */
export const saveStepOne = async (
  backend: Backend,
  actor: Actor,
  id: string,
  input: AssessmentInput,
): Promise<Assessment> => {
  await inTransaction(backend.db, async (tx) => {
    const organization = actor.orgId === null ? undefined : await lockOrganization(tx, actor.orgId);
    const row = await lockAssessment(tx, id);
    if (row) requireDraft(permitted(actor, row, 'owner'));
    else ownedOrgId(actor);
    requireHonestStamp(input);
    if (input.factorVersion && !findCatalog(input.factorVersion)) {
      throw new Refusal('catalog_unknown', { field: 'factorVersion' });
    }
    const written = { ...input, editedBy: actor.userId };
    if (row) await update(tx, row, written);
    else if (organization) await create(tx, organization, id, written);
  });
  return readAssessment(backend, actor, id);
};
