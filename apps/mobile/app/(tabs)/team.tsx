import { tabTexts, teamTexts as texts } from '@footprint/core/i18n/account';
import { errorTexts } from '@footprint/core/i18n/errors';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { FailureNotice } from '@/components/states/FailureNotice';
import { FailureState } from '@/components/states/FailureState';
import { Skeleton } from '@/components/states/Skeleton';
import { InviteCard } from '@/components/team/InviteCard';
import { MemberRow } from '@/components/team/MemberRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { errorCodeOf } from '@/lib/requestError';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';
import { createInvite, useTeam } from '@/store/team';

const Team = (): ReactElement => {
  const t = useTranslate();
  const online = useOnline();
  const owner = useSession(({ role }) => role === 'owner');
  const { data: team, error, refetch } = useTeam(useIsFocused());
  const invite = useMutation({ mutationFn: createInvite });
  return (
    <Screen inTabs title={t(tabTexts.team)}>
      <Txt tone="muted">{t(texts.intro)}</Txt>
      {owner && !online && <Notice icon="offline" message={t(texts.offline)} />}
      {owner && (
        <Button
          icon="invite"
          label={t(texts.invite)}
          busy={invite.isPending}
          disabled={!online}
          onPress={invite.mutate}
        />
      )}
      <FailureNotice error={invite.error} />
      {!!team?.invites.length && (
        <Txt variant="heading" role="heading" aria-level={2}>
          {t(texts.pending)}
        </Txt>
      )}
      {team?.invites.map((each) => (
        <InviteCard key={each.code} invite={each} online={online} />
      ))}
      <Txt variant="heading" role="heading" aria-level={2}>
        {t(texts.members)}
      </Txt>
      {team && (
        <Panel gap="lg">
          {team.members.map((member) => (
            <MemberRow key={member.userId} member={member} online={online} />
          ))}
        </Panel>
      )}
      {!team &&
        (error ? (
          <FailureState message={t(errorTexts[errorCodeOf(error)])} onRetry={refetch} />
        ) : (
          <Skeleton heights={[80]} />
        ))}
    </Screen>
  );
};

export default Team;
