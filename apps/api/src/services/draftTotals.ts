import { calculateFootprint } from '@footprint/core/calculation/footprint';
import type { Totals } from '@footprint/core/calculation/totals';
import type { AssessmentRow, Db } from '../db/tables';
import { liveEntries } from './records';

const REMEMBERED_DRAFTS = 1000;

/** A write never calculates. A draft's totals are worked out when they are read, once for each revision. */
export class DraftTotals {
  private readonly latest = new Map<string, { revision: number; totals: Totals }>();

  /** `snapshot` must be the one that `draft` was read in, and hold no write that could still roll back. */
  async of(snapshot: Db, draft: AssessmentRow): Promise<Totals> {
    const key = `${draft.orgId} ${draft.id}`;
    const known = this.latest.get(key);
    if (known?.revision === draft.revision) return known.totals;
    const { cards, ...totals } = calculateFootprint(draft, await liveEntries(snapshot, draft.id));
    if (this.latest.size >= REMEMBERED_DRAFTS) this.latest.clear();
    this.latest.set(key, { revision: draft.revision, totals });
    return totals;
  }
}
