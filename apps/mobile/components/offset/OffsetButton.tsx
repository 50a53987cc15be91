import { offsetTexts } from '@footprint/core/i18n/offset';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { useInventory } from '@/store/inventory';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import { offsetObstacle } from './offsetObstacle';

type Props = { assessmentId: string };

/** The way to the certificate for anyone and, until there is one, to offsetting for the owner. */
export const OffsetButton = ({ assessmentId }: Props): ReactElement | null => {
  const t = useTranslate();
  const online = useOnline();
  const role = useSession((session) => session.role);
  const assessment = useInventory(assessmentId, (inventory) => inventory.assessment);
  const open = (screen: 'offset' | 'certificate') => (): void => router.push(`/assessment/${assessmentId}/${screen}`);

  if (assessment.status === 'offset') {
    return <Button icon="certificate" label={t(offsetTexts.viewCertificate)} onPress={open('certificate')} />;
  }
  if (role !== 'owner') return null;
  const obstacle = offsetObstacle(assessment, role) ?? (online ? null : offsetTexts.needsNetwork);
  return (
    <Column gap="xs">
      <Button
        icon="leaf"
        variant={assessment.status === 'draft' ? 'secondary' : 'primary'}
        label={t(assessment.status === 'offset_pending' ? offsetTexts.resume : offsetTexts.offset)}
        disabled={obstacle !== null}
        onPress={open('offset')}
      />
      {obstacle && (
        <Txt variant="caption" tone="muted" align="center">
          {t(obstacle)}
        </Txt>
      )}
    </Column>
  );
};
