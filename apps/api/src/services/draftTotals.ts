import { footprintCalculator, type FootprintCalculator } from '@footprint/core/calculation/footprint';
import type { Activity } from '@footprint/core/calculation/line';
import type { Totals } from '@footprint/core/calculation/totals';
import type { AssessmentRow, Db } from '../db/tables';
import { isLive, recordsSince } from './records';

const REMEMBERED_TOTALS = 5000;
// A calculation holds about 1 kB for each entry, so only those of the drafts being worked on are kept.
const REMEMBERED_ENTRIES = 10_000;
const LEAST_ENTRIES_COUNTED = 50;

type Calculated = {
  basis: string;
  revision: number;
  entries: ReadonlyMap<string, Activity>;
  calculate: FootprintCalculator;
  totals: Totals;
};

const calculated = async (snapshot: Db, draft: AssessmentRow, known: Calculated | undefined): Promise<Calculated> => {
  const basis = [draft.factorVersion, draft.country, draft.periodEnd, draft.scopeMode].join();
  const start = known?.basis === basis && known.revision <= draft.revision ? known : undefined;
  const entries = new Map(start?.entries);
  for (const entry of (await recordsSince(snapshot, draft.id, start?.revision ?? 0)).entries) {
    if (isLive(entry)) entries.set(entry.id, entry);
    else entries.delete(entry.id);
  }
  const calculate = start?.calculate ?? footprintCalculator(draft);
  const { cards, ...totals } = calculate(entries.values());
  return { basis, revision: draft.revision, entries, calculate, totals };
};

/** A write never calculates. A draft's totals are worked out when read, from what changed since they were last read. */
export class DraftTotals {
  private readonly totals = new Map<string, Pick<Calculated, 'revision' | 'totals'>>();
  /** The least recently changed comes first. */
  private readonly calculations = new Map<string, Calculated>();

  /** `snapshot` must be the one that `draft` was read in, and hold no write that could still roll back. */
  async of(snapshot: Db, draft: AssessmentRow): Promise<Totals> {
    const key = `${draft.orgId} ${draft.id}`;
    const known = this.totals.get(key);
    if (known?.revision === draft.revision) return known.totals;
    const latest = await calculated(snapshot, draft, this.calculations.get(key));
    this.remember(key, latest);
    return latest.totals;
  }

  private remember(key: string, latest: Calculated): void {
    if (this.totals.size >= REMEMBERED_TOTALS) this.totals.clear();
    this.totals.set(key, { revision: latest.revision, totals: latest.totals });
    this.calculations.delete(key);
    this.calculations.set(key, latest);
    let held = 0;
    for (const [each, { entries }] of [...this.calculations].reverse()) {
      held += Math.max(entries.size, LEAST_ENTRIES_COUNTED);
      if (held > REMEMBERED_ENTRIES) this.calculations.delete(each);
    }
  }
}
