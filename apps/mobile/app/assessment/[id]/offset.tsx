import { offsetTexts } from '@footprint/core/i18n/offset';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ChoiceScreen, type Choice } from '@/components/offset/ChoiceScreen';
import { leaveToReview } from '@/components/offset/leaveToReview';
import { offsetObstacle } from '@/components/offset/offsetObstacle';
import { PaymentScreen } from '@/components/offset/PaymentScreen';
import { QueryFallback } from '@/components/offset/QueryFallback';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useAssessmentId, useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { useOrderSteps, useQuote } from '@/store/offsets';
import { useSession } from '@/store/session';

/** The server's order decides which step shows, so a restart resumes a pending one. */
const OffsetRoute = (): ReactElement => {
  const t = useTranslate();
  const id = useAssessmentId();
  const role = useSession((session) => session.role);
  const assessment = useInventory(id, (inventory) => inventory.assessment);
  const quote = useQuote(id);
  const steps = useOrderSteps(id);
  // Kept here so that it outlives a declined card.
  const [choice, setChoice] = useState<Choice>({ type: 'neutral', tonnes: null });

  if (assessment.status === 'offset') return <Redirect href={`/assessment/${id}/certificate`} />;
  const obstacle = offsetObstacle(assessment, role);
  if (obstacle || !quote.data) {
    return (
      <Screen title={t(offsetTexts.title)} onBack={() => leaveToReview(id)}>
        {obstacle ? (
          <EmptyState icon="leaf" tint="neutral" title={t(offsetTexts.unavailable)} message={t(obstacle)} />
        ) : (
          <QueryFallback queries={[quote]} />
        )}
      </Screen>
    );
  }
  const { order, testPayments } = quote.data;
  if (order) return <PaymentScreen order={order} testPayments={testPayments} steps={steps} />;
  return <ChoiceScreen assessment={assessment} quote={quote.data} steps={steps} choice={choice} onChoose={setChoice} />;
};

export default OffsetRoute;
