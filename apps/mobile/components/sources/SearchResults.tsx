import type { Inventory } from '@footprint/core/contract/assessments';
import { selectableSources } from '@footprint/core/guidance/checklist/checklist';
import { searchSources } from '@footprint/core/guidance/checklist/search';
import { commonTexts } from '@footprint/core/i18n/common';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { SourceRow } from './SourceRow';

type Props = { query: string; inventory: Inventory };

const MOST_SHOWN = 20;

export const SearchResults = ({ query, inventory }: Props): ReactElement => {
  const t = useTranslate();
  const { assessment } = inventory;
  const found = searchSources(selectableSources(assessment), query);
  if (found.length === 0) {
    const inScope3 = searchSources(selectableSources({ ...assessment, scopeMode: '123' }), query).length > 0;
    return <Notice icon="search" message={t(inScope3 ? texts.onlyInScope3 : commonTexts.noMatch)} />;
  }
  return (
    <Panel gap="xs">
      {found.slice(0, MOST_SHOWN).map((source) => (
        <SourceRow key={source.id} source={source} inventory={inventory} showPlace />
      ))}
      {found.length > MOST_SHOWN && (
        <Txt variant="caption" tone="muted">
          {t(texts.moreMatches, { count: found.length - MOST_SHOWN })}
        </Txt>
      )}
    </Panel>
  );
};
