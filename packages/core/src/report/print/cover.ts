import { rangeOf } from '../../calculation/dates';
import { formatRange } from '../../calculation/dateText';
import { percentOf, sum, type DecimalString } from '../../calculation/decimal';
import { formatTonnes } from '../../calculation/format';
import { formatChange } from '../../guidance/change';
import { headingTexts, progressTexts, reportTexts, resultTexts, scopeMeaningTexts } from '../../i18n/report';
import { terms } from '../../i18n/terms';
import type { Translate } from '../../i18n/text';
import type { Report } from '../model';
import { placeOf } from '../sections/totals';
import type { Summary } from '../summary';
import { markup, type Markup } from './markup';
import { SCOPE_INKS } from './styles';

const LARGEST = 5;
// A circle of this radius is 100 long, so a share in percent is the length of its arc.
const RADIUS = 15.915;

const donut = ({ scopes }: Summary, t: Translate): Markup => {
  const ring = (ink: string, length: number, start: number): Markup =>
    markup`<circle r="${RADIUS}" fill="none" stroke="${ink}" stroke-width="7" stroke-dasharray="${length} 100" transform="rotate(${start * 3.6 - 90})"/>`;
  let drawn = 0;
  const arcs = scopes.map(({ scope, percent }) => {
    drawn += Number(percent);
    return ring(SCOPE_INKS[scope], Number(percent), drawn - Number(percent));
  });
  return markup`<svg viewBox="-20 -20 40 40" role="img" aria-label="${t(resultTexts.byScope)}">${ring('#eef4f1', 100, 0)}${arcs}</svg>`;
};

const figures = (kg: DecimalString, percent: DecimalString): Markup =>
  markup`<td class="figure"><b>${formatTonnes(kg)}</b></td><td class="figure quiet">${percent}%</td>`;

const legend = ({ scopes }: Summary, t: Translate): Markup[] =>
  scopes.map(
    ({ scope, name, kg, percent }) => markup`<tr>
<td><span class="dot" style="background:${SCOPE_INKS[scope]}"></span><b>${name}</b> ${t(scopeMeaningTexts[scope])}</td>
${kg && percent ? figures(kg, percent) : markup`<td class="figure quiet" colspan="2">${t(terms.notAssessed)}</td>`}</tr>`,
  );

const tiles = ({ perPersonKg, estimatedPercent, change }: Summary, { locale }: Report, t: Translate): Markup[] => {
  const tile = (label: string, value: string): Markup => markup`<div><small>${label}</small><b>${value}</b></div>`;
  const always = [
    tile(t(resultTexts.perPerson), `${formatTonnes(perPersonKg)} tCO₂e`),
    tile(t(resultTexts.fromEstimates), `${estimatedPercent}%`),
  ];
  if (!change?.percent) return always;
  const period = formatRange(rangeOf(change.earlier), locale);
  const label = t(change.scopes.length === 3 ? reportTexts.against : reportTexts.againstOnTwo, { period });
  return [...always, tile(label, formatChange(change.percent))];
};

const largestSources = ({ sources, totalKg }: Summary, t: Translate): Markup => {
  const rows = sources.slice(0, LARGEST).map(
    ({ card, name, percent }) => markup`<tr><td>${name}</td><td class="quiet">${placeOf(card, t)}</td>
<td class="bar"><div style="width:${percentOf(card.kg, sources[0]?.card.kg ?? '0')}%;background:${SCOPE_INKS[card.source.scope]}"></div></td>
${figures(card.kg, percent)}</tr>`,
  );
  const others = sources.slice(LARGEST);
  const othersKg = sum(others.map(({ card }) => card.kg)).toFixed();
  return markup`<h2>${t(reportTexts.largestSources)}</h2><table class="ranking">
<thead><tr><th colspan="3">${t(headingTexts.source)}</th><th class="figure">tCO₂e</th><th class="figure">${t(headingTexts.share)}</th></tr></thead>${rows}
${others.length > 0 && markup`<tr><td colspan="3">${t(reportTexts.otherSources, { count: others.length })}</td>${figures(othersKg, percentOf(othersKg, totalKg, 1))}</tr>`}</table>`;
};

const firstSteps = ({ reductions }: Summary, t: Translate): Markup =>
  markup`<h2>${t(progressTexts.cuts)}</h2>${reductions.map(
    ({ card, actions: [first] }) => markup`<p><b>${t(card.source.name)}:</b> ${!!first && t(first)}</p>`,
  )}`;

/** The page that a manager reads alone. */
export const coverMarkup = (report: Report, t: Translate): Markup => {
  const { summary } = report;
  const beside = summary.beside.map(({ name, kg }) => `${name} ${formatTonnes(kg)} ${t(terms.tonnes)}`).join(' · ');
  return markup`<header class="masthead"><p class="kicker">${t(reportTexts.name)}</p>
<h1 class="typed">${report.organization}</h1><p class="subtitle typed">${report.title}</p><p class="quiet">${report.coverage}</p></header>
<div class="hero">${donut(summary, t)}<div><div class="quiet">${t(reportTexts.totalFootprint)}</div>
<div class="grand">${formatTonnes(summary.totalKg)} <span>tCO₂e</span></div><table class="ranking">${legend(summary, t)}</table>
<small>${t(reportTexts.unitMeaning)} ${summary.scopesNote}</small></div></div>
<p class="headline">${summary.headline}</p><div class="tiles">${tiles(summary, report, t)}</div>
${summary.sources.length > 0 && largestSources(summary, t)}
${beside !== '' && markup`<p class="quiet">${t(reportTexts.inNoTotal)}: ${beside}</p>`}
${summary.reductions.length > 0 && firstSteps(summary, t)}
<div class="notice whole"><p class="typed ${summary.draft && 'draft'}">${report.status}</p><p>${t(reportTexts.assurance)}</p></div>`;
};
