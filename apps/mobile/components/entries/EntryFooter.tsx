import { cardKey } from '@footprint/core/calculation/card';
import { sourceOf } from '@footprint/core/calculation/footprint';
import { formatKg } from '@footprint/core/calculation/format';
import { calculateLine } from '@footprint/core/calculation/line';
import { sourcesFor } from '@footprint/core/catalog/catalog';
import type { Entry } from '@footprint/core/contract/entries';
import { rivalsOf } from '@footprint/core/guidance/calculators/estimates';
import { sharedOwnFactor } from '@footprint/core/guidance/cardEntries';
import { commonTexts } from '@footprint/core/i18n/common';
import { billTexts } from '@footprint/core/i18n/stepEntry';
import { unitTexts } from '@footprint/core/i18n/units';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { notify } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { attempt, writeEntry, removeEntries, addAmounts } from './cardEdits';
import { currentEntries, type CardView } from './cardView';
import { RivalQuestion } from './RivalQuestion';
import type { Draft, EntryForm } from './useEntryForm';
import { quantityOf } from './wording';

type Props = {
  view: CardView;
  entry: Entry | undefined;
  form: EntryForm;
  problem: string | undefined;
  onRefused: () => void;
  onSaved: () => void;
};

/** The sheet's result and its Save, which first asks what to do with anything that the entry would double. */
export const EntryFooter = ({
  view,
  entry,
  form: { draft, amounts },
  problem,
  onRefused,
  onSaved,
}: Props): ReactElement => {
  const t = useTranslate();

  const [askedAbout, setAskedAbout] = useState<Draft | null>(null);
  const { at, card, frame } = view;
  const [amount] = amounts;
  const source =
    amount && amount.factorId !== card.source.id ? sourceOf(sourcesFor(frame), amount.factorId) : card.source;
  const moved = source !== card.source;
  const target = moved ? { ...at, cardKey: cardKey(source) } : at;
  const site = draft.site.trim() || null;
  const ownFactor = moved ? sharedOwnFactor(currentEntries(target)) : draft.ownFactor;
  const others = currentEntries(target).filter(({ id }) => id !== entry?.id);
  // An entry that stays where it was has been asked about already.
  const stays = entry && entry.from === amount?.from && entry.to === amount.to && entry.site === site;
  const rivals = amount && !stays && !draft.calculator.findsDates ? rivalsOf(amount, site, others, frame) : [];

  const save = (replaced: Entry[]): void => {
    const details = { site, note: draft.note, ownFactor };
    const saved = attempt(t, () => {
      if (entry) writeEntry(target, source, entry, { ...amount, ...details });
      else addAmounts(target, source, amounts, details);
      if (replaced.length > 0) removeEntries(target, source, replaced);
    });
    if (!saved) return;
    if (moved) notify(t(billTexts.wentTo, { name: t(source.name) }));
    onSaved();
  };

  const submit = (): void => {
    if (!amount) onRefused();
    else if (rivals.length > 0) setAskedAbout(draft);
    else save([]);
  };

  if (askedAbout === draft && rivals.length > 0) return <RivalQuestion rivals={rivals} onSave={save} />;

  const line = amounts.length === 1 && amount && calculateLine({ ...amount, id: '', ownFactor }, source);
  return (
    <>
      {!!problem && (
        <Txt variant="caption" tone="danger" role="alert">
          {problem}
        </Txt>
      )}
      <Row wrap spread>
        {!!line && (
          <Column aria-live="polite" style={styles.part}>
            <Txt variant="strong">{quantityOf(line, t)}</Txt>
            {source.countsTowards !== 'memo' && (
              <Txt variant="caption" tone="muted">{`${formatKg(line.kg)} ${t(unitTexts['kg-CO2e'].symbol)}`}</Txt>
            )}
          </Column>
        )}
        <Button label={t(commonTexts.save)} style={styles.part} onPress={submit} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ part: { flexGrow: 1, minWidth: 110, maxWidth: '100%' } });
