import { hasSource } from '@footprint/core/contract/status';
import { standingsOf } from '@footprint/core/guidance/questions/progress';
import { questionsFor } from '@footprint/core/guidance/questions/questions';
import { commonTexts } from '@footprint/core/i18n/common';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { FooterSummary } from '@/components/shell/FooterSummary';
import { WizardScreen } from '@/components/shell/WizardScreen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { Checklist } from './Checklist';
import { Questions } from './Questions';
import { useSuggest } from './useSuggest';

type Props = { id: string; /** The question to open at. */ questionId?: string };

const VIEWS = ['questions', 'checklist'] as const;

export const SourcesStep = ({ id, questionId }: Props): ReactElement => {
  const t = useTranslate();
  const scroll = useRef<ScrollView>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('questions');
  const [reached, setReached] = useState<string>();
  const inventory = useInventory(id, (whole) => whole);
  const suggest = useSuggest(inventory, () => setView('checklist'));

  const standings = questionsFor(inventory).map(standingsOf(inventory));
  const answered = standings.filter(({ value }) => value !== null).length;
  const ready = hasSource(inventory.footprint);
  const count = inventory.footprint.cards.filter(({ source }) => source.countsTowards !== 'memo').length;

  const footer = (
    <FooterSummary
      caption={ready ? t(texts.answered, { answered, asked: standings.length }) : t(texts.needOne)}
      figure={t(texts.sources, { count })}
    >
      <Button
        label={t(commonTexts.next)}
        disabled={!ready}
        onPress={() => router.replace(`/assessment/${id}/entries`)}
      />
    </FooterSummary>
  );

  return (
    <WizardScreen
      step={2}
      title={t(texts.heading)}
      scrollRef={scroll}
      footer={footer}
      onBack={() => router.replace(`/assessment/${id}/period`)}
    >
      <Row wrap>
        <Row wrap role="tablist" aria-label={t(texts.views)} style={styles.tabs}>
          {VIEWS.map((each) => (
            <Chip
              key={each}
              role="tab"
              grow
              label={t(texts[each])}
              selected={each === view}
              onPress={() => setView(each)}
            />
          ))}
        </Row>
        <Chip grow icon="suggest" label={t(texts.suggest)} disabled={suggest.disabled} onPress={suggest.run} />
      </Row>
      {suggest.notice && <Notice {...suggest.notice} />}
      {view === 'questions' ? (
        <Questions
          inventory={inventory}
          standings={standings}
          targetId={questionId === reached ? undefined : questionId}
          onTargetAt={(y) => {
            scroll.current?.scrollTo({ y, animated: false });
            setReached(questionId);
          }}
        />
      ) : (
        <Checklist inventory={inventory} />
      )}
    </WizardScreen>
  );
};

const styles = StyleSheet.create({ tabs: { flexGrow: 2, maxWidth: '100%' } });
