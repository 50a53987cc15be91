import { router } from 'expo-router';

/** After a reload or from a link, there is nothing to go back to. */
export const leaveToReview = (assessmentId: string): void =>
  router.canGoBack() ? router.back() : router.replace(`/assessment/${assessmentId}/review`);
