import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { dismissToast, useFeedback } from '@/store/feedback';
import { colors, column, radius, shadows, space, washes } from '@/theme';

const ICONS = { accent: 'done', warning: 'warning', danger: 'error' } as const;
const SHORT_MS = 3500;
const LONG_MS = 8000;

/** The message is kept in the store, so that it outlives the sheet that raised it. */
export const Toast = (): ReactElement | null => {
  const toast = useFeedback((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const brief = !toast.action && (toast.tone ?? 'accent') === 'accent';
    ToastMessage.show({ visibilityTime: brief ? SHORT_MS : LONG_MS, onHide: dismissToast });
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'accent', action } = toast;
  const card = (): ReactElement => (
    <View role="status" style={[styles.place, !action && styles.passive]}>
      <Row gap="md" style={[styles.toast, { borderColor: washes[tone].borderColor }]}>
        <Icon name={ICONS[tone]} tone={tone} />
        <Txt variant="label" grow>
          {message}
        </Txt>
        {action && (
          <TextLink
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
  return <ToastMessage topOffset={top + space.sm} config={{ success: card }} />;
};

const styles = StyleSheet.create({
  place: { ...column, paddingHorizontal: space.md },
  toast: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
});
