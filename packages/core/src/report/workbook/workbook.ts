import type { WorkSheet } from 'xlsx';
import { headingTexts, ledgerTexts, reportTexts, resultTexts } from '../../i18n/report';
import { terms } from '../../i18n/terms';
import { translators, type Translate } from '../../i18n/text';
import { unitTexts } from '../../i18n/units';
import type { Ledger, LedgerSource } from '../ledger';
import type { Report } from '../model';
import { isAmount, type Cell, type Section, type Table } from '../section';
import { BLANK, headings, prose, sheetOf, type SheetCell, type SheetRow } from './sheet';
import { withStyles } from './styles';
import { utils, write } from './xlsx';

/** A cell holds only 15 digits, so every amount has its exact kilograms beside it, as text. */
const withExactKg = (cell: Cell): Cell[] => [cell, isAmount(cell) ? cell.kg : ''];

const masthead = (report: Report, subject: string): SheetRow[] => [
  prose({ heading: `${subject}: ${report.title}` }),
  prose(`${report.organization} · ${report.coverage}`),
  prose(report.status),
];

const tableRows = ({ columns, rows, total }: Table, t: Translate): SheetRow[] => {
  const spans = columns[columns.length - 1]?.kind === 'text';
  const spread = (row: Cell[]): Cell[] =>
    row.flatMap((cell, index) => (columns[index]?.kind === 'amount' ? withExactKg(cell) : [cell]));
  const labels = columns.flatMap(({ heading, kind }) =>
    kind === 'amount' ? [heading, t(headingTexts.exactKg)] : heading,
  );
  const [totalLabel, ...totals] = spread(total ?? []);
  return [
    { ...headings(labels), spans },
    ...rows.map((row) => ({ cells: spread(row), spans })),
    ...(typeof totalLabel === 'string' ? [{ cells: [{ heading: totalLabel }, ...totals] }] : []),
  ];
};

const sectionRows = ({ title, facts = [], table, notes }: Section, t: Translate): SheetRow[] => [
  BLANK,
  prose({ heading: title }),
  ...facts.map((cells) => ({ cells, spans: true })),
  ...(table ? tableRows(table, t) : []),
  ...notes.map(prose),
];

const summarySheet = (report: Report, t: Translate): WorkSheet =>
  sheetOf(
    [
      ...masthead(report, t(reportTexts.name)),
      prose(t(reportTexts.assurance)),
      ...report.sections.flatMap((section) => sectionRows(section, t)),
    ],
    [46, 22, 26, 20, 26, 20, 26],
  );

const ENTRY_COLUMNS = [
  ['source', 34],
  ['tonnes', 20],
  ['exactKg', 26],
  ['category', 30],
  ['site', 18],
  ['from', 12],
  ['to', 12],
  ['quantity', 24],
  ['unit', 16],
  ['toBase', 20],
  ['factorPerUnit', 22],
  ['arithmetic', 58],
  ['estimated', 16],
  ['working', 58],
  ['citation', 80],
  ['editor', 22],
  ['evidence', 36],
  ['note', 58],
] as const;

const entryRows = ({ card, name, category, entries }: LedgerSource, t: Translate): SheetRow[] => {
  if (entries.length === 0) return [{ cells: [name, t(reportTexts.noValue), '', category] }];
  return entries.map(({ line, dates, factor, ...entry }) => {
    const memo = card.source.countsTowards === 'memo';
    const cells: Record<(typeof ENTRY_COLUMNS)[number][0], SheetCell> = {
      source: name,
      tonnes: memo ? '' : { kg: line.kg },
      exactKg: memo ? '' : line.kg,
      category,
      site: entry.site,
      from: dates ? { date: dates.from } : '',
      to: dates ? { date: dates.to } : '',
      quantity: { number: line.quantity },
      unit: t(unitTexts[line.unit].symbol),
      toBase: { number: line.toBase },
      factorPerUnit: { number: line.factor },
      arithmetic: entry.arithmetic,
      estimated: entry.quality,
      working: entry.working,
      citation: `[${factor.number}] ${factor.citation}`,
      editor: entry.editor,
      evidence: entry.evidence.join('\n'),
      note: entry.note,
    };
    return { cells: ENTRY_COLUMNS.map(([column]) => cells[column]) };
  });
};

const PROSE_COLUMNS = 4;

const scopeSheet = (report: Report, { name, kg, counted, apart }: Ledger, t: Translate): WorkSheet => {
  const body =
    kg === null
      ? [prose({ heading: t(terms.notAssessed) }), prose(t(resultTexts.outsideMode))]
      : [
          headings(ENTRY_COLUMNS.map(([column]) => t(headingTexts[column]))),
          ...counted.flatMap((source) => entryRows(source, t)),
          { cells: [{ heading: t(reportTexts.scopeTotal, { scope: name }) }, ...withExactKg({ kg })] },
          ...(apart.length > 0 ? [BLANK, prose({ heading: t(reportTexts.inNoTotal) })] : []),
          ...apart.flatMap((source) => entryRows(source, t)),
        ];
  const widths = ENTRY_COLUMNS.map(([, width]) => width);
  return sheetOf([...masthead(report, name), BLANK, ...body], widths, PROSE_COLUMNS);
};

const factorSheet = (report: Report, t: Translate): WorkSheet => {
  const { number, source, factorPerUnit, baseUnit, gwpSet, citation, publisherNote, seenIn } = headingTexts;
  const rows = report.factors.map((use): SheetRow => {
    const catalog = use.own ? null : use.source;
    return {
      cells: [
        `[${use.number}]`,
        t(use.source.name),
        { number: use.factor },
        t(unitTexts[use.source.baseUnit].symbol),
        use.citation,
        catalog?.gwpSet ?? '',
        catalog?.citation.note ?? '',
        catalog?.citation.seenIn ?? '',
      ],
    };
  });
  return sheetOf(
    [
      ...masthead(report, t(ledgerTexts.factors)),
      BLANK,
      headings(
        [number, source, factorPerUnit, baseUnit, citation, gwpSet, publisherNote, seenIn].map((text) => t(text)),
      ),
      ...rows,
      BLANK,
      ...report.credits.map(prose),
    ],
    [8, 36, 22, 16, 60, 12, 60, 60],
    PROSE_COLUMNS + 1,
  );
};

/** The report as an .xlsx file: a summary, a sheet for each scope, and the factors. Sheet names hold no user's text. */
export const reportWorkbook = (report: Report): Uint8Array => {
  const t = translators[report.locale];
  const book = utils.book_new();
  utils.book_append_sheet(book, summarySheet(report, t), t(ledgerTexts.summarySheet));
  for (const ledger of report.ledgers) utils.book_append_sheet(book, scopeSheet(report, ledger, t), ledger.name);
  utils.book_append_sheet(book, factorSheet(report, t), t(ledgerTexts.factorSheet));
  return withStyles(new Uint8Array(write(book, { bookType: 'xlsx', type: 'array', bookSST: true })));
};
