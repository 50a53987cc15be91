import type { Card } from '../../calculation/card';
import { formatDate, formatRange } from '../../calculation/dateText';
import { formatQuantity } from '../../calculation/workingText';
import { findCatalog, latestCatalog } from '../../catalog/catalog';
import type { Source } from '../../catalog/types';
import type { Inventory } from '../../contract/assessments';
import type { Entry } from '../../contract/entries';
import type { Finding } from '../../contract/responses';
import { translators, type Locale, type Translate } from '../../i18n/text';
import { datesOf } from '../coverage';

/** What a finding is about, looked up for its wording and its fixes. */
export type Subject = {
  inventory: Inventory;
  locale: Locale;
  t: Translate;
  details: Partial<Record<string, string>>;
  card: Card | undefined;
  source: Source | undefined;
  entries: Entry[];
};

/** Only its name and id are read. A finalized assessment may name a catalog that this release lacks. */
const absentSource = ({ factorId }: Finding, { assessment }: Inventory): Source | undefined =>
  (findCatalog(assessment.factorVersion) ?? latestCatalog()).sources.find(({ id }) => id === factorId);

const indexes = new WeakMap<Inventory['entries'], Map<string, Entry>>();

export const subjectOf = (finding: Finding, inventory: Inventory, locale: Locale): Subject => {
  const byId = indexes.get(inventory.entries) ?? new Map(inventory.entries.map((entry) => [entry.id, entry]));
  indexes.set(inventory.entries, byId);
  const card = inventory.footprint.cards.find(({ key }) => key === finding.cardKey);
  return {
    inventory,
    locale,
    t: translators[locale],
    details: finding.details ?? {},
    card,
    source: card?.source ?? absentSource(finding, inventory),
    entries: (finding.entryIds ?? []).flatMap((id) => byId.get(id) ?? []),
  };
};

export const quantityOf = ({ quantity, unit }: Pick<Entry, 'quantity' | 'unit'>, t: Translate): string =>
  quantity !== null && unit !== null ? formatQuantity(quantity, unit, t) : '';

/** "Plant, Mar 2026", or nothing for a total with no site. */
export const describeWhere = (entry: Entry, locale: Locale): string => {
  const dates = datesOf(entry);
  const when = dates && (dates.from === dates.to ? formatDate(dates.from, locale) : formatRange(dates, locale));
  return [entry.site, when].filter(Boolean).join(', ');
};

/** "8,430 kWh (Plant, Mar 2026)". */
export const describeBill = (entry: Entry, locale: Locale): string => {
  const where = describeWhere(entry, locale);
  return quantityOf(entry, translators[locale]) + (where && ` (${where})`);
};
