import { rangeOf } from '@footprint/core/calculation/dates';
import { formatRange } from '@footprint/core/calculation/dateText';
import { wholeTonnes } from '@footprint/core/calculation/decimal';
import { formatExact, formatTonnes } from '@footprint/core/calculation/format';
import type { Assessment } from '@footprint/core/contract/assessments';
import type { OffsetQuote, OffsetType } from '@footprint/core/contract/offsets';
import { formatBaht, priceOrder } from '@footprint/core/contract/pricing';
import { certificateTexts } from '@footprint/core/i18n/certificate';
import { errorTexts } from '@footprint/core/i18n/errors';
import { offsetTexts } from '@footprint/core/i18n/offset';
import { scopeModeTexts } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { Term } from '@/components/sheets/GlossarySheet';
import { FooterSummary } from '@/components/shell/FooterSummary';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { NumberField } from '@/components/ui/NumberField';
import { OptionCard } from '@/components/ui/OptionCard';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { useLocale, useTranslate } from '@/store/language';
import type { OrderSteps } from '@/store/offsets';
import { leaveToReview } from './leaveToReview';
import { OrderNotices } from './OrderNotices';
import { TestModeNotice } from './TestModeNotice';

export type Choice = { type: OffsetType; tonnes: string | null };

type Props = {
  assessment: Assessment;
  quote: OffsetQuote;
  steps: OrderSteps;
  choice: Choice;
  onChoose: (choice: Choice) => void;
};

const TYPES = ['neutral', 'partial'] as const;

export const ChoiceScreen = ({ assessment, quote, steps, choice, onChoose }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const online = useOnline();
  const { type, tonnes } = choice;
  const priced = priceOrder({ type, tonnes: Number(tonnes) }, assessment.totalKg, quote.priceThbPerTonne);
  const order = 'refused' in priced ? null : priced;
  const error =
    'refused' in priced && (type === 'neutral' || tonnes !== null) ? t(errorTexts[priced.refused]) : undefined;
  const most = formatExact(wholeTonnes(assessment.totalKg));
  const field = {
    label: t(offsetTexts.tonnes),
    suffix: t(offsetTexts.priceEach, { price: formatBaht(quote.priceThbPerTonne, t) }),
    error,
  };

  const footer = (
    <>
      <OrderNotices steps={steps} />
      <FooterSummary caption={t(offsetTexts.amountDue)} figure={order ? formatBaht(order.amountThb, t) : '–'}>
        <Button
          label={t(offsetTexts.toPayment)}
          disabled={!order || !online}
          busy={steps.isPending}
          onPress={() => steps.mutate({ step: 'place', input: { type, tonnes: order?.tonnes } })}
        />
      </FooterSummary>
    </>
  );
  return (
    <Screen title={t(offsetTexts.title)} onBack={() => leaveToReview(assessment.id)} footer={footer}>
      <Panel variant="hero" gap="xs">
        <Txt variant="caption" tone="muted">
          {`${formatRange(rangeOf(assessment), locale)} · ${t(scopeModeTexts[assessment.scopeMode])}`}
        </Txt>
        <Txt variant="title">{t(certificateTexts.tonnes, { tonnes: formatTonnes(assessment.totalKg) })}</Txt>
        <Row>
          <Txt variant="caption" grow>
            {t(offsetTexts.meaning)}
          </Txt>
          <Term id="carbon_credit" iconOnly />
        </Row>
      </Panel>
      <Column gap="sm" role="radiogroup" aria-label={t(offsetTexts.howMuch)}>
        {TYPES.map((option) => (
          <OptionCard key={option} selected={option === type} onPress={() => onChoose({ type: option, tonnes })}>
            <Txt variant="strong">{t(offsetTexts[option])}</Txt>
            <Txt variant="caption" tone="muted">
              {t(offsetTexts[`${option}Detail`])}
            </Txt>
          </OptionCard>
        ))}
      </Column>
      {type === 'neutral' ? (
        <TextField {...field} readOnly value={most} hint={t(offsetTexts.tonnesFixed)} />
      ) : (
        <NumberField
          {...field}
          inputMode="numeric"
          value={tonnes}
          hint={t(offsetTexts.tonnesRange, { most })}
          onChange={(value) => onChoose({ type, tonnes: value })}
        />
      )}
      {quote.testPayments && <TestModeNotice />}
      <Txt variant="caption" tone="muted">
        {t(offsetTexts.onlyOnce)}
      </Txt>
    </Screen>
  );
};
