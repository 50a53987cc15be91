import type { Assessment } from '@footprint/core/contract/assessments';
import { allows } from '@footprint/core/contract/status';
import { finalizeTexts } from '@footprint/core/i18n/stepReview';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useConfirmedAction } from '@/components/forms/useConfirmedAction';
import { Button } from '@/components/ui/Button';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { deleteAssessment, reopen } from '@/store/edits';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';

type Props = { assessment: Assessment; onDeleted: () => void };

/** Reopening and deleting, while the status allows them. */
export const OwnerActions = ({ assessment: { id, status, title }, onDeleted }: Props): ReactElement | null => {
  const t = useTranslate();
  const online = useOnline();
  const owner = useSession(({ role }) => role === 'owner');
  const run = useConfirmedAction();
  const [busy, setBusy] = useState(false);
  if (!owner || !allows(status, 'delete')) return null;

  const whileBusy = (call: Promise<void>): Promise<void> => {
    setBusy(true);
    return call.finally(() => setBusy(false));
  };
  const askToReopen = (): Promise<void> =>
    run(() => whileBusy(reopen(id)).then(() => router.setParams({ readOnly: undefined })), {
      title: t(finalizeTexts.reopenTitle),
      message: t(finalizeTexts.reopenMessage),
      confirmLabel: t(finalizeTexts.reopen),
      destructive: false,
    });
  const askToDelete = (): Promise<void> =>
    run(() => whileBusy(deleteAssessment(id)).then(onDeleted), {
      title: t(finalizeTexts.deleteTitle, { title }),
      message: t(finalizeTexts.deleteMessage),
      confirmLabel: t(finalizeTexts.deleteConfirm),
    });

  const disabled = !online || busy;
  return (
    <>
      {allows(status, 'reopen') && (
        <Button
          variant="secondary"
          icon="reopen"
          label={t(finalizeTexts.reopen)}
          disabled={disabled}
          onPress={askToReopen}
        />
      )}
      <TextLink centered tone="danger" label={t(finalizeTexts.delete)} disabled={disabled} onPress={askToDelete} />
      {!online && (
        <Txt variant="caption" tone="muted" align="center">
          {t(finalizeTexts.manageOffline)}
        </Txt>
      )}
    </>
  );
};
