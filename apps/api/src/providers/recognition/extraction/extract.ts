import type { IsoDate } from '@footprint/core/calculation/dates';
import { decimalProblem, QUANTITY } from '@footprint/core/calculation/numbers';
import type { Scan } from '@footprint/core/contract/documents';
import type { UnitId } from '@footprint/core/i18n/units';
import { datesIn } from './dates';
import { figuresOf, type Figure } from './figures';
import { quantityIn, type Claim } from './quantity';
import { textOf, type Row } from './rows';
import { tidy, valuesIn } from './values';
import { isLiquidFuel, KINDS, unitWithin, type BillKind } from './vocabulary';

const MOST_ROWS = 200;
const MOST_FIGURES = 400;
const MOST_CHARACTERS = 10_000;

/** The kind that the user is entering, if the page mentions it at all; else the one that most lines mention. */
const kindOf = (lines: string[], expected: BillKind | null): BillKind => {
  const mentions = (kind: BillKind): number => lines.filter(KINDS[kind]).length;
  if (expected && mentions(expected) > 0) return expected;
  const [likeliest] = (Object.keys(KINDS) as BillKind[]).sort((a, b) => mentions(b) - mentions(a));
  return likeliest && mentions(likeliest) > 0 ? likeliest : (expected ?? 'fuel');
};

const unitOf = (
  { figure, amount, proof }: Claim,
  figures: Figure[],
  kind: BillKind,
  lines: string[],
): UnitId | null => {
  const units = [figure, ...figures.filter((other) => other.amount.equals(amount))].map(({ unit }) => unit);
  const printed = units.find((unit) => unit && unit !== 'units') as UnitId | undefined;
  if (proof === 'meter_in_litres') return printed === 'm3' ? null : 'L';
  if (printed) return printed;
  if (kind === 'electricity') return 'kWh';
  const elsewhere = new Set(lines.map(unitWithin));
  // Litres on a water bill come in thousands, and mistaking them is a thousandfold error.
  if (kind === 'water')
    return elsewhere.has('L') || (amount.greaterThan(0) && amount.modulo(1000).isZero()) ? null : 'm3';
  if (elsewhere.has('L') !== elsewhere.has('kg')) return elsewhere.has('L') ? 'L' : 'kg';
  return lines.some(isLiquidFuel) && !elsewhere.has('kg') ? 'L' : null;
};

/** Reads one page of a bill. Whatever is in doubt is null. */
export const extract = (page: Row[], expected: BillKind | null, today: IsoDate): Scan => {
  const rows = page.slice(0, MOST_ROWS);
  const text = textOf(rows).slice(0, MOST_CHARACTERS);
  const lines = text.split('\n').map(tidy);
  const kind = kindOf(lines, expected);
  const values = valuesIn(rows);
  const figures = figuresOf(values, kind);
  const claim = figures.length > MOST_FIGURES ? null : quantityIn(figures, kind);
  const usable = claim && !decimalProblem(claim.amount.toFixed(), QUANTITY);
  return {
    quantity: usable ? claim.amount.toFixed() : null,
    unit: usable ? unitOf(claim, figures, kind, lines) : null,
    ...datesIn(values, today),
    // PostgreSQL refuses NUL, which a PDF gives for a glyph with no character.
    text: text.replace(/\0|\p{Surrogate}/gu, ''),
  };
};
