import { formatRange } from '../../calculation/dateText';
import { formatTonnes, roundingDiffers } from '../../calculation/format';
import { formatFactor, formatQuantity } from '../../calculation/workingText';
import { headingTexts, ledgerTexts, reportTexts } from '../../i18n/report';
import { summaryTexts } from '../../i18n/summary';
import { terms } from '../../i18n/terms';
import { translators, type Locale } from '../../i18n/text';
import type { FactorUse } from '../factors';
import type { Ledger, LedgerEntry, LedgerSource } from '../ledger';
import type { Report } from '../model';
import { markup, type Markup } from './markup';

const detail = (text: string): Markup | false => text !== '' && markup`<small>${text}</small>`;

const entryRow = (entry: LedgerEntry, locale: Locale): Markup => {
  const t = translators[locale];
  const { dates, factor, quality, evidence } = entry;
  const when = dates ? formatRange(dates, locale) : t(ledgerTexts.wholePeriod);
  const details = [
    entry.working,
    factor.own ? factor.citation : '',
    entry.biogenic && `${t(headingTexts.biogenic)}: ${entry.biogenic}`,
    entry.note && `${t(headingTexts.note)}: ${entry.note}`,
  ];
  return markup`<tr><td>${when}${detail(entry.site)}</td>
<td>${entry.arithmetic} <span class="quiet">[${factor.number}]</span> <span class="tag">${quality}</span>${details.map(detail)}</td>
<td>${entry.editor}${(evidence.length > 0 ? evidence : [t(ledgerTexts.noEvidence)]).map(detail)}</td></tr>`;
};

// The source and its citation are the table's head, so they repeat on each page that its entries reach.
const sourceTable = ({ card, name, category, entries }: LedgerSource, locale: Locale): Markup => {
  const t = translators[locale];
  const { source } = card;
  const published = entries.find(({ factor }) => !factor.own)?.factor;
  const result =
    source.countsTowards === 'memo'
      ? formatQuantity(card.baseQuantity, source.baseUnit, t)
      : `${formatTonnes(card.kg)} tCO₂e`;
  return markup`<table class="ledger"><colgroup><col style="width:19%"><col><col style="width:23%"></colgroup><thead>
<tr class="source"><th colspan="2">${name} <span class="quiet">· ${category}</span>${detail(published ? `[${published.number}] ${published.citation}` : '')}</th>
<th class="figure">${entries.length > 0 ? result : t(reportTexts.noValue)}${source.countsTowards !== 'scope' && detail(t(reportTexts.inNoTotal))}</th></tr>
${entries.length > 0 && markup`<tr class="labels"><th>${t(headingTexts.dates)}</th><th>${t(headingTexts.arithmetic)}</th><th>${t(headingTexts.editorAndEvidence)}</th></tr>`}
</thead><tbody>${entries.map((entry) => entryRow(entry, locale))}</tbody></table>`;
};

export const ledgerMarkup = ({ name, kg, counted, apart }: Ledger, locale: Locale): Markup => {
  const t = translators[locale];
  const sources = [...counted, ...apart];
  const result = kg === null ? t(terms.notAssessed) : `${formatTonnes(kg)} tCO₂e`;
  return markup`<h2>${t(ledgerTexts.title, { scope: name })} · ${result}</h2>
${sources.map((source) => sourceTable(source, locale))}
${roundingDiffers(counted.map(({ card }) => card.kg)) && markup`<p class="quiet">${t(summaryTexts.rounding)}</p>`}
${kg !== null && sources.length === 0 && markup`<p>${t(reportTexts.noneReported)}</p>`}`;
};

export const factorsMarkup = ({ factors, credits, locale }: Report): Markup => {
  const t = translators[locale];
  const row = ({ number, source, factor, citation, own, gases }: FactorUse): Markup =>
    markup`<tr><td>[${number}]</td><td>${t(source.name)}${detail(formatFactor(factor, source, t))}</td>
<td>${citation}${!own && detail(source.citation.note)}${detail(gases)}</td></tr>`;
  return markup`<h2>${t(ledgerTexts.factors)}</h2>
<table class="ledger"><colgroup><col style="width:7%"><col style="width:31%"><col></colgroup>
<thead><tr><th>${t(headingTexts.number)}</th><th>${t(headingTexts.factor)}</th><th>${t(headingTexts.citation)}</th></tr></thead>
<tbody>${factors.map(row)}</tbody></table><div class="whole">${credits.map((credit) => markup`<p class="quiet">${credit}</p>`)}</div>`;
};
