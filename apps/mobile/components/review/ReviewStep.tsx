import { localDate } from '@footprint/core/calculation/dates';
import { formatDate } from '@footprint/core/calculation/dateText';
import type { Inventory } from '@footprint/core/contract/assessments';
import { finalizeTexts, reviewTexts } from '@footprint/core/i18n/stepReview';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { coverageOf } from '@/components/history/periodName';
import { StatusBadge } from '@/components/history/StatusBadge';
import { Screen } from '@/components/shell/Screen';
import { WizardScreen } from '@/components/shell/WizardScreen';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useInventory } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';
import { FinalizeSheet } from './FinalizeSheet';
import { OwnerActions } from './OwnerActions';
import { ResultSections } from './ResultSections';
import { ReviewFooter } from './ReviewFooter';
import { goToStep } from './steps';

type Props = { id: string; readOnly: boolean };

const whole = (inventory: Inventory): Inventory => inventory;

const leave = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** Step 4 of a draft; otherwise the same result, outside the wizard. */
export const ReviewStep = ({ id, readOnly }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const inventory = useInventory(id, whole);
  const [finalizing, setFinalizing] = useState(false);
  const { assessment, final } = inventory;
  const editable = assessment.status === 'draft' && !readOnly;
  // Finalizing unmounts the sheet. Reopening must not bring it back.
  if (finalizing && !editable) setFinalizing(false);
  const date = assessment.finalizedAt && formatDate(localDate(new Date(assessment.finalizedAt)), locale);
  const screen = {
    title: t(reviewTexts.title),
    footer: <ReviewFooter {...{ inventory, readOnly }} onFinalize={() => setFinalizing(true)} onDone={leave} />,
    children: (
      <>
        <Txt variant="caption" tone="muted">
          {assessment.title} · {coverageOf(assessment, locale)}
        </Txt>
        {final && date && (
          <Notice
            tone="accent"
            icon="lock"
            title={t(finalizeTexts.finalizedBy, { name: final.finalizedByName, date })}
            message={t(finalizeTexts.notVerified)}
          />
        )}
        <ResultSections inventory={inventory} editable={editable} />
        <OwnerActions assessment={assessment} onDeleted={leave} />
        {finalizing && <FinalizeSheet inventory={inventory} onClose={() => setFinalizing(false)} />}
      </>
    ),
  };
  return editable ? (
    <WizardScreen step={4} onBack={() => goToStep(id, { step: 'entries' })} {...screen} />
  ) : (
    <Screen header={<StatusBadge status={assessment.status} />} onBack={leave} {...screen} />
  );
};
