import { formatDate } from '@footprint/core/calculation/dateText';
import { describeWorking } from '@footprint/core/guidance/calculators/describe';
import { hasContent, plainEntry } from '@footprint/core/guidance/cardEntries';
import { isRefrigerant } from '@footprint/core/guidance/sourceTraits';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import type { UnitId } from '@footprint/core/i18n/units';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { EntryDocuments } from '@/components/documents/EntryDocuments';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { EntryPatch } from '@/store/edits';
import { useLocale, useTranslate } from '@/store/language';
import { attempt, writeEntry } from './cardEdits';
import { currentEntries, type CardView } from './cardView';
import { NoteField } from './NoteField';
import { OpensEntry } from './OpensEntry';
import { QuantityField } from './QuantityField';
import type { Open } from './tools';

type Props = { view: CardView; open: Open; /** Drawn between the quantity and the note. */ children: ReactNode };

/** A card with one entry: the quantity for the whole period, its unit and a note. */
export const PlainEntry = ({ view: { at, card, entries, frame }, open, children }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const { source } = card;
  const entry = plainEntry(entries);
  const unit = entry?.unit ?? source.allowedUnits[0].unit;

  const write = useCallback(
    (patch: EntryPatch) => attempt(t, () => writeEntry(at, source, plainEntry(currentEntries(at)), patch)),
    [t, at, source],
  );
  const setUnit = useCallback((chosen: UnitId) => write({ unit: chosen, working: null }), [write]);

  const setNote = useCallback((note: string) => write({ note }), [write]);

  const dates = { from: formatDate(frame.periodStart, locale), to: formatDate(frame.periodEnd, locale) };
  const label = isRefrigerant(source) ? t(entryTexts.addedIn, dates) : t(entryTexts.totalFor, dates);
  const working = entry && describeWorking(entry, locale);
  return (
    <Column gap="sm">
      <QuantityField
        source={source}
        label={entry?.site ? `${entry.site} · ${label}` : label}
        hint={isRefrigerant(source) ? t(entryTexts.addedHint) : undefined}
        quantity={entry?.quantity ?? null}
        unit={unit}
        // Text that cannot be read saves a blank, so that the figure before it stops counting.
        onQuantity={(quantity) => write({ quantity, unit, working: null })}
        onUnit={setUnit}
        readOnly={frame.locked}
      />
      {!!working && (
        <OpensEntry locked={frame.locked} onPress={() => open({ cardKey: at.cardKey, entryId: entry.id })}>
          <Icon name="calculator" tone="accent" />
          <Txt variant="caption" grow>
            {entry.working?.estimated && <Txt variant="caption" tone="warning">{`${t(terms.estimated)}: `}</Txt>}
            {working}
          </Txt>
        </OpensEntry>
      )}
      {children}
      {(!frame.locked || !!entry?.note) && (
        <NoteField at={at} entryId={entry?.id} note={entry?.note ?? ''} readOnly={frame.locked} onChange={setNote} />
      )}
      {entry && hasContent(entry) && <EntryDocuments assessmentId={at.assessmentId} entryId={entry.id} />}
    </Column>
  );
};
