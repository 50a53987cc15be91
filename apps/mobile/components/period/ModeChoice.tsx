import { SCOPE_MODES, type ScopeMode } from '@footprint/core/calculation/footprint';
import type { Sector } from '@footprint/core/contract/accounts';
import { recommendMode } from '@footprint/core/guidance/scopes';
import { modeMeanings, modeNames, stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { scopeModeTexts } from '@footprint/core/i18n/terms';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { OptionCard } from '@/components/ui/OptionCard';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { ScopeSheet } from './ScopeSheet';

type Props = {
  value: ScopeMode;
  onChange: (mode: ScopeMode) => void;
  sector: Sector;
  lastMode?: ScopeMode;
  readOnly: boolean;
};

export const ModeChoice = ({ value, onChange, sector, lastMode, readOnly }: Props): ReactElement => {
  const t = useTranslate();
  const [explaining, setExplaining] = useState(false);
  const recommended = recommendMode(sector, lastMode);
  return (
    <>
      <Row>
        <Txt variant="heading" role="heading" aria-level={2} grow>
          {t(texts.howFar)}
        </Txt>
        <IconButton icon="info" tone="accent" label={t(texts.explainScopes)} onPress={() => setExplaining(true)} />
      </Row>
      <Column gap="md" role="radiogroup" aria-label={t(texts.howFar)}>
        {SCOPE_MODES.map((mode) => (
          <OptionCard key={mode} selected={mode === value} disabled={readOnly} onPress={() => onChange(mode)}>
            <Txt variant="strong">
              {t(modeNames[mode])}{' '}
              <Txt variant="caption" tone="muted">
                {t(scopeModeTexts[mode])}
              </Txt>
            </Txt>
            <Txt variant="caption" tone="muted">
              {t(modeMeanings[mode])}
            </Txt>
            {mode === recommended.mode && (
              <Txt variant="caption" tone="accent">
                {t(texts.recommended)}: {t(recommended.why)}
              </Txt>
            )}
          </OptionCard>
        ))}
      </Column>
      {explaining && <ScopeSheet sector={sector} onClose={() => setExplaining(false)} />}
    </>
  );
};
