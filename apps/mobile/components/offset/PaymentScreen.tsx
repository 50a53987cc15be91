import type { OffsetOrder } from '@footprint/core/contract/offsets';
import { formatBaht, formatCredits } from '@footprint/core/contract/pricing';
import { offsetTexts } from '@footprint/core/i18n/offset';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { TEST_CARDS, tokenizeCard, type PaymentCard } from '@/lib/payment';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import type { OrderSteps } from '@/store/offsets';
import { CardFields } from './CardFields';
import { cardSchema, type CardProblem } from './cardSchema';
import { leaveToReview } from './leaveToReview';
import { OrderNotices } from './OrderNotices';
import { TestModeNotice } from './TestModeNotice';

type Props = { order: OffsetOrder; testPayments: boolean; steps: OrderSteps };

export const PaymentScreen = ({ order, testPayments, steps }: Props): ReactElement => {
  const t = useTranslate();
  const online = useOnline();
  const { control, handleSubmit, reset, setError, formState } = useForm<PaymentCard>({
    resolver: zodResolver(cardSchema),
    defaultValues: { number: '', expiry: '', securityCode: '' },
  });
  const busy = steps.isPending || formState.isSubmitting;
  const amount = formatBaht(order.amountThb, t);
  const price = t(offsetTexts.priceEach, { price: formatBaht(order.priceThbPerTonne, t) });

  // On a small phone the fields' errors would be below the fold.
  const scroll = useRef<ScrollView>(null);
  const refusedTry = Object.keys(formState.errors).length > 0 ? formState.submitCount : 0;
  useEffect(() => {
    if (refusedTry > 0) scroll.current?.scrollToEnd();
  }, [refusedTry]);

  const fillIn = (number: string): void =>
    reset({
      number: number.replace(/\d{4}(?=\d)/g, '$& '),
      expiry: `12/${(new Date().getFullYear() + 3) % 100}`,
      securityCode: '123',
    });

  const pay = handleSubmit(async (card) => {
    const paymentToken = await tokenizeCard(card);
    if (paymentToken) steps.mutate({ step: 'pay', orderId: order.id, paymentToken });
    else setError('number', { message: 'notTestCard' satisfies CardProblem }, { shouldFocus: true });
  });

  const footer = (
    <>
      <OrderNotices steps={steps} />
      <Button
        icon="lock"
        label={t(offsetTexts.pay, { amount })}
        busy={busy}
        disabled={!online}
        onPress={() => void pay()}
      />
    </>
  );
  return (
    <Screen
      title={t(offsetTexts.payment)}
      onBack={() => leaveToReview(order.assessmentId)}
      footer={footer}
      scrollRef={scroll}
    >
      <Panel variant="hero" gap="xs">
        <Txt variant="caption" tone="muted">
          {t(offsetTexts[order.type])}
        </Txt>
        <Txt variant="title">{amount}</Txt>
        <Txt variant="caption">{`${formatCredits(order.tonnes, t)} · ${price}`}</Txt>
      </Panel>
      {testPayments && (
        <>
          <TestModeNotice />
          <Row wrap role="group" aria-label={t(offsetTexts.testCards)}>
            <Chip grow label={t(offsetTexts.payingCard)} onPress={() => fillIn(TEST_CARDS.paid)} />
            <Chip grow label={t(offsetTexts.declinedCard)} onPress={() => fillIn(TEST_CARDS.declined)} />
          </Row>
        </>
      )}
      <CardFields control={control} />
      <Txt variant="caption" tone="muted">{`${t(offsetTexts.onlyOnce)} ${t(offsetTexts.lapses)}`}</Txt>
      <TextLink
        centered
        label={t(offsetTexts.cancelOrder)}
        disabled={busy || !online}
        onPress={() => steps.mutate({ step: 'cancel', orderId: order.id })}
      />
    </Screen>
  );
};
