import { rangeOf } from '../../calculation/dates';
import { formatRange } from '../../calculation/dateText';
import type { DecimalString } from '../../calculation/decimal';
import { formatTonnes } from '../../calculation/format';
import { isFullYear } from '../../contract/periods';
import { formatChange, type Change } from '../../guidance/change';
import { DEFAULT_CUT_PERCENT, savedKg } from '../../guidance/reductions';
import { progressTexts, reportTexts } from '../../i18n/report';
import { categoryTexts, scopeModeTexts } from '../../i18n/terms';
import type { Translate } from '../../i18n/text';
import { columnsOf, present, type Cell, type ReportContext, type Section } from '../section';

const comparison = (title: string, change: Change, t: Translate): Section => {
  const amount = (kg: DecimalString | null): Cell => (kg === null ? t(reportTexts.excluded) : { kg });
  const scopes = t(scopeModeTexts[change.scopes.includes(3) ? '123' : '12']);
  return {
    title,
    table: {
      columns: columnsOf(t, { source: 'text', earlier: 'amount', now: 'amount', change: 'amount' }),
      rows: change.sources.map(({ name, category, beforeKg, afterKg, deltaKg }) => [
        category ? `${t(name)} (${t(categoryTexts[category])})` : t(name),
        ...[beforeKg, afterKg, deltaKg].map(amount),
      ]),
      total: [t(reportTexts.total), ...[change.beforeKg, change.afterKg, change.deltaKg].map(amount)],
    },
    notes: present([
      change.percent && t(progressTexts.changeOn, { scopes, change: formatChange(change.percent) }),
      change.caveats.map((caveat) => t(caveat)).join(' '),
    ]),
  };
};

const baseYearSection = ({ inventory: { assessment, baseYear }, summary, locale, t }: ReportContext): Section => {
  const title = t(progressTexts.baseYear);
  if (!baseYear) {
    return { title, notes: [t(isFullYear(assessment) ? progressTexts.ownBaseYear : progressTexts.noBaseYear)] };
  }
  const period = formatRange(rangeOf(baseYear), locale);
  const section = summary.baseYearChange
    ? comparison(t(progressTexts.againstBaseYear, { period }), summary.baseYearChange, t)
    : { title, notes: [t(progressTexts.notAFullYear, { period, tonnes: formatTonnes(baseYear.totalKg) })] };
  return { ...section, notes: [...section.notes, t(progressTexts.baseYearRule)] };
};

/** The base year, and the last comparable period where that is another. */
export const changeSections = (context: ReportContext): Section[] => {
  const { summary, locale, t } = context;
  const { change, baseYearChange } = summary;
  if (!change || change.earlier.id === baseYearChange?.earlier.id) return [baseYearSection(context)];
  const period = formatRange(rangeOf(change.earlier), locale);
  return [baseYearSection(context), comparison(t(progressTexts.againstPrevious, { period }), change, t)];
};

export const cutsSection = ({ summary: { reductions }, t }: ReportContext): Section[] => {
  if (reductions.length === 0) return [];
  const columns = columnsOf(t, { source: 'text', saving: 'amount', actions: 'text' });
  const rows = reductions.map(({ card, actions }) => [
    t(card.source.name),
    { kg: savedKg(card, DEFAULT_CUT_PERCENT) },
    actions.map((action) => `• ${t(action)}`).join('\n'),
  ]);
  return [
    {
      title: t(progressTexts.cuts),
      table: { columns, rows },
      notes: [t(progressTexts.cutsNote, { percent: DEFAULT_CUT_PERCENT })],
    },
  ];
};
