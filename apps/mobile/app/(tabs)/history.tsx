import { historyTexts } from '@footprint/core/i18n/home';
import type { ReactElement } from 'react';
import { HistoryList } from '@/components/history/HistoryList';
import { NoAssessments } from '@/components/history/NoAssessments';
import { useFreshAssessments } from '@/components/history/useFreshAssessments';
import { Screen } from '@/components/shell/Screen';
import { useTranslate } from '@/store/language';

const History = (): ReactElement => {
  const t = useTranslate();
  const assessments = useFreshAssessments();
  const empty = assessments.length === 0;
  return (
    <Screen inTabs title={t(historyTexts.title)} scroll={empty}>
      {empty ? <NoAssessments startLabel={t(historyTexts.start)} /> : <HistoryList assessments={assessments} />}
    </Screen>
  );
};

export default History;
