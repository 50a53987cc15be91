import { linkRequestSchema, loginSchema } from '@footprint/core/contract/accounts';
import { signInTexts as texts } from '@footprint/core/i18n/account';
import { errorTexts } from '@footprint/core/i18n/errors';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { FormText } from '@/components/forms/FormText';
import { useApiForm } from '@/components/forms/useApiForm';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useTranslate } from '@/store/language';
import { requestLink, signIn, useSession } from '@/store/session';

const SignIn = (): ReactElement => {
  const t = useTranslate();
  const expiredEmail = useSession((session) => session.expiredEmail);
  const form = useApiForm(loginSchema, { email: expiredEmail ?? '', password: '' }, signIn);
  const link = useMutation({ mutationFn: requestLink });
  const delivery = link.data?.delivery;

  const sendLink = async (): Promise<void> => {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true }))
      link.mutate(linkRequestSchema.parse(form.getValues()).email);
  };

  return (
    <WelcomeScreen title={t(texts.signIn)} aside={{ label: t(texts.toSignUp), onPress: () => router.push('/sign-up') }}>
      {!!expiredEmail && <Notice tone="warning" icon="lock" message={t(errorTexts.unauthenticated)} />}
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label={t(texts.email)}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        kind="password"
        label={t(texts.password)}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.failure} />
      <Button label={t(texts.signIn)} busy={form.busy} onPress={form.submit} />
      <Divider />
      <Txt variant="caption" tone="muted" align="center">
        {t(texts.linkHint)}
      </Txt>
      <Button variant="secondary" icon="mail" label={t(texts.sendLink)} busy={link.isPending} onPress={sendLink} />
      <FailureNotice error={link.error} />
      {delivery && (
        <Notice
          tone={delivery === 'smtp' ? 'accent' : 'warning'}
          title={t(texts[`${delivery}Title`])}
          message={t(texts[delivery], { email: link.variables ?? '' })}
        />
      )}
    </WelcomeScreen>
  );
};

export default SignIn;
