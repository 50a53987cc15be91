import type { Inventory } from '@footprint/core/contract/assessments';
import type { Fold } from '@footprint/core/guidance/checklist/checklist';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { space, TARGET } from '@/theme';
import { SourceRow } from './SourceRow';
import { TOPIC_ICONS } from './topicIcons';

type Props = { fold: Fold; inventory: Inventory };

/** A family's variants behind one row. Those that are ticked show even while it is folded. */
export const FamilyRows = ({ fold: { family, sources }, inventory }: Props): ReactElement => {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const ticked = sources.filter(({ id }) => inventory.footprint.cards.some(({ source }) => source.id === id));
  // A row that is unticked stays in sight, so that the next tap does not land on its neighbour.
  const [seen, setSeen] = useState(ticked);
  if (ticked.some((source) => !seen.includes(source))) setSeen([...seen, ...ticked]);

  if (sources.length === 1) {
    return (
      <>
        <Divider />
        <SourceRow source={sources[0]} inventory={inventory} />
      </>
    );
  }
  return (
    <>
      <Divider />
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap="md">
          <Icon name={TOPIC_ICONS[family.topic]} size={22} tone={ticked.length > 0 ? 'accent' : 'muted'} />
          <Txt variant="strong" grow>
            {t(family.name)}
          </Txt>
          <Column style={styles.arrow}>
            <Icon name={open ? 'collapse' : 'expand'} size={22} tone="muted" />
          </Column>
        </Row>
      </Tappable>
      {sources
        .filter((source) => open || seen.includes(source))
        .map((source) => (
          <Column key={source.id} style={styles.variant}>
            <SourceRow source={source} inventory={inventory} />
          </Column>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  arrow: { width: TARGET, alignItems: 'center' },
  variant: { paddingLeft: space.lg },
});
