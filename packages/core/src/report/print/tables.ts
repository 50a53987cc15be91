import { formatExact, formatFixed, formatTonnes } from '../../calculation/format';
import { headingTexts } from '../../i18n/report';
import type { Translate } from '../../i18n/text';
import { isAmount, type Cell, type Section, type Table } from '../section';
import { markup, type Markup } from './markup';

// A section with no more rows than this is short enough to move whole to the next page.
const UNBROKEN_ROWS = 12;
const WIDE_COLUMNS = 5;

const printed = (cell: Cell): string => {
  if (typeof cell === 'string') return cell;
  if ('kg' in cell) return formatTonnes(cell.kg);
  if ('percent' in cell) return `${formatExact(cell.percent)}%`;
  return cell.places === undefined ? formatExact(cell.number) : formatFixed(cell.number, cell.places);
};

const tableOf = ({ columns, rows, total }: Table, t: Translate): Markup => {
  // Kilograms keep a small source from reading only 0.00. A table of many columns has no room for them.
  const wide = columns.length >= WIDE_COLUMNS;
  const withKg = !wide && columns.filter(({ kind }) => kind === 'amount').length === 1;
  const cells = (row: Cell[]): Markup[] =>
    columns.map(({ kind }, index) => {
      const cell = row[index] ?? '';
      if (kind === 'text') return markup`<td class="typed">${printed(cell)}</td>`;
      if (kind === 'number' || !withKg) return markup`<td class="figure">${printed(cell)}</td>`;
      return isAmount(cell)
        ? markup`<td class="figure">${printed(cell)}</td><td class="figure quiet">${formatFixed(cell.kg, 2)}</td>`
        : markup`<td class="figure quiet" colspan="2">${printed(cell)}</td>`;
    });
  const headings = columns.map(({ heading, kind }) => [
    markup`<th class="${kind !== 'text' && 'figure'}">${heading}</th>`,
    kind === 'amount' && withKg && markup`<th class="figure">${t(headingTexts.kg)}</th>`,
  ]);
  return markup`<table class="${wide && 'wide'}"><thead><tr>${headings}</tr></thead><tbody>
${rows.map((row) => markup`<tr>${cells(row)}</tr>`)}
${!!total && markup`<tr class="total">${cells(total)}</tr>`}</tbody></table>`;
};

export const sectionMarkup = ({ title, facts, table, notes }: Section, t: Translate): Markup => {
  const factRows = facts?.map(([label, value]) => markup`<tr><th>${label}</th><td class="typed">${value}</td></tr>`);
  return markup`<section class="${(table?.rows.length ?? 0) <= UNBROKEN_ROWS && 'whole'}"><h2>${title}</h2>
${!!factRows && markup`<table class="facts">${factRows}</table>`}
${!!table && tableOf(table, t)}
${notes.map((note) => markup`<p class="${!!table && 'quiet'}">${note}</p>`)}</section>`;
};
