import { bill } from '@footprint/core/guidance/calculators/bills';
import { findCalculator } from '@footprint/core/guidance/calculators/calculators';
import { sharedOwnFactor } from '@footprint/core/guidance/cardEntries';
import { ownFactorTexts } from '@footprint/core/i18n/stepEntry';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '@/store/language';
import { attempt, patchEntries } from './cardEdits';
import type { CardView } from './cardView';
import { EntrySheet } from './EntrySheet';
import { OwnFactorSheet } from './OwnFactorSheet';
import type { Opening } from './tools';

type Props = Omit<Opening, 'cardKey'> & { view: CardView; onClose: () => void; onDone: () => void };

/** The own-factor sheet, or the sheet of an entry or a calculator. */
export const CardTool = ({ view, tool, entryId, onClose, onDone }: Props): ReactElement | null => {
  const t = useTranslate();
  const { at, card, entries, frame } = view;
  // Kept as it was at opening, so that a colleague's removal does not take away a form in use.
  const [entry] = useState(() => entries.find(({ id }) => id === entryId));

  if (tool === 'own_factor') {
    return (
      <OwnFactorSheet
        source={card.source}
        frame={frame}
        appliesTo={t(ownFactorTexts.forCard)}
        value={sharedOwnFactor(entries)}
        mixed={entries.some(({ ownFactor }) => ownFactor)}
        onSave={(ownFactor) => attempt(t, () => patchEntries(at, entries, { ownFactor })) && onDone()}
        onClose={onClose}
      />
    );
  }
  const asked = findCalculator(tool);
  const calculator = asked ?? findCalculator(entry?.working?.calculator) ?? bill;
  // Asked for by name, the mean fills the gaps beside an entry and leaves the entry alone.
  const start = asked?.findsDates ? { site: entry?.site } : { entry };
  return <EntrySheet view={view} calculator={calculator} {...start} onClose={onClose} onSaved={onDone} />;
};
