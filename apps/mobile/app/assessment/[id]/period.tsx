import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { ExistingAssessment } from '@/components/period/ExistingAssessment';
import { useAssessmentId, useInventory } from '@/store/inventory';

const PeriodScreen = (): ReactElement => {
  const id = useAssessmentId();
  const draft = useInventory(id, ({ assessment }) => assessment.status === 'draft');
  return draft ? <ExistingAssessment id={id} /> : <Redirect href={`/assessment/${id}/review`} />;
};

export default PeriodScreen;
