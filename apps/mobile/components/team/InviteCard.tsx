import { localDate } from '@footprint/core/calculation/dates';
import { formatDate } from '@footprint/core/calculation/dateText';
import type { Invite } from '@footprint/core/contract/accounts';
import { teamTexts as texts } from '@footprint/core/i18n/account';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { useConfirmedAction } from '@/components/forms/useConfirmedAction';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { notify } from '@/store/feedback';
import { useLocale, useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import { revokeInvite } from '@/store/team';

type Props = { invite: Invite; online: boolean };

export const InviteCard = ({ invite, online }: Props): ReactElement => {
  const t = useTranslate();
  const act = useConfirmedAction();
  const organization = useSession((session) => session.organization?.name ?? '');
  const date = formatDate(localDate(new Date(invite.expiresAt)), useLocale());
  const code = `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`;

  const copy = async (text: string, done: string): Promise<void> =>
    (await setStringAsync(text)) ? notify(done) : notify(t(texts.notCopied), { tone: 'warning' });

  const share = (): void => {
    const message = t(texts.shareMessage, { organization, code, date });
    // Most desktop browsers have no share sheet. A browser that has one rejects when the user closes it.
    Share.share({ message }).catch(async (error: Error) => {
      if (error.name !== 'AbortError') await copy(message, t(texts.messageCopied));
    });
  };

  const revoke = (): Promise<void> =>
    act(() => revokeInvite(invite.code), {
      title: t(texts.revokeTitle, { code }),
      message: t(texts.revokeMessage),
      confirmLabel: t(texts.revoke),
    });

  return (
    <Panel role="group" aria-label={code}>
      <Column>
        <Row wrap spread>
          <Txt variant="title" selectable testID="invite-code">
            {code}
          </Txt>
          <TextLink tone="danger" label={t(texts.revoke)} disabled={!online} onPress={revoke} />
        </Row>
        <Txt variant="caption" tone="muted">
          {t(texts.validUntil, { date })}
        </Txt>
      </Column>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="copy"
          label={t(texts.copy)}
          onPress={() => copy(code, t(texts.copied))}
        />
        <Button grow variant="secondary" icon="share" label={t(texts.share)} onPress={share} />
      </Row>
    </Panel>
  );
};
