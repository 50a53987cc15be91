import { followsOthers, isEmpty } from '@footprint/core/calculation/card';
import { isPlain } from '@footprint/core/guidance/cardEntries';
import { categoryTexts, terms } from '@footprint/core/i18n/terms';
import { memo, useCallback, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { CardFindings } from '@/components/data/CardFindings';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useTranslate } from '@/store/language';
import { space } from '@/theme';
import { CardActions } from './CardActions';
import { CardHeader } from './CardHeader';
import { useCardView } from './cardView';
import { CardWorking } from './CardWorking';
import { EntryList } from './EntryList';
import { MonthGrid } from './MonthGrid';
import { PlainEntry } from './PlainEntry';
import { SiteStrips } from './SiteStrips';
import { StaleNotice } from './StaleNotice';
import type { Opening, Open } from './tools';

type Props = {
  assessmentId: string;
  cardKey: string;
  /** Set while the month grid is open. */
  months: Opening | undefined;
  /** Review sent the user here, so an empty card says what it needs. */
  sought: boolean;
  open: Open;
  onMonthsDone: (key: string) => void;
};

export const SourceCard = memo(
  ({ assessmentId, cardKey: key, months, sought, open, onMonthsDone }: Props): ReactElement | null => {
    const t = useTranslate();
    const view = useCardView(assessmentId, key);
    const closeMonths = useCallback(() => onMonthsDone(key), [onMonthsDone, key]);
    if (!view) return null;
    const { at, card, entries, frame } = view;
    const { source, category } = card;
    const inGrid = !!months && !frame.locked;
    const plain = isPlain(entries) && !followsOthers(source);
    const name = source.categories.length > 1 ? `${t(source.name)}, ${t(categoryTexts[category])}` : t(source.name);
    const result = (
      <>
        {sought && isEmpty(card) && !inGrid && <Notice tone="warning" message={t(terms.enterOrRemove)} />}
        {!frame.locked && <StaleNotice view={view} />}
        <CardFindings assessmentId={assessmentId} cardKey={key} />
        <CardWorking view={view} />
      </>
    );
    return (
      <Panel gap="sm" role="group" aria-label={name} testID={`card-${key}`} style={styles.card}>
        <CardHeader view={view} />
        {inGrid && (
          <MonthGrid key={months.entryId} entryId={months.entryId} view={view} open={open} onDone={closeMonths} />
        )}
        {!inGrid && plain && (
          <PlainEntry view={view} open={open}>
            {result}
          </PlainEntry>
        )}
        {!inGrid && !plain && (
          <>
            <SiteStrips view={view} />
            <EntryList view={view} open={open} />
          </>
        )}
        {(inGrid || !plain) && result}
        {!frame.locked && <CardActions {...{ at, source, category, plain, open }} byMonth={inGrid} />}
      </Panel>
    );
  },
);

const styles = StyleSheet.create({
  // Containment lets a browser reuse the other cards' layout and paint.
  card: { marginTop: space.md, ...Platform.select({ web: { contain: 'layout paint' } as object }) },
});
