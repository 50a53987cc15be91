import { homeTexts } from '@footprint/core/i18n/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NoAssessments } from '@/components/history/NoAssessments';
import { useFreshAssessments } from '@/components/history/useFreshAssessments';
import { LatestResult } from '@/components/home/LatestResult';
import { OpenDrafts } from '@/components/home/OpenDrafts';
import { OrganizationHeader } from '@/components/home/OrganizationHeader';
import { ScopeTiles } from '@/components/home/ScopeTiles';
import { Trend } from '@/components/home/Trend';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';

const Home = (): ReactElement => {
  const t = useTranslate();
  const owner = useSession(({ role }) => role === 'owner');
  const assessments = useFreshAssessments();
  const [latest, ...earlier] = assessments;
  return (
    <Screen inTabs>
      <OrganizationHeader />
      {latest ? (
        <>
          <LatestResult assessment={latest} earlier={earlier} />
          <ScopeTiles assessment={latest} />
          <OpenDrafts assessments={earlier} />
          <Trend assessments={assessments} />
          {owner && (
            <Button
              variant={latest.status === 'draft' ? 'secondary' : 'primary'}
              icon="add"
              label={t(homeTexts.newAssessment)}
              onPress={() => router.push('/assessment/new')}
            />
          )}
        </>
      ) : (
        <NoAssessments startLabel={t(homeTexts.newAssessment)} />
      )}
    </Screen>
  );
};

export default Home;
