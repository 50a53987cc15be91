import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewProps } from 'react-native';
import { column, GUTTER, space } from '@/theme';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

// Leaves room for the hint or error under a field.
const CLEARANCE = 48;

/** The padding and width of a screen's content, also for a list that scrolls by itself. */
export const contentStyle = { ...column, paddingHorizontal: GUTTER, paddingTop: space.xs, paddingBottom: space.xl };

/** Scrolls, and brings the field in use back into view once the keyboard has taken its room. */
export const FormScroll = ({ ref, contentContainerStyle, onScroll, ...rest }: Props): ReactElement => {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroll.current as ScrollView);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
          const hidden = fieldTop + fieldHeight + CLEARANCE - (top + height);
          if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
        });
      });
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({ content: { ...contentStyle, gap: space.md } });
