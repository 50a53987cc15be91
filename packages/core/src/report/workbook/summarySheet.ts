import type { WorkSheet } from 'xlsx';
import { headingTexts, reportTexts } from '../../i18n/report';
import type { Translate } from '../../i18n/text';
import type { Report } from '../model';
import { isAmount, type Cell, type Section, type Table } from '../section';
import { BLANK, figureHeading, figureText, heading, prose, sheetOf, type SheetCell, type SheetRow } from './sheet';

/** A cell holds only 15 digits, so every amount has its exact kilograms beside it, as text. */
export const withExactKg = (cell: Cell): SheetCell[] =>
  isAmount(cell) ? [cell, figureText(cell.kg)] : [typeof cell === 'string' ? figureText(cell) : cell, ''];

/** Every sheet says whose it is and whether it is a draft, as one may be passed on alone. */
export const masthead = (report: Report, subject: string): SheetRow[] => [
  prose(heading(`${subject}: ${report.title}`)),
  prose(`${report.organization} · ${report.coverage}`),
  prose(report.status),
];

const tableRows = ({ columns, rows, total }: Table, t: Translate): SheetRow[] => {
  const spans = columns[columns.length - 1]?.kind === 'text';
  const spread = (row: Cell[]): SheetCell[] =>
    row.flatMap((cell, index) => {
      const kind = columns[index]?.kind;
      if (kind === 'amount') return withExactKg(cell);
      return kind === 'number' && typeof cell === 'string' ? figureText(cell) : cell;
    });
  const labels = columns.flatMap(({ heading: label, kind }) => {
    if (kind === 'text') return heading(label);
    return (kind === 'amount' ? [label, t(headingTexts.exactKg)] : [label]).map(figureHeading);
  });
  const [totalLabel, ...totals] = spread(total ?? []);
  return [
    { cells: labels, spans },
    ...rows.map((row) => ({ cells: spread(row), spans })),
    ...(typeof totalLabel === 'string' ? [{ cells: [heading(totalLabel), ...totals] }] : []),
  ];
};

const sectionRows = ({ title, facts = [], table, notes }: Section, t: Translate): SheetRow[] => [
  BLANK,
  prose(heading(title)),
  ...facts.map((cells) => ({ cells, spans: true })),
  ...(table ? tableRows(table, t) : []),
  ...notes.map(prose),
];

export const summarySheet = (report: Report, t: Translate): WorkSheet =>
  sheetOf(
    [
      ...masthead(report, t(reportTexts.name)),
      prose(t(reportTexts.assurance)),
      ...report.sections.flatMap((section) => sectionRows(section, t)),
    ],
    [46, 20, 24, 20, 24, 40, 24],
  );
