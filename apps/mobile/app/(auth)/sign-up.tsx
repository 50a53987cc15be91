import { signupSchema } from '@footprint/core/contract/accounts';
import { signInTexts as texts } from '@footprint/core/i18n/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { FormText } from '@/components/forms/FormText';
import { useApiForm } from '@/components/forms/useApiForm';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/store/language';
import { signUp } from '@/store/session';

const SignUp = (): ReactElement => {
  const t = useTranslate();
  const { control, setFocus, submit, busy, failure } = useApiForm(
    signupSchema,
    { displayName: '', email: '', password: '' },
    signUp,
  );
  return (
    <WelcomeScreen
      title={t(texts.signUpTitle)}
      aside={{ label: t(texts.toSignIn), onPress: () => router.dismissTo('/sign-in') }}
    >
      <FormText
        control={control}
        name="displayName"
        label={t(texts.name)}
        hint={t(texts.nameHint)}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormText
        control={control}
        name="email"
        kind="email"
        label={t(texts.email)}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        kind="newPassword"
        label={t(texts.password)}
        hint={t(texts.passwordHint)}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureNotice error={failure} />
      <Button label={t(texts.signUp)} busy={busy} onPress={submit} />
    </WelcomeScreen>
  );
};

export default SignUp;
