import type { Line } from '@footprint/core/calculation/line';
import { formatArithmetic, formatCitation, formatQuantity } from '@footprint/core/calculation/workingText';
import type { Source } from '@footprint/core/catalog/types';
import type { Entry } from '@footprint/core/contract/entries';
import { describeWorking } from '@footprint/core/guidance/calculators/describe';
import { describeWhere } from '@footprint/core/guidance/checks/subject';
import { reviewTexts } from '@footprint/core/i18n/stepReview';
import { terms } from '@footprint/core/i18n/terms';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';

type Props = { line: Line; source: Source; entry: Entry | undefined; onPress: () => void };

/** One entry's arithmetic, which leads back to the entry. */
export const SourceLine = ({ line, source, entry, onPress }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const working = entry && describeWorking(entry, locale);
  return (
    <Tappable onPress={onPress}>
      <Row>
        <Column grow>
          <Row wrap>
            <Txt variant="label">{(entry && describeWhere(entry, locale)) || t(reviewTexts.wholePeriod)}</Txt>
            {entry?.working?.estimated && <Badge tone="warning" label={t(terms.estimated)} />}
          </Row>
          {!!working && (
            <Txt variant="caption" tone="muted">
              {working}
            </Txt>
          )}
          <Txt variant="caption">
            {source.countsTowards === 'memo'
              ? formatQuantity(line.quantity, line.unit, t)
              : formatArithmetic(line, source, t)}
          </Txt>
          {!!line.ownFactorSource && (
            <Txt variant="caption" tone="muted">
              {formatCitation(line, source, t)}
            </Txt>
          )}
        </Column>
        <Icon name="next" tone="muted" />
      </Row>
    </Tappable>
  );
};
