import type { Member } from '@footprint/core/contract/accounts';
import { teamTexts as texts } from '@footprint/core/i18n/account';
import type { ReactElement } from 'react';
import { useConfirmedAction } from '@/components/forms/useConfirmedAction';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import { removeMember } from '@/store/team';

type Props = { member: Member; online: boolean };

export const MemberRow = ({ member: { userId, displayName: name, email, role }, online }: Props): ReactElement => {
  const t = useTranslate();
  const act = useConfirmedAction();
  const viewer = useSession();
  const removeLabel = t(texts.removeName, { name });
  const remove = (): Promise<void> =>
    act(() => removeMember(userId), {
      title: removeLabel,
      message: t(texts.removeMessage),
      confirmLabel: t(texts.remove),
    });
  return (
    <Row gap="md">
      <IconChip icon="person" tint={role === 'owner' ? 'accent' : 'neutral'} size={40} round />
      <Column grow>
        <Row wrap>
          <Txt variant="strong">{userId === viewer.user?.id ? t(texts.you, { name }) : name}</Txt>
          {role === 'owner' && <Badge tone="accent" label={t(texts.owner)} />}
        </Row>
        <Txt variant="caption" tone="muted">
          {email}
        </Txt>
      </Column>
      {role === 'member' && viewer.role === 'owner' && (
        <IconButton icon="delete" tone="muted" label={removeLabel} disabled={!online} onPress={remove} />
      )}
    </Row>
  );
};
