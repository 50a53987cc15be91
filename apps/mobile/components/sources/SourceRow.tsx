import { cardKey } from '@footprint/core/calculation/card';
import type { Source } from '@footprint/core/catalog/types';
import type { Inventory } from '@footprint/core/contract/assessments';
import { categoryLabel, familyOf } from '@footprint/core/guidance/checklist/checklist';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { scopeTexts } from '@footprint/core/i18n/terms';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GuideSheet } from '@/components/sheets/GuideSheet';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { space } from '@/theme';
import { selectSources } from './selectSources';

type Props = {
  source: Source;
  inventory: Inventory;
  /** Names its scope and family, for a list that does not group them. */ showPlace?: boolean;
};

export const SourceRow = ({ source, inventory, showPlace }: Props): ReactElement => {
  const t = useTranslate();
  const [guiding, setGuiding] = useState(false);
  const { assessment, entries, footprint } = inventory;
  const name = t(source.name);
  const keys = footprint.cards.filter((card) => card.source.id === source.id).map(({ key }) => key);
  const ticked = keys.length > 0;
  const suggested = entries.some((entry) => entry.factorId === source.id && entry.suggested);
  const family = familyOf(source);
  const place = family && `${t(scopeTexts[source.scope])} · ${t(family.name)}`;

  const toggle = (on: boolean, cards: string[]): void =>
    void selectSources(assessment.id, on ? { add: cards } : { remove: cards });

  return (
    <Column>
      <Row gap="xs">
        <Column grow>
          <ListRow
            role="checkbox"
            label={name}
            detail={showPlace ? place : undefined}
            trailing={suggested && <Badge tone="accent" label={t(texts.suggested)} />}
            selected={ticked}
            onPress={() => toggle(!ticked, ticked ? keys : [source.id])}
          />
        </Column>
        <IconButton
          icon="help"
          size={20}
          tone="muted"
          label={t(texts.aboutSource, { source: name })}
          onPress={() => setGuiding(true)}
        />
      </Row>
      {ticked && source.categories.length > 1 && (
        <Column gap="xs" role="group" aria-label={`${name}: ${t(texts.whatFor)}`} style={styles.categories}>
          <Txt variant="caption" tone="muted">
            {t(texts.whatFor)}
          </Txt>
          <Row wrap>
            {source.categories.map((category) => {
              const key = cardKey(source, category);
              return (
                <Chip
                  key={key}
                  role="checkbox"
                  label={t(categoryLabel(source, category))}
                  selected={keys.includes(key)}
                  onPress={() => toggle(!keys.includes(key), [key])}
                />
              );
            })}
          </Row>
        </Column>
      )}
      {guiding && <GuideSheet source={source} onClose={() => setGuiding(false)} />}
    </Column>
  );
};

const styles = StyleSheet.create({ categories: { paddingLeft: space.xxl, paddingBottom: space.sm } });
