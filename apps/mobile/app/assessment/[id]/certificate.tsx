import { offsetTexts } from '@footprint/core/i18n/offset';
import type { ReactElement } from 'react';
import { CertificateScreen } from '@/components/offset/CertificateScreen';
import { leaveToReview } from '@/components/offset/leaveToReview';
import { Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useAssessmentId, useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';

const CertificateRoute = (): ReactElement => {
  const t = useTranslate();
  const id = useAssessmentId();
  const paid = useInventory(id, ({ assessment }) => assessment.status === 'offset');
  if (paid) return <CertificateScreen assessmentId={id} />;
  return (
    <Screen title={t(offsetTexts.certificate)} onBack={() => leaveToReview(id)}>
      <EmptyState
        icon="certificate"
        tint="neutral"
        title={t(offsetTexts.noCertificate)}
        message={t(offsetTexts.noCertificateDetail)}
      />
    </Screen>
  );
};

export default CertificateRoute;
