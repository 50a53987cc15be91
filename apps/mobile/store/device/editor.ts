import { activityProblem } from '@footprint/core/calculation/line';
import { latestCatalog, sourcesFor } from '@footprint/core/catalog/catalog';
import { assessmentInputSchema, type AssessmentInput, type Inventory } from '@footprint/core/contract/assessments';
import { entryInputSchema, type Entry, type EntryInput } from '@footprint/core/contract/entries';
import { problemOf } from '@footprint/core/contract/fields';
import { LIMITS } from '@footprint/core/contract/limits';
import { answerInputSchema, decisionInputSchema } from '@footprint/core/contract/responses';
import type * as z from 'zod/mini';
import type { ServerClock } from '../../lib/clock';
import { RequestError } from '../../lib/requestError';
import { saysTheSame, targetOf, type LocalEdit, type Queued } from './records';
import type { Workspace } from './workspace';

export type StepOne = Omit<AssessmentInput, 'updatedAt'>;
export type EntryPatch = Partial<Omit<EntryInput, 'updatedAt'>>;
export type EntryUpdate = { entryId: string; patch: EntryPatch };
export type NewEntry = EntryPatch & Pick<EntryInput, 'factorId'>;
export type AnswerFields = Omit<z.input<typeof answerInputSchema>, 'updatedAt'>;
export type DecisionFields = Omit<z.input<typeof decisionInputSchema>, 'updatedAt'>;

// Stands in while a value is checked. `queue` gives the real stamp.
const UNSTAMPED = { updatedAt: new Date(0).toISOString() };

/** Reads fields as the server will, and throws what it would refuse. */
const checked = <T>(schema: z.ZodMiniType<T>, ...layers: object[]): T => {
  const given = layers.flatMap((layer) => Object.entries(layer)).filter(([, value]) => value !== undefined);
  const result = schema.safeParse({ ...Object.fromEntries(given), ...UNSTAMPED });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RequestError(problemOf(issue?.message), undefined, { field: issue?.path.join('.') });
};

const checkedEntry = ({ assessment }: Inventory, ...layers: object[]): EntryInput => {
  const body = checked(entryInputSchema, ...layers);
  const problem = activityProblem(body, sourcesFor(assessment), assessment.country);
  if (problem) throw new RequestError(problem.code, undefined, { field: problem.field });
  return body;
};

/** Turns what the user does into queued edits. Each shows at once, and needs no network. */
export class Editor {
  constructor(
    private readonly workspace: Workspace,
    private readonly clock: ServerClock,
    private readonly newId: () => string,
    private readonly newKey: () => string,
  ) {}

  saveAssessment(id: string, fields: StepOne): void {
    const { member, snapshot, views } = this.workspace;
    if (!member.organization) throw new RequestError('no_organization');
    const { country, employeeCount } = member.organization;
    const current = views.get(id)?.assessment;
    if (!current && snapshot.assessments.length >= LIMITS.assessmentsPerOrganization) {
      throw new RequestError('assessment_limit');
    }
    const defaults = { boundary: 'operational', boundaryNote: '', factorVersion: latestCatalog().version };
    const body = checked(assessmentInputSchema, current ?? { ...defaults, country, employeeCount }, fields);
    if (current && saysTheSame(body, current)) return;
    this.queue(id, [{ kind: 'assessment', id, body }]);
    this.workspace.compare();
  }

  /** Adds all of them or, if one is invalid, none. */
  addEntries(id: string, entries: readonly NewEntry[]): string[] {
    const inventory = this.inventoryOf(id);
    if (inventory.entries.length + entries.length > LIMITS.entriesPerAssessment) throw new RequestError('entry_limit');
    const edits = entries.map((entry): LocalEdit => ({
      kind: 'entry',
      id: this.newId(),
      body: checkedEntry(inventory, entry),
    }));
    this.queue(id, edits);
    return edits.map((edit) => edit.id);
  }

  /** False if an entry is gone. A patch that changes nothing is no edit, so it cannot beat a colleague's. */
  updateEntries(id: string, updates: readonly EntryUpdate[]): boolean {
    const edits = updates.flatMap(({ entryId, patch }): LocalEdit[] => {
      const current = this.entryOf(id, entryId);
      const body = current && checkedEntry(this.inventoryOf(id), current, patch);
      return body && !saysTheSame(body, current) ? [{ kind: 'entry', id: entryId, body }] : [];
    });
    this.queue(id, edits);
    return updates.every(({ entryId }) => this.entryOf(id, entryId));
  }

  deleteEntries(id: string, entryIds: readonly string[]): void {
    const live = entryIds.filter((entryId) => this.entryOf(id, entryId));
    this.queue(
      id,
      live.map((entryId) => ({ kind: 'deletion', id: entryId, body: UNSTAMPED })),
    );
  }

  saveAnswer(id: string, questionId: string, fields: AnswerFields): void {
    this.queue(id, [{ kind: 'answer', id: questionId, body: checked(answerInputSchema, fields) }]);
  }

  saveDecision(id: string, findingKey: string, fields: DecisionFields): void {
    this.queue(id, [{ kind: 'decision', id: findingKey, body: checked(decisionInputSchema, fields) }]);
  }

  private inventoryOf(id: string): Inventory {
    const inventory = this.workspace.views.get(id)?.inventory;
    if (!inventory) throw new RequestError('not_found');
    return inventory;
  }

  private entryOf(id: string, entryId: string): Entry | undefined {
    const version = this.workspace.views.get(id)?.shown.get(targetOf('entry', entryId));
    return version?.kind === 'entry' ? version.value : undefined;
  }

  private queue(id: string, edits: LocalEdit[]): void {
    if (edits.length === 0) return;
    const { member, outbox } = this.workspace;
    if (!member.organization) throw new RequestError('no_organization');
    const orgId = member.organization.id;
    const { replica } = this.workspace.viewOf(id);
    const madeAtMs = this.clock.deviceMs();
    const queued = edits.map((edit): Queued => {
      const target = targetOf(edit.kind, edit.id);
      const standing = (edit.kind === 'assessment' ? replica.assessment : replica.versions.get(target)?.value)
        ?.updatedAt;
      const basedOn = outbox.find(id, target)?.queued.edit.body.updatedAt ?? standing;
      const body = { ...edit.body, updatedAt: this.clock.stamp(madeAtMs, basedOn, standing) };
      const factorId = edit.kind === 'deletion' ? this.entryOf(id, edit.id)?.factorId : undefined;
      return {
        key: this.newKey(),
        orgId,
        assessmentId: id,
        edit: { ...edit, body } as LocalEdit,
        madeAtMs,
        basedOn,
        factorId,
      };
    });
    outbox.add(queued);
    this.workspace.show(
      id,
      edits.map((edit) => targetOf(edit.kind, edit.id)),
    );
  }
}
