import { commonTexts } from '@footprint/core/i18n/common';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View, type ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { colors, column, GUTTER, space } from '@/theme';
import { FormScroll } from './FormScroll';
import { Ground } from './Ground';

export type ScreenProps = {
  title?: string;
  /** The arrow, and Android's back button. */
  onBack?: () => void;
  /** Pinned at the top, beside the back arrow. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False where the child is a list that scrolls by itself. Give that list `contentStyle`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  children: ReactNode;
};

export const Screen = ({
  title,
  onBack,
  header,
  footer,
  scroll = true,
  scrollRef,
  inTabs,
  children,
}: ScreenProps): ReactElement => {
  const t = useTranslate();
  const focused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || !onBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [focused, onBack]);

  const heading = !!title && (
    <Txt variant="title" role="heading">
      {title}
    </Txt>
  );
  return (
    <View role="main" aria-hidden={!focused} style={[styles.screen, !focused && styles.inactive]}>
      <Ground />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView edges={inTabs || footer ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
          <Row gap="xs" style={styles.header}>
            {onBack && <IconButton icon="back" label={t(commonTexts.back)} style={styles.back} onPress={onBack} />}
            {header}
          </Row>
          <SyncNotices />
          {scroll ? (
            <FormScroll ref={scrollRef} contentContainerStyle={styles.content}>
              {heading}
              {children}
            </FormScroll>
          ) : (
            <>
              {heading && <View style={styles.heading}>{heading}</View>}
              <View style={styles.fill}>{children}</View>
            </>
          )}
        </SafeAreaView>
        {!!footer && (
          <SafeAreaView edges={inTabs ? [] : ['bottom']} style={styles.bar}>
            <View style={styles.footer}>{footer}</View>
          </SafeAreaView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  // A browser would still tab through the controls of a covered screen.
  inactive: Platform.select({ web: { visibility: 'hidden' } as object, default: {} }),
  fill: { flex: 1 },
  header: { ...column, paddingHorizontal: GUTTER, paddingTop: space.md },
  back: { marginLeft: -space.md },
  heading: { ...column, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  content: { flexGrow: 1 },
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.bar },
  footer: { ...column, gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.md },
});
