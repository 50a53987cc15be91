import { formatTonnes } from '@footprint/core/calculation/format';
import { hasFigure } from '@footprint/core/guidance/cardEntries';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import type { ReactElement, ReactNode } from 'react';
import { FooterSummary } from '@/components/shell/FooterSummary';
import { useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';

type Props = { assessmentId: string; children: ReactNode };

export const RunningTotal = ({ assessmentId, children }: Props): ReactElement => {
  const t = useTranslate();
  const { filled, count, tonnes } = useInventory(assessmentId, ({ footprint: { cards, totalKg } }) => ({
    filled: cards.filter(hasFigure).length,
    count: cards.length,
    tonnes: formatTonnes(totalKg),
  }));
  return (
    <FooterSummary caption={t(entryTexts.progress, { filled, count })} figure={t(entryTexts.total, { tonnes })}>
      {children}
    </FooterSummary>
  );
};
