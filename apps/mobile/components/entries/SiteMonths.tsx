import type { IsoMonth } from '@footprint/core/calculation/dates';
import type { Entry } from '@footprint/core/contract/entries';
import { hasContent, lastEdited, monthCells } from '@footprint/core/guidance/cardEntries';
import { isTotal, siteKey } from '@footprint/core/guidance/coverage';
import { commonTexts } from '@footprint/core/i18n/common';
import { monthTexts } from '@footprint/core/i18n/stepEntry';
import type { UnitId } from '@footprint/core/i18n/units';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslate } from '@/store/language';
import { attempt, writeMonths, patchEntries, type MonthQuantity } from './cardEdits';
import { currentEntries, type CardView } from './cardView';
import { CoverageStrip } from './CoverageStrip';
import { GridTools } from './GridTools';
import { MonthField } from './MonthField';
import { PasteSheet } from './PasteSheet';
import type { Open } from './tools';
import { quantityOf } from './wording';

type Props = { view: CardView; site: string | null; open: Open; onDone: () => void };

const atSite = (entries: readonly Entry[], site: string | null): Entry[] => {
  const key = siteKey(site);
  return entries.filter((entry) => entry.site === site || siteKey(entry.site) === key);
};

/** A field for each month. Each is saved as it is typed. */
export const SiteMonths = ({ view: { at, card, entries: all, frame }, site, open, onDone }: Props): ReactElement => {
  const t = useTranslate();
  const { source } = card;
  const entries = atSite(all, site);
  const cells = monthCells(entries, frame);
  const [unit, setUnit] = useState(
    () => (entries.find(hasContent) ?? lastEdited(all))?.unit ?? source.allowedUnits[0].unit,
  );
  const [pasting, setPasting] = useState<{ text: string; startAt?: IsoMonth } | null>(null);

  const type = useCallback(
    (month: MonthQuantity, typedIn: UnitId) => attempt(t, () => writeMonths(at, source, site, typedIn, [month])),
    [t, at, source, site],
  );
  const paste = useCallback((text: string, startAt?: IsoMonth) => setPasting({ text, startAt }), []);
  const openEntry = useCallback((entryId: string) => open({ cardKey: at.cardKey, entryId }), [open, at]);
  // As on a plain card, choosing a unit says what the typed figures meant.
  const changeUnit = useCallback(
    (chosen: UnitId) => {
      const months = monthCells(atSite(currentEntries(at), site), frame).flatMap(({ entry }) => entry ?? []);
      const typed = months.filter((entry) => entry.unit === unit && !entry.working);
      if (attempt(t, () => patchEntries(at, typed, { unit: chosen }))) setUnit(chosen);
    },
    [t, at, site, frame, unit],
  );

  const done = useMemo(
    () => <Button variant="secondary" icon="check" label={t(monthTexts.done)} onPress={onDone} />,
    [t, onDone],
  );

  const totals = entries.filter(isTotal);
  const clearTotals = (): boolean =>
    attempt(t, () => patchEntries(at, totals, { quantity: null, working: null, paidThb: null }));
  if (totals.length > 0) {
    const quantity = totals.map((total) => quantityOf(total, t)).join(' + ');
    return (
      <>
        <Notice tone="warning" message={t(monthTexts.hasTotal, { quantity })}>
          <TextLink label={t(monthTexts.replaceTotal)} onPress={clearTotals} />
        </Notice>
        <Button variant="secondary" label={t(commonTexts.cancel)} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <CoverageStrip source={source} entries={entries} period={frame} />
      <GridTools source={source} unit={unit} onUnit={changeUnit} onPaste={paste} />
      <Row wrap top>
        {cells.map((cell) => (
          <MonthField key={cell.month} {...cell} unit={unit} onType={type} onPaste={paste} onOpen={openEntry} />
        ))}
      </Row>
      {done}
      {pasting && (
        <PasteSheet
          {...pasting}
          cells={cells}
          period={frame}
          unit={unit}
          onFill={(months) => attempt(t, () => writeMonths(at, source, site, unit, months)) && setPasting(null)}
          onClose={() => setPasting(null)}
        />
      )}
    </>
  );
};
