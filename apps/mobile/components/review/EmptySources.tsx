import { isEmpty } from '@footprint/core/calculation/card';
import type { Inventory } from '@footprint/core/contract/assessments';
import { finalizeTexts } from '@footprint/core/i18n/stepReview';
import { terms } from '@footprint/core/i18n/terms';
import { cardName } from '@footprint/core/report/summary';
import type { ReactElement } from 'react';
import { selectSources } from '@/components/sources/selectSources';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { LinkRow } from './LinkRow';
import { goToStep } from './steps';

type Props = { inventory: Inventory; onLeave: () => void };

/** The sources that stop finalizing because they have no value, each with its two ways out. */
export const EmptySources = ({ inventory: { assessment, footprint }, onLeave }: Props): ReactElement => {
  const t = useTranslate();
  const enter = (card: string): void => {
    onLeave();
    goToStep(assessment.id, { step: 'entries', card });
  };
  return (
    <>
      {footprint.cards.filter(isEmpty).map((card) => {
        const name = cardName(card, footprint.cards, t);
        const [enterLabel, removeLabel] = [t(finalizeTexts.enterValue), t(finalizeTexts.removeSource)];
        return (
          <Notice key={card.key} tone="danger" title={name} message={t(terms.enterOrRemove)}>
            <LinkRow>
              <TextLink label={enterLabel} aria-label={`${enterLabel}: ${name}`} onPress={() => enter(card.key)} />
              <TextLink
                tone="danger"
                label={removeLabel}
                aria-label={`${removeLabel}: ${name}`}
                onPress={() => selectSources(assessment.id, { remove: [card.key] })}
              />
            </LinkRow>
          </Notice>
        );
      })}
      <Txt variant="caption" tone="muted">
        {t(finalizeTexts.zeroIsAValue)}
      </Txt>
    </>
  );
};
