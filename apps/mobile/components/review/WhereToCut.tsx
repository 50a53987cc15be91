import { Exact } from '@footprint/core/calculation/decimal';
import { formatKg, formatTonnes } from '@footprint/core/calculation/format';
import { DEFAULT_CUT_PERCENT, savedKg, type Reduction } from '@footprint/core/guidance/reductions';
import { reviewTexts as texts } from '@footprint/core/i18n/stepReview';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { IconChip } from '@/components/ui/IconChip';
import { NumberField } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { iconForSource } from '@/components/ui/sourceIcons';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { Section } from './Section';

type Props = { reductions: readonly Reduction[] };

const Cut = ({ card, actions, upstreamKg }: Reduction): ReactElement => {
  const t = useTranslate();
  const [typed, setTyped] = useState<string | null>(DEFAULT_CUT_PERCENT);
  const name = t(card.source.name);
  const tooMuch = typed !== null && new Exact(typed).greaterThan(100);
  const percent = tooMuch ? null : typed;
  const saved = savedKg(card, percent ?? '0');
  const upstream = formatTonnes(savedKg({ kg: upstreamKg }, percent ?? '0'));
  return (
    <Column gap="sm" testID={`cut-${card.key}`}>
      <Row gap="md">
        <IconChip icon={iconForSource(card.source)} tint={card.source.scope} size={36} />
        <Txt variant="strong" role="heading" aria-level={3} grow>
          {name}
        </Txt>
      </Row>
      {actions.map((action, index) => (
        <Row top key={action.en}>
          <Txt variant="caption" tone="accent">
            {index + 1}.
          </Txt>
          <Txt variant="caption" grow>
            {t(action)}
          </Txt>
        </Row>
      ))}
      <Row wrap gap="md">
        <NumberField
          hideLabel
          label={t(texts.cutBy, { name })}
          icon="down"
          suffix="%"
          value={typed}
          error={tooMuch ? t(texts.cutRange) : undefined}
          style={styles.percent}
          onChange={setTyped}
        />
        {percent !== null && (
          <Txt variant="strong" tone="accent" aria-live="polite">
            {t(texts.saves, { tonnes: formatTonnes(saved) })}
          </Txt>
        )}
      </Row>
      {percent !== null && (
        <Txt variant="tiny" tone="muted">
          {t(texts.savesWorking, { kg: formatKg(card.kg), percent, savedKg: formatKg(saved) })}
          {upstream !== '0.00' && t(texts.savesUpstream, { tonnes: upstream })}
        </Txt>
      )}
    </Column>
  );
};

export const WhereToCut = ({ reductions }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <Section title={t(texts.cutFirst)} note={t(texts.cutIntro)}>
      {reductions.map((reduction) => (
        <Fragment key={reduction.card.key}>
          <Divider />
          <Cut {...reduction} />
        </Fragment>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({ percent: { width: 132 } });
