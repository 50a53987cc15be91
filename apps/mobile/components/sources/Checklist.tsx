import { scopesOf } from '@footprint/core/calculation/footprint';
import type { Scope } from '@footprint/core/catalog/types';
import type { Inventory } from '@footprint/core/contract/assessments';
import { foldedChecklist } from '@footprint/core/guidance/checklist/checklist';
import { scopeExplanations } from '@footprint/core/guidance/scopes';
import { stepPeriodTexts } from '@footprint/core/i18n/stepPeriod';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { scopeTexts } from '@footprint/core/i18n/terms';
import { useMemo, useState, type ReactElement } from 'react';
import { ScopeSheet } from '@/components/period/ScopeSheet';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { IconChip } from '@/components/ui/IconChip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SCOPE_ICONS } from '@/components/ui/sourceIcons';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { FamilyRows } from './FamilyRows';
import { SearchResults } from './SearchResults';

type Props = { inventory: Inventory };

export const Checklist = ({ inventory }: Props): ReactElement => {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const [explained, setExplained] = useState<Scope | null>(null);
  const { assessment, organization } = inventory;
  const folds = useMemo(() => foldedChecklist(assessment), [assessment]);

  const scopePanel = (scope: Scope): ReactElement => (
    <Panel key={scope} gap="xs" role="group" aria-label={t(scopeTexts[scope])}>
      <Row gap="md">
        <IconChip icon={SCOPE_ICONS[scope]} tint={scope} />
        <Column grow>
          <Txt variant="heading" role="heading" aria-level={2}>
            {t(scopeTexts[scope])}
          </Txt>
          <Txt variant="caption" tone="muted">
            {t(scopeExplanations[scope].name)}
          </Txt>
        </Column>
        <IconButton
          icon="info"
          tone="accent"
          label={t(stepPeriodTexts.whatIs, { term: t(scopeTexts[scope]) })}
          onPress={() => setExplained(scope)}
        />
      </Row>
      {folds
        .filter((fold) => fold.scope === scope)
        .map((fold) => (
          <FamilyRows key={fold.sources[0].id} fold={fold} inventory={inventory} />
        ))}
    </Panel>
  );

  return (
    <>
      <TextField
        hideLabel
        icon="search"
        label={t(texts.search)}
        placeholder={t(texts.searchExample)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        trailing={
          query !== '' && (
            <IconButton icon="close" size={20} tone="muted" label={t(texts.clearSearch)} onPress={() => setQuery('')} />
          )
        }
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        scopesOf(assessment.scopeMode).map(scopePanel)
      ) : (
        <SearchResults query={query} inventory={inventory} />
      )}
      {explained && <ScopeSheet sector={organization.sector} first={explained} onClose={() => setExplained(null)} />}
    </>
  );
};
