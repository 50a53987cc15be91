import { sum, type DecimalString } from '../calculation/decimal';
import { roundingDiffers } from '../calculation/format';
import type { Inventory } from '../contract/assessments';
import { headingTexts } from '../i18n/report';
import type { Locale, Translate } from '../i18n/text';
import type { Summary } from './summary';

/** What each part of the report is built from. */
export type ReportContext = { inventory: Inventory; summary: Summary; locale: Locale; t: Translate };

/** Emissions. Each layout shows tonnes, with the kilograms beside them. */
export type Amount = { kg: DecimalString };

/** A figure stays an exact decimal until a layout prints it. Without `places`, every digit shows. */
export type Cell = string | Amount | { percent: DecimalString } | { number: DecimalString; places?: number };

/** The kind aligns a column. Any column may hold words, such as "Not assessed" in place of an amount. */
export type Column = { heading: string; kind: 'text' | 'number' | 'amount' };

export type Table = { columns: Column[]; rows: Cell[][]; total?: Cell[] };

/** One part of the report, already in its language. */
export type Section = { title: string; facts?: [label: string, value: string][]; table?: Table; notes: string[] };

/** Columns in the order given, each named by its key in `headingTexts`. */
export const columnsOf = (t: Translate, kinds: Partial<Record<keyof typeof headingTexts, Column['kind']>>): Column[] =>
  Object.entries(kinds).map(([key, kind]) => ({ heading: t(headingTexts[key as keyof typeof kinds]), kind }));

export const isAmount = (cell: Cell): cell is Amount => typeof cell === 'object' && 'kg' in cell;

const isPercent = (cell: Cell): cell is { percent: DecimalString } => typeof cell === 'object' && 'percent' in cell;

/** The notes that apply. */
export const present = (notes: (string | null | false)[]): string[] => notes.filter((note): note is string => !!note);

/** Whether any column, as it is shown, fails to add up to its total. */
export const roundsApart = ({ rows, total = [] }: Table): boolean =>
  total.some((whole, column) => {
    const parts = rows.map((row) => row[column] ?? '');
    if (isAmount(whole)) return roundingDiffers(parts.filter(isAmount).map(({ kg }) => kg));
    return isPercent(whole) && !sum(parts.filter(isPercent).map(({ percent }) => percent)).equals(whole.percent);
  });
