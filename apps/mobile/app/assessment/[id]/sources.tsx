import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SourcesStep } from '@/components/sources/SourcesStep';
import { useAssessmentId, useInventory } from '@/store/inventory';

const SourcesScreen = (): ReactElement => {
  const id = useAssessmentId();
  const { question } = useLocalSearchParams<{ question?: string }>();
  const draft = useInventory(id, ({ assessment }) => assessment.status === 'draft');
  return draft ? <SourcesStep id={id} questionId={question} /> : <Redirect href={`/assessment/${id}/review`} />;
};

export default SourcesScreen;
