import { rangeOf } from '@footprint/core/calculation/dates';
import { formatRange } from '@footprint/core/calculation/dateText';
import type { Inventory } from '@footprint/core/contract/assessments';
import type { Standing } from '@footprint/core/guidance/questions/progress';
import { questionGroups } from '@footprint/core/guidance/questions/questions';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Term } from '@/components/sheets/GlossarySheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import { QuestionCard } from './QuestionCard';
import { answerQuestion } from './selectSources';

type Props = {
  inventory: Inventory;
  standings: Standing[];
  targetId?: string;
  /** Called with where the target question lies in the scrolling content. */
  onTargetAt: (y: number) => void;
};

export const Questions = ({ inventory, standings, targetId, onTargetAt }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const { assessment } = inventory;

  return (
    <>
      <Txt variant="caption" tone="muted">
        {t(texts.aboutPeriod, { range: formatRange(rangeOf(assessment), locale) })}
      </Txt>
      {questionGroups(inventory).map(({ id, questions }) => {
        const group = standings.filter(({ question }) => questions.includes(question));
        const open = group.filter(({ value }) => value === null);
        return (
          <Fragment key={id}>
            {id !== 'opening' && (
              <Row>
                <Column grow>
                  <Txt variant="heading" role="heading" aria-level={2}>
                    {t(texts[id])}
                  </Txt>
                  <Txt variant="caption" tone="muted">
                    {t(texts[`${id}About`])}
                  </Txt>
                </Column>
                <Term id={id === 'likely' ? 'scope' : 'category'} iconOnly />
              </Row>
            )}
            {group.map((standing) => (
              <View
                key={standing.question.id}
                onLayout={
                  standing.question.id === targetId ? ({ nativeEvent }) => onTargetAt(nativeEvent.layout.y) : undefined
                }
              >
                <QuestionCard inventory={inventory} standing={standing} />
              </View>
            ))}
            {id === 'unlikely' && open.length > 1 && (
              <Button
                variant="secondary"
                label={t(texts.noToRest)}
                onPress={() => open.forEach(({ question }) => void answerQuestion(assessment.id, question, 'no'))}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
};
