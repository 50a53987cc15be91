import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewStep } from '@/components/review/ReviewStep';

const ReviewRoute = (): ReactElement => {
  const { id, readOnly } = useLocalSearchParams<{ id: string; readOnly?: string }>();
  return <ReviewStep id={id} readOnly={readOnly === '1'} />;
};

export default ReviewRoute;
