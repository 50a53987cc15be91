import { checkTexts } from '@footprint/core/i18n/stepReview';
import { memo, type ReactElement } from 'react';
import { FindingActions } from '@/components/review/FindingActions';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { useCardFindings } from './useCardFindings';

type Props = { assessmentId: string; cardKey: string };

/** What looks wrong on one of Step 3's cards. Draws nothing when all is well. */
export const CardFindings = memo(({ assessmentId, cardKey }: Props): ReactElement => {
  const t = useTranslate();
  const { shown, more } = useCardFindings(assessmentId, cardKey);
  return (
    <>
      {shown.map(({ finding, explanation: { title, why, fixes } }) => (
        <Notice key={finding.key} tone="warning" title={title} message={why}>
          <FindingActions
            compact
            assessmentId={assessmentId}
            finding={finding}
            // She is already looking at the card.
            fixes={fixes.filter((fix) => fix.kind !== 'open' || fix.entryId || fix.tool)}
          />
        </Notice>
      ))}
      {more > 0 && (
        <Txt variant="caption" tone="warning">
          {t(checkTexts.moreAtReview, { count: more })}
        </Txt>
      )}
    </>
  );
});
