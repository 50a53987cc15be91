import { reportTexts } from '../../i18n/report';
import { translators } from '../../i18n/text';
import type { Report } from '../model';
import { present } from '../section';
import { coverMarkup } from './cover';
import { factorsMarkup, ledgerMarkup } from './ledger';
import { markup } from './markup';
import { styleSheet, type PrintFonts } from './styles';
import { sectionMarkup } from './tables';

/** The report as one A4 document that needs nothing else: no script, and no file or address to load. */
export const reportHtml = (report: Report, fonts: PrintFonts): string => {
  const { locale, summary } = report;
  const t = translators[locale];
  const draft = summary.draft && t(reportTexts.draft);
  const footer = present([draft, t(reportTexts.name), t(reportTexts.notVerified)]).join(' · ');
  return markup`<!doctype html><html lang="${locale}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${report.name}</title><style>${styleSheet(fonts, footer)}</style></head><body>
${draft && markup`<div class="watermark" aria-hidden="true">${draft}</div>`}
${coverMarkup(report, t)}
<div class="fresh">${report.sections.map((section) => sectionMarkup(section, t))}</div>
<div class="fresh">${report.ledgers.map((ledger) => ledgerMarkup(ledger, locale))}</div>
${report.factors.length > 0 && factorsMarkup(report)}</body></html>`.html;
};
