import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { NewAssessment } from '@/components/period/NewAssessment';
import { useSession } from '@/store/session';

const NewAssessmentScreen = (): ReactElement => {
  const owned = useSession(({ role, organization }) => (role === 'owner' ? organization : null));
  return owned ? <NewAssessment organization={owned} /> : <Redirect href="/" />;
};

export default NewAssessmentScreen;
