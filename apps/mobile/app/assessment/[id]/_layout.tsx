import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotOpenScreen } from '@/components/sync/NotOpenScreen';
import { useAssessmentId } from '@/store/inventory';
import { useOpening } from '@/store/opening';
import { colors } from '@/theme';

/** Every screen below can rely on its assessment being on the device. */
const AssessmentLayout = (): ReactElement => {
  const opening = useOpening(useAssessmentId());
  if (opening.state !== 'open') return <NotOpenScreen opening={opening} />;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />;
};

export default AssessmentLayout;
