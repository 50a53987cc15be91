import type { Assessment, FinalRecord, Inventory, PeriodResult } from '@footprint/core/contract/assessments';
import { baseYearFor, periodResultOf, previousPeriod } from '@footprint/core/contract/periods';
import { Cache } from './cache';
import type { Disk } from './disk';
import { Outbox, type DiskState } from './outbox';
import { targetOf, type NotKept } from './records';
import { Replica } from './replica';
import { View, type Member } from './view';

/** `onDevice` is safe from a restart, and `synced` is on the server. */
export type SaveState = DiskState | 'synced';

export type Snapshot = {
  /** The latest period first. */
  assessments: readonly Assessment[];
  inventories: Readonly<Record<string, Inventory | undefined>>;
  notKept: readonly NotKept[];
  unsentCount: number;
  writeFailed: boolean;
};

export const EMPTY_SNAPSHOT: Snapshot = {
  assessments: [],
  inventories: {},
  notKept: [],
  unsentCount: 0,
  writeFailed: false,
};

const WORST_FIRST = ['failed', 'saving', 'onDevice'] as const;

const results = new WeakMap<FinalRecord, PeriodResult>();

const latestFirst = (a: Assessment, b: Assessment): number =>
  a.periodEnd + a.updatedAt + a.id > b.periodEnd + b.updatedAt + b.id ? -1 : 1;

/** Everything that one user has on this device. It knows nothing of the network. */
export class Workspace {
  readonly outbox: Outbox;
  readonly cache: Cache;
  readonly views = new Map<string, View>();
  snapshot = EMPTY_SNAPSHOT;

  constructor(
    disk: Disk,
    newKey: () => string,
    public member: Member,
    private readonly onChange: (snapshot: Snapshot) => void,
  ) {
    this.outbox = new Outbox(disk, () => this.publish());
    this.cache = new Cache(disk, newKey);
    disk.expendable = (writing) => this.cache.evictOne((id) => this.outbox.unsent(id).length === 0, writing);
  }

  async load(): Promise<void> {
    const [replicas] = await Promise.all([this.cache.load(), this.outbox.load()]);
    for (const replica of replicas) this.views.set(replica.id, new View(replica, this.outbox));
    for (const { assessmentId } of this.outbox.unsent()) this.viewOf(assessmentId);
    for (const view of this.views.values()) view.update(view.allTargets(), this.member);
    this.compare();
  }

  /** Makes an empty one for an assessment that is new here. */
  viewOf(id: string): View {
    const view = this.views.get(id) ?? new View(new Replica(id), this.outbox);
    this.views.set(id, view);
    return view;
  }

  show(id: string, targets: Iterable<string> = []): void {
    this.views.get(id)?.update(targets, this.member);
    this.publish();
  }

  /** The assessments that a draft is compared with: its previous period and its base year. */
  earlierThan(draft: Assessment): (Assessment | undefined)[] {
    const all = [...this.views.values()].flatMap((view) => view.assessment ?? []);
    return [previousPeriod(draft, all), baseYearFor(draft, all)];
  }

  /** Chooses each draft's earlier periods again. Due whenever a period or a status may have changed. */
  compare(): void {
    for (const view of this.views.values()) view.update([], this.member);
    for (const view of this.views.values()) {
      if (view.assessment?.status !== 'draft') continue;
      const [previous = null, baseYear = null] = this.earlierThan(view.assessment).map((other) => this.resultOf(other));
      view.earlier = { previous, baseYear };
      view.update([], this.member);
    }
    this.publish();
  }

  /** Until the returned function is called, nothing that the server says changes this entry on screen. */
  hold(id: string, entryId: string): () => void {
    const target = targetOf('entry', entryId);
    const held = this.views.get(id)?.held;
    held?.set(target, (held.get(target) ?? 0) + 1);
    return () => {
      const holders = (held?.get(target) ?? 0) - 1;
      if (holders > 0) held?.set(target, holders);
      else if (held?.delete(target)) this.show(id, [target]);
    };
  }

  /** The state of the least safe of these entries. */
  saveState(id: string, entryIds: readonly string[]): SaveState {
    if (this.outbox.size === 0) return 'synced';
    const states = entryIds.map((entryId) => this.outbox.find(id, targetOf('entry', entryId))?.state);
    return WORST_FIRST.find((state) => states.includes(state)) ?? 'synced';
  }

  dismiss(keys: string[]): void {
    this.outbox.dismiss(keys);
    this.publish();
  }

  private resultOf(assessment: Assessment | undefined): PeriodResult | null {
    const final = assessment && this.views.get(assessment.id)?.replica.final;
    if (!final) return null;
    const result = results.get(final) ?? periodResultOf(assessment, final.footprint);
    results.set(final, result);
    return result;
  }

  private publish(): void {
    const views = [...this.views];
    const assessments = views.flatMap(([, view]) => view.assessment ?? []).sort(latestFirst);
    const old = this.snapshot.assessments;
    const unchanged = old.length === assessments.length && old.every((item, index) => item === assessments[index]);
    this.snapshot = {
      assessments: unchanged ? old : assessments,
      inventories: Object.fromEntries(views.map(([id, view]) => [id, view.inventory])),
      notKept: this.outbox.notKept,
      unsentCount: this.outbox.size,
      writeFailed: this.outbox.writeFailed,
    };
    this.onChange(this.snapshot);
  }
}
