import { settingsTexts, signInTexts as texts } from '@footprint/core/i18n/account';
import { errorTexts } from '@footprint/core/i18n/errors';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useGate } from '@/store/gate';
import { useTranslate } from '@/store/language';
import { redeemLink, useSession } from '@/store/session';

/**
 * Outside the gate, so that it stays to offer a password. It waits for a press: a mail scanner that opens the page
 * must not use up the link, and the user may want it in the phone app.
 */
const SignInLink = (): ReactElement => {
  const t = useTranslate();
  const gate = useGate();
  const user = useSession((session) => session.user);
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = params.token ?? /token=([\w-]+)/.exec(params['#'] ?? '')?.[1];
  const redeem = useMutation({ mutationFn: redeemLink });
  const [settingPassword, setSettingPassword] = useState(false);
  const moveOn = (): void => router.dismissTo(gate);

  if (redeem.isSuccess && user?.hasPassword !== false) return <Redirect href={gate} />;

  if (redeem.isSuccess) {
    const closeSheet = (): void => setSettingPassword(false);
    return (
      <WelcomeScreen title={t(texts.offerTitle)} aside={{ label: t(texts.notNow), onPress: moveOn }}>
        <Txt>{t(texts.offer)}</Txt>
        <Button label={t(settingsTexts.setPassword)} onPress={() => setSettingPassword(true)} />
        {settingPassword && <PasswordSheet hasPassword={false} onSaved={closeSheet} onClose={closeSheet} />}
      </WelcomeScreen>
    );
  }

  return (
    <WelcomeScreen
      title={t(texts.linkTitle)}
      aside={{ label: t(user ? texts.notNow : texts.backToSignIn), onPress: moveOn }}
    >
      {user && redeem.isIdle && <Txt>{t(texts.linkReplaces, { email: user.email })}</Txt>}
      <FailureNotice error={redeem.error} />
      {token ? (
        <Button label={t(texts.linkHere)} busy={redeem.isPending} onPress={() => redeem.mutate(token)} />
      ) : (
        <Notice tone="danger" icon="error" message={t(errorTexts.link_invalid)} />
      )}
      {!!token && Platform.OS === 'web' && (
        <Button
          variant="secondary"
          label={t(texts.linkInApp)}
          onPress={() => Linking.openURL(`carbonfootprint://link?token=${encodeURIComponent(token)}`)}
        />
      )}
    </WelcomeScreen>
  );
};

export default SignInLink;
