import type { Boundary } from '@footprint/core/contract/assessments';
import { boundaryMeanings, boundaryNames, stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import type { ReactElement } from 'react';
import { Term } from '@/components/sheets/GlossarySheet';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import type { PeriodForm } from './usePeriodForm';

type Props = { form: PeriodForm; lastBoundary?: Boundary; readOnly: boolean };

const BOUNDARIES = Object.keys(boundaryNames) as Boundary[];

export const BoundaryChoice = ({ form: { values, errors, change }, lastBoundary, readOnly }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <>
      <Row>
        <Txt variant="heading" role="heading" aria-level={2} grow>
          {t(texts.boundary)}
        </Txt>
        <Term id="boundary" iconOnly />
      </Row>
      <Column gap="md" role="radiogroup" aria-label={t(texts.boundary)}>
        {BOUNDARIES.map((boundary) => (
          <OptionCard
            key={boundary}
            selected={boundary === values.boundary}
            disabled={readOnly}
            onPress={() => change({ boundary })}
          >
            <Txt variant="strong">{t(boundaryNames[boundary])}</Txt>
            <Txt variant="caption" tone="muted">
              {t(boundaryMeanings[boundary])}
            </Txt>
          </OptionCard>
        ))}
      </Column>
      {lastBoundary && lastBoundary !== values.boundary && (
        <Notice tone="warning" icon="warning" message={t(texts.boundaryChanged)} />
      )}
      <TextField
        label={t(texts.boundaryNote)}
        placeholder={readOnly ? undefined : t(texts.boundaryExample)}
        value={values.boundaryNote}
        error={errors.boundaryNote}
        readOnly={readOnly}
        onChangeText={(boundaryNote) => change({ boundaryNote })}
      />
    </>
  );
};
