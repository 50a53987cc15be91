import { footprintCalculator, type Footprint, type FootprintCalculator } from '@footprint/core/calculation/footprint';
import { NO_TOTALS } from '@footprint/core/calculation/totals';
import { findCatalog } from '@footprint/core/catalog/catalog';
import type { Organization, User } from '@footprint/core/contract/accounts';
import type { Assessment, Inventory } from '@footprint/core/contract/assessments';
import type { Entry } from '@footprint/core/contract/entries';
import type { Answer, Decision } from '@footprint/core/contract/responses';
import { shallow } from 'zustand/vanilla/shallow';
import type { Outbox } from './outbox';
import { saysTheSame, targetOf, type Version } from './records';
import type { Replica } from './replica';

export type Member = { user: Pick<User, 'id' | 'displayName'>; organization: Organization | null };
type Earlier = Pick<Inventory, 'previous' | 'baseYear'>;
type Lists = Pick<Inventory, 'entries' | 'answers' | 'decisions'>;

const keep = <T>(old: T | undefined, next: T): T => (old !== undefined && shallow(old, next) ? old : next);

const totalsOf = ({ totalKg, scope1Kg, scope2Kg, scope3Kg, biogenicKg, nonKyotoKg }: typeof NO_TOTALS) => ({
  ...{ totalKg, scope1Kg, scope2Kg, scope3Kg },
  ...{ biogenicKg, nonKyotoKg },
});

/** One assessment as screens see it: the replica with unsent edits laid over it. What did not change keeps its identity. */
export class View {
  assessment: Assessment | undefined;
  /** Undefined until the details are on the device, or if this release lacks the assessment's catalog. */
  inventory: Inventory | undefined;
  earlier: Earlier = { previous: null, baseYear: null };
  /** Targets that are being typed in, with how many fields hold each. */
  readonly held = new Map<string, number>();
  readonly shown = new Map<string, Version>();

  private lists: Partial<Lists> = {};
  private calculator: { basis: object; calculate: FootprintCalculator } | undefined;
  private locked = false;

  constructor(
    readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {}

  /** Brings `targets` up to date, and then whatever follows from them. */
  update(targets: Iterable<string>, member: Member): void {
    const locked = this.replica.final !== null;
    const stale = locked === this.locked ? targets : [...this.shown.keys(), ...this.allTargets()];
    this.locked = locked;
    for (const target of stale) this.show(target, member);
    const stepOne = this.stepOne(member);
    const footprint = stepOne && this.footprintFor(stepOne);
    this.assessment = stepOne && keep(this.assessment, { ...stepOne, ...(footprint && totalsOf(footprint)) });
    const { final, documents } = this.replica;
    const organization = final?.organization ?? member.organization;
    if (!this.assessment || !footprint || !organization) {
      this.inventory = undefined;
      return;
    }
    this.inventory = keep(this.inventory, {
      assessment: this.assessment,
      organization: keep(this.inventory?.organization, { name: organization.name, sector: organization.sector }),
      entries: this.entries(),
      answers: (this.lists.answers ??= this.valuesOf<Answer>('answer')),
      decisions: (this.lists.decisions ??= this.valuesOf<Decision>('decision')),
      previous: (final ?? this.earlier).previous,
      baseYear: (final ?? this.earlier).baseYear,
      ...{ documents, footprint, final },
    });
  }

  allTargets(): string[] {
    const unsent = this.outbox.unsent(this.replica.id).map(({ edit }) => targetOf(edit.kind, edit.id));
    return [...this.replica.versions.keys(), ...unsent];
  }

  private entries(): readonly Entry[] {
    return (this.lists.entries ??= this.valuesOf<Entry>('entry'));
  }

  private valuesOf<T extends Version['value']>(kind: Version['kind']): T[] {
    const values: T[] = [];
    for (const version of this.shown.values()) if (version.kind === kind) values.push(version.value as T);
    return values;
  }

  private show(target: string, { user }: Member): void {
    const edit = this.locked ? undefined : this.outbox.find(this.replica.id, target)?.queued.edit;
    if (edit?.kind === 'assessment' || (!edit && !this.locked && this.held.has(target))) return;
    const author = { editedBy: user.id, editedByName: user.displayName };
    const extra = { entry: { assessmentId: this.replica.id }, deletion: { deleted: true }, answer: {}, decision: {} };
    const next = edit
      ? ({ kind: edit.kind, value: { id: edit.id, ...extra[edit.kind], ...edit.body, ...author } } as Version)
      : this.replica.versions.get(target);
    const old = this.shown.get(target);
    const sameStamp = old?.value.updatedAt === next?.value.updatedAt && old?.value.editedBy === next?.value.editedBy;
    if (old === next || (old && next && sameStamp && saysTheSame(next, old))) return;
    if (next) this.shown.set(target, next);
    else this.shown.delete(target);
    const { kind } = next ?? (old as Version);
    this.lists[kind === 'answer' || kind === 'decision' ? (`${kind}s` as const) : 'entries'] = undefined;
  }

  private stepOne({ user }: Member): Assessment | undefined {
    const { id, assessment } = this.replica;
    const queued = this.locked ? undefined : this.outbox.find(id, targetOf('assessment', id))?.queued;
    if (queued?.edit.kind !== 'assessment') return assessment ?? undefined;
    const unborn = { id, orgId: queued.orgId, status: 'draft', revision: 0, finalizedAt: null, ...totalsOf(NO_TOTALS) };
    // The device fills in every optional field of Step 1 before it queues it.
    const edited = { ...queued.edit.body, editedBy: user.id, editedByName: user.displayName };
    return { ...(assessment ?? unborn), ...edited } as Assessment;
  }

  private footprintFor({ factorVersion, country, periodEnd, scopeMode }: Assessment): Footprint | undefined {
    const { assessment, pulledRevision, final } = this.replica;
    if (final) return final.footprint;
    if ((assessment && pulledRevision === null) || !findCatalog(factorVersion)) return undefined;
    const basis = { factorVersion, country, periodEnd, scopeMode };
    if (!this.calculator || !shallow(this.calculator.basis, basis)) {
      this.calculator = { basis, calculate: footprintCalculator(basis) };
    } else if (this.inventory?.final === null && this.inventory.entries === this.entries()) {
      return this.inventory.footprint;
    }
    return this.calculator.calculate(this.entries());
  }
}
