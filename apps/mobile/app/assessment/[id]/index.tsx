import type { Inventory } from '@footprint/core/contract/assessments';
import { finalizeBlocker } from '@footprint/core/contract/status';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAssessmentId, useInventory } from '@/store/inventory';

/** The first step that still has work in it. */
const stepToResume = (inventory: Inventory): 'sources' | 'entries' | 'review' => {
  const blocker = inventory.final ? null : finalizeBlocker(inventory);
  if (!blocker) return 'review';
  return blocker.code === 'no_sources' ? 'sources' : 'entries';
};

const ResumeRoute = (): ReactElement => {
  const id = useAssessmentId();
  return <Redirect href={`/assessment/${id}/${useInventory(id, stepToResume)}`} />;
};

export default ResumeRoute;
