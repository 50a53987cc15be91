import { isCounted, type Card } from '../calculation/card';
import type { DateRange } from '../calculation/dates';
import { Exact, type DecimalString } from '../calculation/decimal';
import { formatExact } from '../calculation/format';
import type { Line } from '../calculation/line';
import { formatArithmetic, formatQuantity } from '../calculation/workingText';
import type { Scope, Source } from '../catalog/types';
import { describeWorking } from '../guidance/calculators/describe';
import { ledgerTexts } from '../i18n/report';
import { categoryTexts, terms } from '../i18n/terms';
import type { Translate } from '../i18n/text';
import type { FactorList, FactorUse } from './factors';
import type { ReportContext } from './section';

/** One result with all that an auditor needs to retrace it. */
export type LedgerEntry = {
  line: Line;
  /** Null for a total over the whole period. */
  dates: DateRange | null;
  site: string;
  arithmetic: string;
  /** The arithmetic of the biogenic CO₂, where there is any. */
  biogenic: string;
  /** How the quantity was reached, where it was not simply typed. */
  working: string;
  /** "Estimated", "Partly estimated" or nothing. */
  quality: string;
  factor: FactorUse;
  editor: string;
  evidence: string[];
  note: string;
};

export type LedgerSource = { card: Card; name: string; category: string; entries: LedgerEntry[] };

/** A scope's entries. Those of `counted` add up to `kg`, which is null when the scope was not assessed. */
export type Ledger = {
  scope: Scope;
  name: string;
  kg: DecimalString | null;
  counted: LedgerSource[];
  apart: LedgerSource[];
};

// Enough of the hash to tell one file from another of the same name.
const HASH_DIGITS = 8;

// The same order on every device, whatever order the entries arrived in.
const sortKey = ({ site, dates, line }: LedgerEntry): string => `${site}\0${dates?.from ?? ''}\0${line.entryId}`;

const biogenicOf = (line: Line, source: Source, t: Translate): string => {
  if (line.biogenicKg === '0') return '';
  // The line's own product divides exactly, whether the catalog or the entry gave the factor.
  const factor = new Exact(line.biogenicKg).dividedBy(line.baseQuantity).toFixed();
  return formatArithmetic({ ...line, factor, kg: line.biogenicKg }, source, t);
};

export const buildLedgers = ({ inventory, summary, locale, t }: ReportContext, factors: FactorList): Ledger[] => {
  const { cards } = inventory.footprint;
  const entries = new Map(inventory.entries.map((entry) => [entry.id, entry]));
  const evidence = new Map(
    inventory.documents.map(({ id, name, sha256 }) => [
      id,
      `${name || t(ledgerTexts.unnamedDocument)} (SHA-256 ${sha256.slice(0, HASH_DIGITS)})`,
    ]),
  );

  const followed = ({ follows }: Card): string => {
    const parts = cards.flatMap((other) => {
      const link = follows?.find(({ key }) => key === other.key);
      if (!link) return [];
      const ratio = link.perBaseUnit === '1' ? '' : ` × ${formatExact(link.perBaseUnit)}`;
      return `${t(other.source.name)}: ${formatQuantity(link.baseQuantity, other.source.baseUnit, t)}${ratio}`;
    });
    return parts.length > 0 ? t(ledgerTexts.follows, { sources: parts.join(' + ') }) : t(ledgerTexts.followsNothing);
  };

  const entryOf = (line: Line, card: Card): LedgerEntry => {
    const entry = entries.get(line.entryId);
    if (!entry) throw new Error(`The result names entry ${line.entryId}, which the assessment lacks`);
    const wholly = entry.working?.estimated || (line.estimatedKg !== '0' && line.estimatedKg === line.kg);
    const partly = line.estimatedKg !== '0';
    return {
      line,
      dates: entry.from && entry.to ? { from: entry.from, to: entry.to } : null,
      site: entry.site ?? '',
      arithmetic: formatArithmetic(line, card.source, t),
      biogenic: biogenicOf(line, card.source, t),
      working: card.follows ? followed(card) : (describeWorking(entry, locale) ?? ''),
      quality: wholly ? t(terms.estimated) : partly ? t(ledgerTexts.partly) : '',
      factor: factors.useOf(line, card.source),
      editor: entry.editedByName ?? t(terms.formerMember),
      evidence: entry.documentIds.map((id) => evidence.get(id) ?? t(ledgerTexts.notUploaded)),
      note: entry.note,
    };
  };

  const sourceOf = (card: Card): LedgerSource => ({
    card,
    name: t(card.source.name),
    category: t(categoryTexts[card.category]),
    entries: card.lines.map((line) => entryOf(line, card)).sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1)),
  });

  return summary.scopes.map(({ scope, name, kg }) => {
    const own = cards.filter((card) => card.source.scope === scope);
    return {
      scope,
      name,
      kg,
      counted: own.filter(isCounted).map(sourceOf),
      apart: own.filter((card) => !isCounted(card)).map(sourceOf),
    };
  });
};
