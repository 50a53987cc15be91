import type { Card } from '@footprint/core/calculation/card';
import { localDate } from '@footprint/core/calculation/dates';
import { formatDate } from '@footprint/core/calculation/dateText';
import { formatTonnes } from '@footprint/core/calculation/format';
import type { Entry } from '@footprint/core/contract/entries';
import { hasFigure, hasContent, lastEdited } from '@footprint/core/guidance/cardEntries';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { categoryTexts, scopeTexts, terms } from '@footprint/core/i18n/terms';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SaveMark } from '@/components/sync/SaveMark';
import { Column } from '@/components/ui/Column';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { iconForSource } from '@/components/ui/sourceIcons';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import type { CardView } from './cardView';

type Props = { view: CardView };

const SourceIcon = memo(({ source }: Pick<Card, 'source'>): ReactElement => (
  <IconChip icon={iconForSource(source)} tint={source.countsTowards === 'scope' ? source.scope : 'neutral'} />
));

export const CardHeader = ({ view: { at, card, entries, frame } }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const userId = useSession(({ user }) => user?.id);
  const { source, category } = card;

  const editedBy = ({ updatedAt, editedBy: author, editedByName }: Entry): string => {
    const date = localDate(new Date(updatedAt));
    const day =
      date === localDate(new Date()) ? t(entryTexts.today) : t(entryTexts.onDate, { date: formatDate(date, locale) });
    return author === userId
      ? t(entryTexts.editedByYou, { day })
      : t(entryTexts.editedBy, { name: editedByName ?? t(terms.formerMember), day });
  };

  const last = entries.some(hasContent) ? lastEdited(entries) : undefined;
  const place = { scope: scopeTexts[source.scope], memo: entryTexts.memo, non_kyoto: entryTexts.besideTotal };
  const facts = [
    t(place[source.countsTowards]),
    source.categories.length > 1 && t(categoryTexts[category]),
    last && editedBy(last),
  ];
  const counted = source.countsTowards === 'scope';
  return (
    <Row gap="md">
      <SourceIcon source={source} />
      <Column grow>
        <Row top spread wrap>
          <Txt variant="strong" role="heading" aria-level={2} style={styles.name}>
            {t(source.name)}
          </Txt>
          {source.countsTowards !== 'memo' && hasFigure(card) && (
            <Txt variant="heading" tone={counted ? 'plain' : 'muted'} testID="tonnes">
              {`${formatTonnes(card.kg)} ${t(terms.tonnes)}`}
            </Txt>
          )}
        </Row>
        <Row gap="xs">
          <Txt variant="caption" tone="muted" grow>
            {facts.filter(Boolean).join(' · ')}
          </Txt>
          {/* Edits are saved and sent in order, so the last one speaks for the card. */}
          {last && !frame.locked && <SaveMark assessmentId={at.assessmentId} entryIds={[last.id]} />}
        </Row>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1, flexBasis: 90, paddingTop: 2 } });
