import type { Sector } from '@footprint/core/contract/accounts';
import type { Assessment, Inventory } from '@footprint/core/contract/assessments';
import { sourceOfCard } from '@footprint/core/guidance/selection';
import { commonTexts } from '@footprint/core/i18n/common';
import { errorTexts } from '@footprint/core/i18n/errors';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Term } from '@/components/sheets/GlossarySheet';
import { WizardScreen } from '@/components/shell/WizardScreen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { errorCodeOf } from '@/lib/requestError';
import { confirmDiscard, notify } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { BoundaryChoice } from './BoundaryChoice';
import { ModeChoice } from './ModeChoice';
import { PeriodFields } from './PeriodFields';
import type { PeriodForm, StepOneValues } from './usePeriodForm';

type Props = {
  form: PeriodForm;
  sector: Sector;
  /** Absent until the assessment is first saved. */
  inventory?: Inventory;
  lastYear?: Assessment;
  readOnly?: boolean;
  /** Gives the assessment's id. */
  save: (values: StepOneValues) => string;
  above?: ReactNode;
  below?: ReactNode;
};

const TERMS = ['footprint', 'scope', 'co2e'] as const;

export const PeriodStep = (props: Props): ReactElement => {
  const { form, sector, inventory, lastYear, readOnly = false, save, above, below } = props;
  const t = useTranslate();
  const { values, valid, edits, errors } = form;
  const hidesScope3 =
    values.scopeMode === '12' &&
    inventory?.entries.some(({ factorId }) => sourceOfCard(inventory.assessment, factorId)?.scope === 3);

  const saveThen = (go: (id: string) => void): void => {
    try {
      if (valid) go(save(valid));
    } catch (error) {
      notify(t(errorTexts[errorCodeOf(error)]), { tone: 'danger' });
    }
  };

  const leave = async (): Promise<void> => {
    const goHome = (): void => router.dismissTo('/');
    if (inventory && valid) return saveThen(goHome);
    if (Object.keys(edits).length === 0 || (await confirmDiscard(t))) goHome();
  };

  const next = (
    <Button
      label={t(commonTexts.next)}
      disabled={Object.keys(errors).length > 0}
      onPress={() => saveThen((id) => router.replace(`/assessment/${id}/sources`))}
    />
  );

  return (
    <WizardScreen step={1} title={t(texts.heading)} onBack={leave} footer={next}>
      {above}
      <PeriodFields form={form} inventory={inventory} readOnly={readOnly} />
      <ModeChoice
        value={values.scopeMode}
        sector={sector}
        lastMode={lastYear?.scopeMode}
        readOnly={readOnly}
        onChange={(scopeMode) => form.change({ scopeMode })}
      />
      {hidesScope3 && <Notice icon="info" message={t(texts.scope3Kept)} />}
      <BoundaryChoice form={form} lastBoundary={lastYear?.boundary} readOnly={readOnly} />
      <Column>
        <Txt variant="caption" tone="muted">
          {t(texts.newWords)}
        </Txt>
        <Row wrap gap="md">
          {TERMS.map((id) => (
            <Term key={id} id={id} />
          ))}
        </Row>
      </Column>
      {!!below && <Divider />}
      {below}
    </WizardScreen>
  );
};
