import { commonTexts } from '@footprint/core/i18n/common';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useFeedback } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { colors, radius, shadows, space } from '@/theme';

export const ConfirmDialog = (): ReactElement | null => {
  const t = useTranslate();
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t(commonTexts.cancel), destructive, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
        <View style={styles.dialog}>
          <Txt variant="heading" role="heading" aria-level={2}>
            {title}
          </Txt>
          {!!message && <Txt tone="muted">{message}</Txt>}
          <Row wrap style={styles.answers}>
            <Button grow variant="secondary" label={cancelLabel} style={styles.answer} onPress={() => answer(false)} />
            <Button
              grow
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              style={styles.answer}
              onPress={() => answer(true)}
            />
          </Row>
        </View>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.xl,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.xl,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  answers: { marginTop: space.md },
  answer: { minHeight: 50, borderRadius: radius.lg },
});
