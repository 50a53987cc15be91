import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, type ScrollViewProps } from 'react-native';
import { FormScroll } from '@/components/shell/FormScroll';

type Props = {
  keys: string[];
  /** The card to bring into view. A new object scrolls again. */
  target: { cardKey: string } | null;
  renderCard: (key: string) => ReactElement;
  header: ReactElement;
  footer: ReactElement | null;
};

const FIRST_CARDS = 4;

const keyOf = (key: string): string => key;
const scroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => <FormScroll {...props} />;

/** Draws only the cards near the screen. Unlike a recycling list it keeps them in order, which a keyboard needs. */
export const CardList = ({ keys, target, renderCard, header, footer }: Props): ReactElement => {
  const list = useRef<FlatList<string>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const index = target ? keys.indexOf(target.cardKey) : -1;
  const scrolledFor = useRef<Props['target']>(null);

  useEffect(() => {
    if (index < 0 || scrolledFor.current === target) return;
    scrolledFor.current = target;
    list.current?.scrollToIndex({ index, animated: false });
  }, [target, index]);
  useEffect(() => () => clearTimeout(retry.current), []);

  return (
    <FlatList
      ref={list}
      data={keys}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderCard(item)}
      renderScrollComponent={scroller}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={FIRST_CARDS}
      maxToRenderPerBatch={FIRST_CARDS}
      // Android would drop the focus of a field whose card is clipped.
      removeClippedSubviews={false}
      // Cards differ in height, so a far one is reached by scrolling to the last that was measured, again and again.
      onScrollToIndexFailed={({ index: wanted, highestMeasuredFrameIndex, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: highestMeasuredFrameIndex * averageItemLength, animated: false });
        clearTimeout(retry.current);
        retry.current = setTimeout(() => {
          if (wanted < (list.current?.props.data?.length ?? 0))
            list.current?.scrollToIndex({ index: wanted, animated: false });
        }, 50);
      }}
    />
  );
};

// A browser measures every item of a flex column again when one changes, which took longer than a keystroke's script.
const styles = StyleSheet.create({
  list: Platform.select({ web: { display: 'block', contain: 'strict' } as object, default: {} }),
  content: Platform.select({ web: { display: 'block', marginHorizontal: 'auto' } as object, default: { gap: 0 } }),
});
