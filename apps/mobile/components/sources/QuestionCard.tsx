import type { Inventory } from '@footprint/core/contract/assessments';
import type { Standing } from '@footprint/core/guidance/questions/progress';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Column';
import { IconChip } from '@/components/ui/IconChip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { AfterNo } from './AfterNo';
import { AfterYes } from './AfterYes';
import { answerQuestion } from './selectSources';
import { TOPIC_ICONS } from './topicIcons';

type Props = { inventory: Inventory; standing: Standing };

const VALUES = ['yes', 'no', 'unsure'] as const;

export const QuestionCard = ({ inventory, standing }: Props): ReactElement => {
  const t = useTranslate();
  const { id, boundary } = inventory.assessment;
  const { question, value } = standing;
  const hint = (boundary === 'financial' && question.financialHint) || question.hint;
  return (
    <Panel role="group" aria-label={t(question.ask)}>
      <Row gap="md">
        <IconChip icon={TOPIC_ICONS[question.topic]} tint={question.scope} />
        <Column grow>
          <Txt variant="strong">{t(question.ask)}</Txt>
        </Column>
      </Row>
      {hint && (
        <Txt variant="caption" tone="muted">
          {t(hint)}
        </Txt>
      )}
      <ChoiceChips
        label={t(question.subject)}
        options={VALUES.map((each) => ({ value: each, label: t(texts[each]) }))}
        value={value}
        onChange={(next) => void answerQuestion(id, question, next)}
      />
      {value === 'yes' && <AfterYes inventory={inventory} standing={standing} />}
      {value === 'no' && question.category !== 's2_memo' && <AfterNo assessmentId={id} standing={standing} />}
      {value === 'unsure' && (
        <Txt variant="caption" tone="warning" aria-live="polite">
          {t(question.whomToAsk)} {t(texts.remindLater)}
        </Txt>
      )}
    </Panel>
  );
};
