import { commonTexts } from '@footprint/core/i18n/common';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/shell/FormScroll';
import { Overlays } from '@/components/shell/Overlays';
import { useCovered } from '@/components/shell/useCovered';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { confirmDiscard, useFeedback } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { colors, column, GUTTER, space } from '@/theme';
import { SheetFrame } from './SheetFrame';

type Props = {
  title: string;
  onClose: () => void;
  /** An icon chip before the title. */
  leading?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Asks before closing, because typed text would be lost. */
  dirty?: boolean;
  /** Takes the full height, for content that grows and shrinks as the user searches. */
  tall?: boolean;
  children: ReactNode;
};

/**
 * Open while it is mounted. To stack a second sheet, render it among the children of the first: iOS presents only
 * one modal from each parent.
 */
export const Sheet = ({ title, onClose, leading, footer, dirty, tall, children }: Props): ReactElement => {
  const t = useTranslate();
  const covered = useCovered();
  const asking = useFeedback(({ question }) => !!question);
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const maxHeight = room - insets.top - space.xl;

  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard(t))) onClose();
  };

  const backdrop = (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={close} />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered || asking}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
          <SheetFrame maxHeight={maxHeight} backdrop={backdrop} onDragAway={close}>
            <View
              style={[styles.body, tall && { height: maxHeight }, { paddingBottom: insets.bottom }]}
              onAccessibilityEscape={close}
            >
              <Row gap="md" style={styles.header}>
                {leading}
                <Txt variant="heading" role="heading" aria-level={2} grow>
                  {title}
                </Txt>
                <IconButton icon="close" tone="muted" label={t(commonTexts.close)} onPress={close} />
              </Row>
              <FormScroll>{children}</FormScroll>
              {!!footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </SheetFrame>
        </View>
      </KeyboardAvoidingView>
      {!covered && <Overlays />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { ...column, flex: 1 },
  body: { flexShrink: 1 },
  header: { paddingLeft: GUTTER, paddingRight: space.sm, paddingBottom: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
