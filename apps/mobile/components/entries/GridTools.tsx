import type { Source } from '@footprint/core/catalog/types';
import { monthTexts } from '@footprint/core/i18n/stepEntry';
import { unitTexts, type UnitId } from '@footprint/core/i18n/units';
import { memo, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { UnitSelect } from './UnitSelect';

type Props = { source: Source; unit: UnitId; onUnit: (unit: UnitId) => void; onPaste: (text: string) => void };

export const GridTools = memo(({ source, unit, onUnit, onPaste }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <>
      <Row wrap spread>
        {source.allowedUnits.length > 1 ? (
          <UnitSelect beside source={source} value={unit} onChange={onUnit} />
        ) : (
          <Txt variant="strong">{t(unitTexts[unit].name)}</Txt>
        )}
        <TextLink icon="paste" label={t(monthTexts.paste)} onPress={() => onPaste('')} />
      </Row>
      <Txt variant="caption" tone="muted">
        {t(monthTexts.help)}
      </Txt>
    </>
  );
});
