import { monthsIn } from '../src/calculation/dates';
import published from './fixtures/published-inventory.json' with { type: 'json' };
import samples from './fixtures/sample-organizations.json' with { type: 'json' };

/** Three made-up Thai organizations: what each has on paper, and the figures that it must reach. */
export const sampleOrganizations = samples.organizations;

/** Maejo University's 2024 office inventory, from its Green Office workbook (GitHub: numtip/goffice2026). */
export const publishedInventory = published;

export const publishedPeriod = { periodStart: '2024-01-01', periodEnd: '2024-12-31' };

/** The published inventory as 84 monthly bills. */
export const publishedBills = published.sources.flatMap(({ factorId, unit, monthly, ownFactor }) =>
  monthsIn({ from: publishedPeriod.periodStart, to: publishedPeriod.periodEnd }).map(({ from, to }, month) => ({
    factorId,
    unit,
    quantity: monthly.split(' ')[month],
    from,
    to,
    ownFactor: ownFactor ? { kgCO2ePerBaseUnit: ownFactor, source: 'Green Office workbook, 2024' } : null,
  })),
);
