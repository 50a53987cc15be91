import { followsOthers, type Card } from '@footprint/core/calculation/card';
import { bill } from '@footprint/core/guidance/calculators/bills';
import { calculatorsFor } from '@footprint/core/guidance/calculators/calculators';
import { isMetered } from '@footprint/core/guidance/coverage';
import { entryTexts } from '@footprint/core/i18n/stepEntry';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScanButton } from '@/components/documents/ScanButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslate } from '@/store/language';
import type { CardRef } from './cardView';
import type { Open } from './tools';

type Props = Pick<Card, 'source' | 'category'> & { at: CardRef; plain: boolean; byMonth: boolean; open: Open };

/** The likeliest next steps. The rest are under "More". */
export const CardActions = memo(({ at, source, category, plain, byMonth, open }: Props): ReactElement => {
  const t = useTranslate();
  const opener = (tool: string) => () => open({ cardKey: at.cardKey, tool });
  const [likeliest] = calculatorsFor(source, category);
  const typed = !followsOthers(source);
  return (
    <Column gap="xs">
      <Row wrap spread style={styles.links}>
        <TextLink label={t(entryTexts.guide)} onPress={opener('guide')} />
        {likeliest && <TextLink label={t(likeliest.title)} onPress={opener(likeliest.id)} />}
        {!typed && <TextLink label={t(entryTexts.more)} onPress={opener('more')} />}
      </Row>
      {typed && (
        <Row wrap>
          {!byMonth && (isMetered(source) || !plain) && (
            <Button grow variant="secondary" icon="calendar" label={t(entryTexts.byMonth)} onPress={opener('months')} />
          )}
          <Button grow variant="secondary" icon="add" label={t(entryTexts.addBill)} onPress={opener(bill.id)} />
          <ScanButton assessmentId={at.assessmentId} cardKey={at.cardKey} />
          <Button grow variant="secondary" icon="more" label={t(entryTexts.more)} onPress={opener('more')} />
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ links: { rowGap: 0 } });
