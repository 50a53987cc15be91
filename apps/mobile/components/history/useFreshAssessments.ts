import type { Assessment } from '@footprint/core/contract/assessments';
import { useFocusEffect } from 'expo-router';
import { refreshAssessments, useAssessments } from '@/store/inventory';

/** A failure already shows, as the offline banner or the list's own state. */
export const refreshList = (): void => void refreshAssessments().catch(() => {});

/** The device's assessments, with the server asked for news each time that the screen comes into view. */
export const useFreshAssessments = (): readonly Assessment[] => {
  useFocusEffect(refreshList);
  return useAssessments();
};
