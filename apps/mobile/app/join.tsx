import { inviteCodeField } from '@footprint/core/contract/accounts';
import { organizationTexts as texts } from '@footprint/core/i18n/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormText } from '@/components/forms/FormText';
import { useApiForm } from '@/components/forms/useApiForm';
import { Screen } from '@/components/shell/Screen';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { joinOrganization } from '@/store/account';
import { useTranslate } from '@/store/language';

const schema = z.object({ code: inviteCodeField });

const Join = (): ReactElement => {
  const t = useTranslate();
  const form = useApiForm(schema, { code: '' }, ({ code }) => joinOrganization(code));
  return (
    <Screen
      title={t(texts.joinTitle)}
      onBack={() => router.dismissTo('/setup')}
      footer={<Button label={t(texts.join)} busy={form.busy} onPress={form.submit} />}
    >
      <Txt tone="muted">{t(texts.joinIntro)}</Txt>
      <FormText
        control={form.control}
        name="code"
        label={t(texts.code)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.failure} />
    </Screen>
  );
};

export default Join;
