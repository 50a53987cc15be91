import type { Entry } from '@footprint/core/contract/entries';
import type { Amount } from '@footprint/core/guidance/calculators/types';
import { sharedOwnFactor } from '@footprint/core/guidance/cardEntries';
import { rivalsOfBill } from '@footprint/core/guidance/scannedBill';
import { scanTexts } from '@footprint/core/i18n/scanning';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addAmounts, attempt, removeEntries } from '@/components/entries/cardEdits';
import type { CardView } from '@/components/entries/cardView';
import { RivalQuestion } from '@/components/entries/RivalQuestion';
import { daysOf, quantityOf } from '@/components/entries/wording';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { notify } from '@/store/feedback';
import { useLocale, useTranslate } from '@/store/language';
import type { Proposal } from './useProposal';

type Props = {
  view: CardView;
  proposal: Proposal;
  documentId: string;
  tried: boolean;
  onRefused: () => void;
  onSaved: () => void;
};

/** The only way from a reading to an entry. It saves the fields as they stand on screen. */
export const ProposalFooter = ({ view, proposal, documentId, tried, onRefused, onSaved }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [askedAbout, setAskedAbout] = useState<string>();
  const { at, card, entries, frame } = view;
  const { amount, fields, outside, missing } = proposal;
  const rivals = amount ? rivalsOfBill(amount, fields.site, entries, card.source, frame) : [];
  const asShown = JSON.stringify(fields);

  const save = (bill: Amount, replaced: Entry[]): void => {
    const details = { site: fields.site, note: '', ownFactor: sharedOwnFactor(entries), documentIds: [documentId] };
    const saved = attempt(t, () => {
      addAmounts(at, card.source, [bill], details);
      if (replaced.length > 0) removeEntries(at, card.source, replaced);
    });
    if (!saved) return;
    onSaved();
    notify(t(scanTexts.added, { quantity: `${quantityOf(bill, t)}, ${daysOf(bill, locale)}` }));
  };

  const submit = (): void => {
    if (!amount) onRefused();
    else if (rivals.length > 0) setAskedAbout(asShown);
    else save(amount, []);
  };

  if (amount && rivals.length > 0 && askedAbout === asShown) {
    return <RivalQuestion rivals={rivals} onSave={(replaced) => save(amount, replaced)} />;
  }
  // On a small phone the date is scrolled out of sight, so its fault, or what will be saved, is repeated here.
  const problem = tried && (outside ?? missing.month ?? missing.date);
  return (
    <>
      {!!problem && (
        <Txt variant="caption" tone="danger" role="alert">
          {problem}
        </Txt>
      )}
      <Row wrap spread>
        {amount && (
          <Column style={styles.part}>
            <Txt variant="strong">{quantityOf(amount, t)}</Txt>
            <Txt variant="caption" tone="muted">
              {[daysOf(amount, locale), fields.site].filter(Boolean).join(' · ')}
            </Txt>
          </Column>
        )}
        <Button icon="check" label={t(scanTexts.confirm)} style={styles.part} onPress={submit} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ part: { flexGrow: 1, minWidth: 110, maxWidth: '100%' } });
