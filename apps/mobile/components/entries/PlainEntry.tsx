import { formatDate } from '@footprint/core/calculation/dateText';
import { LIMITS } from '@footprint/core/contract/limits';
import { describeWorking } from '@footprint/core/guidance/calculators/describe';
import { plainEntry } from '@footprint/core/guidance/cardEntries';
import { isRefrigerant } from '@footprint/core/guidance/sourceTraits';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import type { UnitId } from '@footprint/core/i18n/units';
import { useCallback, useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import type { EntryPatch } from '@/store/edits';
import { useHoldEntry } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';
import { attempt, writeEntry } from './cardEdits';
import { currentEntries, type CardView } from './cardView';
import { QuantityField } from './QuantityField';
import type { Open } from './tools';

type Props = { view: CardView; open: Open };

/** A card with one entry: the quantity for the whole period, its unit and a note. */
export const PlainEntry = ({ view: { at, card, entries, frame }, open }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const { source } = card;
  const entry = plainEntry(entries);
  const unit = entry?.unit ?? source.allowedUnits[0].unit;
  const [writingNote, setWritingNote] = useState(false);
  useHoldEntry(at.assessmentId, entry?.id, writingNote);

  const write = useCallback(
    (patch: EntryPatch) => attempt(t, () => writeEntry(at, source, plainEntry(currentEntries(at)), patch)),
    [t, at, source],
  );
  const setUnit = useCallback((chosen: UnitId) => write({ unit: chosen, working: null }), [write]);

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
        <Notice icon="calculator" title={entry.working?.estimated ? t(terms.estimated) : undefined} message={working}>
          {!frame.locked && (
            <TextLink
              label={t(entryTexts.changeWorking)}
              onPress={() => open({ cardKey: at.cardKey, entryId: entry.id })}
            />
          )}
        </Notice>
      )}
      {(!frame.locked || !!entry?.note) && (
        <TextField
          hideLabel
          icon="note"
          label={t(entryTexts.note)}
          placeholder={t(entryTexts.note)}
          maxLength={LIMITS.noteCharacters}
          readOnly={frame.locked}
          value={entry?.note ?? ''}
          onChangeText={(note) => write({ note })}
          onFocus={() => setWritingNote(true)}
          onBlur={() => setWritingNote(false)}
        />
      )}
    </Column>
  );
};
