import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { dismissToast, useFeedback } from '@/store/feedback';
import { colors, column, radius, shadows, space, washes } from '@/theme';

const ICONS = { accent: 'done', warning: 'warning', danger: 'error' } as const;
const SHORT_MS = 3500;
const LONG_MS = 8000;

export const Toast = (): ReactElement => {
  const toast = useFeedback((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const { tone = 'accent', action } = toast ?? {};

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, action || tone !== 'accent' ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [toast, action, tone]);

  return (
    <View role="status" style={[styles.place, { top: top + space.sm }]}>
      {toast && (
        <Row gap="md" style={[styles.toast, { borderColor: washes[tone].borderColor }, !action && styles.passive]}>
          <Icon name={ICONS[tone]} tone={tone} />
          <Txt variant="label" grow>
            {toast.message}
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
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  toast: {
    ...column,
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
