import { settingsTexts as texts } from '@footprint/core/i18n/account';
import { useConfirmedAction } from '@/components/forms/useConfirmedAction';
import { leaveOrganization } from '@/store/account';
import { useTranslate } from '@/store/language';
import { countUnsent, deleteAccount, signOut } from '@/store/session';

/** The ways out. Each warns of edits that the server has not yet seen. */
export const useExits = (): Record<'signOut' | 'leave' | 'deleteAccount', () => Promise<void>> => {
  const t = useTranslate();
  const act = useConfirmedAction();

  const unsentWarning = async (): Promise<string> => {
    const count = await countUnsent();
    return count > 0 ? t(texts.unsent, { count }) : '';
  };

  const exit = async (label: string, consequence: string, action: () => Promise<void>): Promise<void> =>
    act(action, { title: label, message: `${consequence} ${await unsentWarning()}`.trim(), confirmLabel: label });

  return {
    signOut: async () => {
      const message = await unsentWarning();
      await act(
        signOut,
        message ? { title: t(texts.signOutTitle), message, confirmLabel: t(texts.signOut) } : undefined,
      );
    },
    leave: () => exit(t(texts.leave), t(texts.leaveMessage), leaveOrganization),
    deleteAccount: () => exit(t(texts.deleteAccount), t(texts.deleteAccountMessage), deleteAccount),
  };
};
