import { followsOthers } from '@footprint/core/calculation/card';
import type { ReactElement } from 'react';
import { GuideSheet } from '@/components/sheets/GuideSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { IconChip } from '@/components/ui/IconChip';
import { iconForSource } from '@/components/ui/sourceIcons';
import { useTranslate } from '@/store/language';
import { CardMenu } from './CardMenu';
import { CardTool } from './CardTool';
import { useCardView } from './cardView';
import type { Opening, Open } from './tools';

type Props = { assessmentId: string; opening: Opening; open: Open; onClose: () => void };

/** The sheet over a card. It lives outside the list, which unmounts cards that scroll far away. */
export const CardSheets = ({ assessmentId, opening, open, onClose }: Props): ReactElement | null => {
  const t = useTranslate();
  const view = useCardView(assessmentId, opening.cardKey);
  if (!view || view.frame.locked) return null;
  const { source } = view.card;

  if (opening.tool === 'guide') {
    return (
      <GuideSheet source={source} onClose={onClose}>
        {!followsOthers(source) && <CardMenu waysOnly view={view} open={open} onDone={onClose} />}
      </GuideSheet>
    );
  }
  if (opening.tool === 'more') {
    return (
      <Sheet
        title={t(source.name)}
        leading={<IconChip icon={iconForSource(source)} tint={source.scope} size={36} />}
        onClose={onClose}
      >
        <CardMenu view={view} open={open} onDone={onClose} />
      </Sheet>
    );
  }
  return <CardTool view={view} tool={opening.tool} entryId={opening.entryId} onClose={onClose} onDone={onClose} />;
};
