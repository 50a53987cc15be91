import type { Inventory } from '@footprint/core/contract/assessments';
import { finalizeTexts } from '@footprint/core/i18n/stepReview';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';

type Props = { inventory: Inventory; readOnly: boolean; onFinalize: () => void; onDone: () => void };

export const ReviewFooter = ({ inventory: { assessment }, readOnly, onFinalize, onDone }: Props): ReactElement => {
  const t = useTranslate();
  const online = useOnline();
  const owner = useSession(({ role }) => role === 'owner');
  const done = <Button variant="secondary" label={t(finalizeTexts.done)} onPress={onDone} />;
  if (assessment.status !== 'draft') return done;
  if (readOnly) {
    return <Button label={t(finalizeTexts.continue)} onPress={() => router.replace(`/assessment/${assessment.id}`)} />;
  }
  return (
    <>
      {(!owner || !online) && (
        <Txt variant="caption" tone="muted" align="center">
          {t(owner ? finalizeTexts.needsNetwork : finalizeTexts.ownerOnly)}
        </Txt>
      )}
      {owner ? <Button label={t(finalizeTexts.finalize)} disabled={!online} onPress={onFinalize} /> : done}
    </>
  );
};
