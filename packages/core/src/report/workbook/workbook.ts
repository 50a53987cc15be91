import { ledgerTexts } from '../../i18n/report';
import { translators } from '../../i18n/text';
import type { Report } from '../model';
import { factorSheet, scopeSheet } from './lists';
import { withStyles } from './styles';
import { summarySheet } from './summarySheet';
import { utils, write } from './xlsx';

/** The report as an .xlsx file: a summary, a sheet for each scope, and the factors. Sheet names hold no user's text. */
export const reportWorkbook = (report: Report): Uint8Array => {
  const t = translators[report.locale];
  const book = utils.book_new();
  utils.book_append_sheet(book, summarySheet(report, t), t(ledgerTexts.summarySheet));
  for (const ledger of report.ledgers) utils.book_append_sheet(book, scopeSheet(report, ledger, t), ledger.name);
  utils.book_append_sheet(book, factorSheet(report, t), t(ledgerTexts.factorSheet));
  return withStyles(new Uint8Array(write(book, { bookType: 'xlsx', type: 'array', bookSST: true })));
};
