import { recalculations } from '@footprint/core/guidance/calculators/estimates';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { updateEntries } from '@/store/edits';
import { useTranslate } from '@/store/language';
import { attempt } from './cardEdits';
import type { CardView } from './cardView';

type Props = { view: CardView };

/** Offers to redo the estimates and shares whose inputs have changed. It never does so unasked. */
export const StaleNotice = ({ view: { at, card, entries, frame } }: Props): ReactElement | null => {
  const t = useTranslate();
  const stale = recalculations(entries, card.source, frame);
  if (stale.length === 0) return null;
  const edits = stale.map(({ entry, amount }) => ({ entryId: entry.id, patch: amount }));
  return (
    <Notice tone="warning" message={t(entryTexts.stale, { count: stale.length })}>
      <TextLink
        icon="retry"
        label={t(entryTexts.recalculate)}
        onPress={() => attempt(t, () => updateEntries(at.assessmentId, edits))}
      />
    </Notice>
  );
};
