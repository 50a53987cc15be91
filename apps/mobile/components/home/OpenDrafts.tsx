import type { Assessment } from '@footprint/core/contract/assessments';
import { homeTexts } from '@footprint/core/i18n/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { coverageOf } from '@/components/history/periodName';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';

type Props = { assessments: readonly Assessment[] };

// History lists the rest.
const MOST_SHOWN = 3;

export const OpenDrafts = ({ assessments }: Props): ReactElement | null => {
  const t = useTranslate();
  const locale = useLocale();
  const drafts = assessments.filter(({ status }) => status === 'draft').slice(0, MOST_SHOWN);
  if (drafts.length === 0) return null;
  return (
    <Panel gap="xs">
      <Txt variant="heading" role="heading" aria-level={2}>
        {t(homeTexts.otherDrafts)}
      </Txt>
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          icon="edit"
          label={draft.title}
          detail={coverageOf(draft, locale)}
          onPress={() => router.push(`/assessment/${draft.id}`)}
        />
      ))}
    </Panel>
  );
};
