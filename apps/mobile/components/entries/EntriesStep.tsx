import { isPlain } from '@footprint/core/guidance/cardEntries';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { WizardScreen } from '@/components/shell/WizardScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useAssessmentId, useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { CardList } from './CardList';
import { CardSheets } from './CardSheets';
import { currentEntries } from './cardView';
import { RunningTotal } from './RunningTotal';
import { SourceCard } from './SourceCard';
import type { Opening } from './tools';

type Link = { card?: string; entry?: string; tool?: string };

/** Step 3. It reads only which cards there are, so that typing redraws one card and the total. */
export const EntriesStep = (): ReactElement => {
  const t = useTranslate();
  const id = useAssessmentId();
  const keys = useInventory(id, ({ footprint }) => footprint.cards.map(({ key }) => key));
  const locked = useInventory(id, ({ assessment }) => assessment.status !== 'draft');
  const [opening, setOpening] = useState<Opening | null>(null);
  const [byMonth, setByMonth] = useState<Opening[]>([]);
  const [target, setTarget] = useState<Opening | null>(null);

  const open = useCallback((next: Opening) => {
    setOpening(next.tool === 'months' ? null : next);
    if (next.tool === 'months') setByMonth((shown) => [next, ...shown]);
  }, []);
  const closeMonths = useCallback(
    (key: string) => setByMonth((shown) => shown.filter((other) => other.cardKey !== key)),
    [],
  );

  // A link is followed once and then cleared, so that the same link works again and a reload does not repeat it.
  const { card, entry, tool } = useLocalSearchParams<Link>();
  useEffect(() => {
    if (!card) return;
    setTarget({ cardKey: card });
    const entries = currentEntries({ assessmentId: id, cardKey: card });
    // A plain card already shows its one entry.
    const entryId = entries.some((each) => each.id === entry) && (tool || !isPlain(entries)) ? entry : undefined;
    if (tool || entryId) open({ cardKey: card, tool: tool || undefined, entryId });
    router.setParams({ card: undefined, entry: undefined, tool: undefined });
  }, [id, card, entry, tool, open]);

  const toSources = (): void => router.replace(`/assessment/${id}/sources`);
  const toReview = (): void => router.replace(`/assessment/${id}/review`);
  const header = (
    <Column gap="sm">
      <Txt variant="title" role="heading">
        {t(entryTexts.title)}
      </Txt>
      {locked && <Notice icon="lock" message={t(entryTexts.locked)} />}
    </Column>
  );
  const footer =
    keys.length === 0 ? (
      <EmptyState icon="checklist" title={t(entryTexts.noSources)} message={t(entryTexts.noSourcesHelp)}>
        <Button variant="secondary" label={t(entryTexts.chooseSources)} onPress={toSources} />
      </EmptyState>
    ) : (
      <TextLink centered icon="add" label={t(entryTexts.addSource)} onPress={toSources} />
    );
  return (
    <WizardScreen
      step={3}
      scroll={false}
      onBack={locked ? toReview : toSources}
      footer={
        <RunningTotal assessmentId={id}>
          <Button label={t(entryTexts.review)} onPress={toReview} />
        </RunningTotal>
      }
    >
      <CardList
        keys={keys}
        target={target}
        header={header}
        footer={locked ? null : footer}
        renderCard={(key) => (
          <SourceCard
            assessmentId={id}
            cardKey={key}
            months={byMonth.find((other) => other.cardKey === key)}
            sought={target?.cardKey === key}
            open={open}
            onMonthsDone={closeMonths}
          />
        )}
      />
      {opening && (
        <CardSheets
          key={Object.values(opening).join()}
          assessmentId={id}
          opening={opening}
          open={open}
          onClose={() => setOpening(null)}
        />
      )}
    </WizardScreen>
  );
};
