import type { WorkSheet } from 'xlsx';
import { roundingDiffers } from '../../calculation/format';
import { headingTexts, ledgerTexts, reportTexts, resultTexts } from '../../i18n/report';
import { summaryTexts } from '../../i18n/summary';
import { terms } from '../../i18n/terms';
import type { Text, Translate } from '../../i18n/text';
import { unitTexts } from '../../i18n/units';
import type { FactorUse } from '../factors';
import type { Ledger, LedgerEntry, LedgerSource } from '../ledger';
import type { Report } from '../model';
import { BLANK, figureHeading, figureText, heading, prose, sheetOf, type SheetCell, type SheetRow } from './sheet';
import { masthead, withExactKg } from './summarySheet';

/** `width` is in characters. */
type ListColumn<T> = { label: Text; width: number; figures: boolean; cell: (item: T, t: Translate) => SheetCell };

const listColumn =
  <T>(figures: boolean) =>
  (label: Text, width: number, cell: ListColumn<T>['cell']): ListColumn<T> => ({ label, width, figures, cell });

type Listed = LedgerEntry & { of: LedgerSource };
const [words, figures] = [listColumn<Listed>(false), listColumn<Listed>(true)];
const isMemo = ({ of }: Listed): boolean => of.card.source.countsTowards === 'memo';

const ENTRY_COLUMNS = [
  words(headingTexts.source, 34, ({ of }) => of.name),
  figures(headingTexts.tonnes, 20, (entry) => (isMemo(entry) ? '' : { kg: entry.line.kg })),
  figures(headingTexts.exactKg, 26, (entry) => (isMemo(entry) ? '' : figureText(entry.line.kg))),
  words(headingTexts.category, 38, ({ of }) => of.category),
  words(headingTexts.site, 18, ({ site }) => site),
  figures(headingTexts.from, 14, ({ dates }) => (dates ? { date: dates.from } : '')),
  figures(headingTexts.to, 14, ({ dates }) => (dates ? { date: dates.to } : '')),
  figures(headingTexts.quantity, 26, ({ line }) => ({ number: line.quantity })),
  words(headingTexts.unit, 18, ({ line }, t) => t(unitTexts[line.unit].symbol)),
  figures(headingTexts.toBase, 24, ({ line }) => ({ number: line.toBase })),
  figures(headingTexts.factorPerUnit, 26, ({ line }) => ({ number: line.factor })),
  words(headingTexts.arithmetic, 64, ({ arithmetic }) => arithmetic),
  words(headingTexts.estimated, 20, ({ quality }) => quality),
  words(headingTexts.working, 64, ({ working }) => working),
  words(headingTexts.biogenic, 52, ({ biogenic }) => biogenic),
  words(headingTexts.citation, 90, ({ factor }) => `[${factor.number}] ${factor.citation}`),
  words(headingTexts.editor, 22, ({ editor }) => editor),
  words(headingTexts.evidence, 44, ({ evidence }, t) => evidence.join('\n') || t(ledgerTexts.noEvidence)),
  words(headingTexts.note, 64, ({ note }) => note),
];

const about = listColumn<FactorUse>(false);

const FACTOR_COLUMNS = [
  about(headingTexts.number, 10, ({ number }) => `[${number}]`),
  about(headingTexts.source, 36, ({ source }, t) => t(source.name)),
  listColumn<FactorUse>(true)(headingTexts.factorPerUnit, 26, ({ factor }) => ({ number: factor })),
  about(headingTexts.baseUnit, 18, ({ source }, t) => t(unitTexts[source.baseUnit].symbol)),
  about(headingTexts.citation, 60, ({ citation }) => citation),
  about(headingTexts.gwpSet, 14, ({ own, source }) => (own ? '' : (source.gwpSet ?? ''))),
  about(headingTexts.gases, 44, ({ gases }) => gases),
  about(headingTexts.publisherNote, 60, ({ own, source }) => (own ? '' : source.citation.note)),
  about(headingTexts.seenIn, 60, ({ own, source }) => (own ? '' : source.citation.seenIn)),
];

// Prose runs across about one screen of a wide list.
const PROSE_COLUMNS = 5;

const headingRow = <T>(columns: ListColumn<T>[], t: Translate): SheetRow => ({
  cells: columns.map((column) => (column.figures ? figureHeading : heading)(t(column.label))),
});

const rowOf = <T>(columns: ListColumn<T>[], item: T, t: Translate): SheetRow => ({
  cells: columns.map(({ cell }) => cell(item, t)),
});

const entryRows = (of: LedgerSource, t: Translate): SheetRow[] =>
  of.entries.length > 0
    ? of.entries.map((entry) => rowOf(ENTRY_COLUMNS, { ...entry, of }, t))
    : [{ cells: [of.name, ...withExactKg(t(reportTexts.noValue)), of.category] }];

/** The rows above the total add up to it. What is in no total comes below. */
export const scopeSheet = (report: Report, { name, kg, counted, apart }: Ledger, t: Translate): WorkSheet => {
  const body =
    kg === null
      ? [prose(heading(t(terms.notAssessed))), prose(t(resultTexts.outsideMode))]
      : [
          headingRow(ENTRY_COLUMNS, t),
          ...counted.flatMap((source) => entryRows(source, t)),
          { cells: [heading(t(reportTexts.scopeTotal, { scope: name })), ...withExactKg({ kg })] },
          ...(roundingDiffers(counted.flatMap(({ card }) => card.lines.map((line) => line.kg)))
            ? [prose(t(summaryTexts.rounding))]
            : []),
          ...(apart.length > 0 ? [BLANK, prose(heading(t(reportTexts.inNoTotal)))] : []),
          ...apart.flatMap((source) => entryRows(source, t)),
        ];
  return sheetOf(
    [...masthead(report, name), BLANK, ...body],
    ENTRY_COLUMNS.map(({ width }) => width),
    PROSE_COLUMNS,
  );
};

export const factorSheet = (report: Report, t: Translate): WorkSheet =>
  sheetOf(
    [
      ...masthead(report, t(ledgerTexts.factors)),
      BLANK,
      headingRow(FACTOR_COLUMNS, t),
      ...report.factors.map((use) => rowOf(FACTOR_COLUMNS, use, t)),
      BLANK,
      ...report.credits.map(prose),
    ],
    FACTOR_COLUMNS.map(({ width }) => width),
    PROSE_COLUMNS,
  );
