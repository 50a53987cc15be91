import { scopesOf } from '@footprint/core/calculation/footprint';
import type { Scope } from '@footprint/core/catalog/types';
import type { Sector } from '@footprint/core/contract/accounts';
import { scopeExplanations, sectorExamples } from '@footprint/core/guidance/scopes';
import { stepPeriodTexts as texts } from '@footprint/core/i18n/stepPeriod';
import { scopeTexts, sectorTexts } from '@footprint/core/i18n/terms';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconChip } from '@/components/ui/IconChip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SCOPE_ICONS } from '@/components/ui/sourceIcons';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { ScopePicture } from './ScopePicture';

type Props = { sector: Sector; first?: Scope; onClose: () => void };

export const ScopeSheet = ({ sector, first = 1, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const [scope, setScope] = useState(first);
  const { name, meaning, papers, picture } = scopeExplanations[scope];
  return (
    <Sheet
      tall
      title={t(texts.explainScopes)}
      onClose={onClose}
      footer={<Button label={t(texts.understood)} onPress={onClose} />}
    >
      <Row wrap role="tablist">
        {scopesOf('123').map((each) => (
          <Chip
            key={each}
            role="tab"
            grow
            label={t(scopeTexts[each])}
            selected={each === scope}
            onPress={() => setScope(each)}
          />
        ))}
      </Row>
      <ScopePicture scope={scope} description={t(picture)} />
      <Row gap="md">
        <IconChip icon={SCOPE_ICONS[scope]} tint={scope} size={36} />
        <Txt variant="heading" role="heading" aria-level={3} grow>
          {t(name)}
        </Txt>
      </Row>
      <Txt>{t(meaning)}</Txt>
      <Notice
        icon="tip"
        title={t(texts.inYourSector, { sector: t(sectorTexts[sector]) })}
        message={t(sectorExamples[sector][scope])}
      />
      <Notice icon="bill" title={t(texts.papers)} message={t(papers)} />
    </Sheet>
  );
};
