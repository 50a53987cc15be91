import type { Inventory } from '@footprint/core/contract/assessments';
import { awaitsChoice, type Standing } from '@footprint/core/guidance/questions/progress';
import type { Choice, Step } from '@footprint/core/guidance/questions/types';
import { selectedCards, sourceOfCard } from '@footprint/core/guidance/selection';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { toggleQuestionChoice } from './selectSources';

type Props = { inventory: Inventory; standing: Standing };

/** What follows from one step that was taken: its note, its follow-up, and so on down through the choices made. */
const Consequences = ({ step, ...props }: Props & { step: Step }): ReactElement => {
  const t = useTranslate();
  const [showAll, setShowAll] = useState(false);
  const { assessment, organization } = props.inventory;
  const { question, chosen } = props.standing;
  const { followUp, note, notCovered } = step;

  const choices = followUp?.choices ?? [];
  const taken = choices.filter((choice) => chosen.includes(choice));
  const isUsual = ({ usualIn }: Choice): boolean => usualIn?.includes(organization.sector) ?? true;
  const shown = choices.filter((choice) => showAll || isUsual(choice) || taken.includes(choice));
  const hasOwnFigure = taken.some(({ adds }) => adds);

  return (
    <>
      {note && <Notice icon="tip" message={t(note)} />}
      {notCovered && !hasOwnFigure && <Notice tone="warning" icon="info" message={t(texts.notCovered)} />}
      {followUp && (
        <Column gap="sm" role="group" aria-label={t(followUp.ask)}>
          <Txt variant="label">{t(followUp.ask)}</Txt>
          <Row wrap>
            {shown.map((choice) => (
              <Chip
                key={choice.id}
                role="checkbox"
                label={t(choice.label)}
                selected={taken.includes(choice)}
                onPress={() => void toggleQuestionChoice(assessment.id, question, choice)}
              />
            ))}
            {shown.length < choices.length && <Chip label={t(texts.more)} onPress={() => setShowAll(true)} />}
          </Row>
        </Column>
      )}
      {taken.map((choice) => (
        <Consequences key={choice.id} step={choice} {...props} />
      ))}
    </>
  );
};

export const AfterYes = ({ inventory, standing }: Props): ReactElement => {
  const t = useTranslate();
  const { question, cardKeys } = standing;
  const names = cardKeys.flatMap((key) => sourceOfCard(inventory.assessment, key)?.name ?? []).map((name) => t(name));
  const cards = selectedCards(inventory);
  const suggested = cardKeys.every((key) => cards.get(key)?.some((entry) => entry.suggested));
  const waitsForFuel = names.length === 0 && question.category === 's3_cat03';
  return (
    <>
      <Consequences step={question} inventory={inventory} standing={standing} />
      {names.length === 0 && awaitsChoice(standing) && (
        <Txt variant="caption" tone="warning">
          {t(texts.nothingYet)}
        </Txt>
      )}
      {(names.length > 0 || waitsForFuel) && (
        <Row aria-live="polite">
          <Icon name="done" size={18} tone="accent" />
          <Txt variant="caption" tone="accent" grow>
            {waitsForFuel
              ? t(texts.followsLater)
              : t(suggested ? texts.addedBySuggest : texts.added, { sources: names.join(' · ') })}
          </Txt>
        </Row>
      )}
    </>
  );
};
