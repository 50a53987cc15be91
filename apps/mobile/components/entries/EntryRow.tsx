import { formatKg } from '@footprint/core/calculation/format';
import { calculateLine } from '@footprint/core/calculation/line';
import type { Source } from '@footprint/core/catalog/types';
import type { Entry } from '@footprint/core/contract/entries';
import { isStranded } from '@footprint/core/contract/status';
import { describeWorking } from '@footprint/core/guidance/calculators/describe';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { terms } from '@footprint/core/i18n/terms';
import { unitTexts } from '@footprint/core/i18n/units';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EntryDocuments } from '@/components/documents/EntryDocuments';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useLocale, useTranslate } from '@/store/language';
import type { Frame } from './cardView';
import { OpensEntry } from './OpensEntry';
import { quantityOf, daysOf } from './wording';

type Props = { entry: Entry; source: Source; frame: Frame; onOpen: (entryId: string) => void };

export const EntryRow = memo(({ entry, source, frame, onOpen }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const line = source.countsTowards === 'memo' ? null : calculateLine(entry, source);
  const remarks = [describeWorking(entry, locale), entry.ownFactor && t(terms.ownFactor, entry.ownFactor), entry.note];
  return (
    <OpensEntry ruled locked={frame.locked} onPress={() => onOpen(entry.id)}>
      <Column grow>
        <Row spread wrap style={styles.line}>
          <Row gap="xs" wrap style={styles.quantity}>
            <Txt variant="strong">{quantityOf(entry, t)}</Txt>
            {entry.working?.estimated && <Badge tone="warning" label={t(terms.estimated)} />}
            {isStranded(entry, frame) && <Badge tone="danger" label={t(entryTexts.stranded)} />}
            {entry.documentIds.length > 0 && <Icon name="attach" tone="muted" size={16} />}
          </Row>
          {line && <Txt variant="caption">{`${formatKg(line.kg)} ${t(unitTexts['kg-CO2e'].symbol)}`}</Txt>}
        </Row>
        <Txt variant="caption">{[entry.site, daysOf(entry, locale)].filter(Boolean).join(' · ')}</Txt>
        {remarks.filter(Boolean).map((remark, index) => (
          <Txt key={index} variant="caption" tone="muted">
            {remark}
          </Txt>
        ))}
        {frame.locked && entry.documentIds.length > 0 && (
          <EntryDocuments assessmentId={entry.assessmentId} entryId={entry.id} />
        )}
      </Column>
    </OpensEntry>
  );
});

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  quantity: { flexShrink: 1 },
});
