import { formatQuantity } from '@footprint/core/calculation/workingText';
import type { Breakdown } from '@footprint/core/report/breakdowns';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';

type Props = { breakdown: Breakdown; onCard: (key: string) => void; onClose: () => void };

export const BreakdownSheet = ({ breakdown: { title, parts, result, note }, onCard, onClose }: Props): ReactElement => {
  const t = useTranslate();
  return (
    <Sheet title={title} onClose={onClose}>
      {parts.map(({ name, kg, cardKey }) =>
        cardKey ? (
          <ListRow key={cardKey} label={name} detail={formatQuantity(kg, 'kg', t)} onPress={() => onCard(cardKey)} />
        ) : (
          <Column key={name}>
            <Txt variant="strong">{name}</Txt>
            <Txt variant="caption" tone="muted">
              {formatQuantity(kg, 'kg', t)}
            </Txt>
          </Column>
        ),
      )}
      {parts.length > 0 && <Divider />}
      {result && <Txt variant="heading">{result}</Txt>}
      {note && <Txt tone="muted">{note}</Txt>}
    </Sheet>
  );
};
