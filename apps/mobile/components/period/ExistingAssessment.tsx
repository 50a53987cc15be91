import { earlierPeriods } from '@footprint/core/contract/periods';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useConfirmedAction } from '@/components/forms/useConfirmedAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { deleteAssessment, saveAssessment } from '@/store/edits';
import { useAssessments, useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import { DraftDetails } from './DraftDetails';
import { PeriodStep } from './PeriodStep';
import { usePeriodForm, type StepOneValues } from './usePeriodForm';

type Props = { id: string };

export const ExistingAssessment = ({ id }: Props): ReactElement => {
  const t = useTranslate();
  const online = useOnline();
  const runConfirmed = useConfirmedAction();
  const readOnly = useSession(({ role }) => role !== 'owner');
  const inventory = useInventory(id, (whole) => whole);
  const { assessment, organization } = inventory;
  const lastYear = earlierPeriods(assessment, useAssessments()).pop();
  const form = usePeriodForm(assessment);

  const save = (values: StepOneValues): string => {
    if (!readOnly) saveAssessment(id, values);
    return id;
  };

  const remove = (): Promise<void> =>
    runConfirmed(
      async () => {
        await deleteAssessment(id);
        router.dismissTo('/');
      },
      {
        title: t(texts.deleteTitle, { title: assessment.title }),
        message: t(texts.deleteEffect),
        confirmLabel: t(texts.deleteConfirm),
      },
    );

  const below = (
    <>
      <DraftDetails form={form} inventory={inventory} readOnly={readOnly} />
      {!readOnly && (
        <Button variant="danger" icon="delete" label={t(texts.delete)} disabled={!online} onPress={remove} />
      )}
      {!readOnly && !online && (
        <Txt variant="caption" tone="muted" align="center">
          {t(texts.deleteOffline)}
        </Txt>
      )}
    </>
  );

  return (
    <PeriodStep
      {...{ form, inventory, lastYear, readOnly, save, below }}
      sector={organization.sector}
      above={readOnly && <Notice icon="lock" message={t(texts.ownerOnly)} />}
    />
  );
};
