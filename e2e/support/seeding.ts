import { randomUUID } from 'node:crypto';
import { monthsIn } from '@footprint/core/calculation/dates';
import { latestCatalog, sourcesFor } from '@footprint/core/catalog/catalog';
import { MAX_EDITS_PER_BATCH } from '@footprint/core/contract/sync';
import { newDraft, stamp, type Client } from '../../apps/api/test/client';

const YEAR_2026 = { periodStart: '2026-01-01', periodEnd: '2026-12-31' };

const MONTHS = monthsIn({ from: YEAR_2026.periodStart, to: YEAR_2026.periodEnd });

/** A draft for 2026. An entry needs only its telling fields. */
export const draftWith = async (owner: Client, entries: object[], stepOne = {}) => {
  const draft = await newDraft(owner, [], { ...YEAR_2026, ...stepOne });
  const edits = entries.map((entry) => ({
    kind: 'entry',
    id: randomUUID(),
    body: { quantity: null, unit: null, updatedAt: stamp(), ...entry },
  }));
  for (let start = 0; start < edits.length; start += MAX_EDITS_PER_BATCH) {
    const { outcomes } = await owner.ok('POST', `${draft.path}/edits`, {
      edits: edits.slice(start, start + MAX_EDITS_PER_BATCH),
    });
    const refused = outcomes.find((outcome) => outcome.error);
    if (refused) throw new Error(JSON.stringify(refused));
  }
  return { ...draft, step3: `/assessment/${draft.id}/entries`, entryIds: edits.map(({ id }) => id) };
};

/** Monthly bills of random size, spread over the catalog's first sources. Each further twelve go to another site. */
export const monthlyBills = (sourceCount: number, entryCount: number) => {
  const catalog = sourcesFor({ factorVersion: latestCatalog().version, country: 'TH', ...YEAR_2026 });
  const sources = [...catalog.values()].filter(({ countsTowards }) => countsTowards === 'scope').slice(0, sourceCount);
  return Array.from({ length: entryCount }, (_, index) => {
    const source = sources[index % sourceCount]!;
    const bill = Math.floor(index / sourceCount);
    const { from, to } = MONTHS[bill % 12]!;
    const quantity = (500 + Math.random() * 500).toFixed(2);
    return {
      factorId: source.id,
      unit: source.allowedUnits[0].unit,
      quantity,
      from,
      to,
      site: bill < 12 ? null : `Site ${Math.floor(bill / 12)}`,
    };
  });
};
