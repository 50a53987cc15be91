import { commonTexts } from '@footprint/core/i18n/common';
import type { Translate } from '@footprint/core/i18n/text';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Toast = {
  message: string;
  tone?: 'accent' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
};

type Feedback = { question: (Question & { answer: (confirmed: boolean) => void }) | null; toast: Toast | null };

export const useFeedback = create<Feedback>(() => ({ question: null, toast: null }));

/** Asks in a dialog. `Alert.alert` would do nothing in a browser. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useFeedback.getState().question?.answer(false);
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });

/** Asks before typed text is lost. */
export const confirmDiscard = (t: Translate): Promise<boolean> =>
  confirm({
    title: t(commonTexts.discardTitle),
    confirmLabel: t(commonTexts.discard),
    cancelLabel: t(commonTexts.keepEditing),
    destructive: true,
  });

/** Shows a toast for a few seconds. */
export const notify = (message: string, options?: Omit<Toast, 'message'>): void => {
  useFeedback.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
};

export const dismissToast = (): void => useFeedback.setState({ toast: null });
