import { signupSchema } from '@footprint/core/contract/accounts';
import { settingsTexts as texts, signInTexts } from '@footprint/core/i18n/account';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormText } from '@/components/forms/FormText';
import { useApiForm } from '@/components/forms/useApiForm';
import { updateProfile } from '@/store/account';
import { useTranslate } from '@/store/language';

type Props = { hasPassword: boolean; onSaved: () => void; onClose: () => void };

const schema = z.object({ currentPassword: z.string(), password: signupSchema.shape.password });

export const PasswordSheet = ({ hasPassword, onSaved, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const form = useApiForm(schema, { currentPassword: '', password: '' }, (patch) => updateProfile(patch).then(onSaved));
  return (
    <FormSheet title={t(hasPassword ? texts.changePassword : texts.setPassword)} form={form} onClose={onClose}>
      {hasPassword && (
        <FormText control={form.control} name="currentPassword" kind="password" label={t(texts.currentPassword)} />
      )}
      <FormText
        control={form.control}
        name="password"
        kind="newPassword"
        label={t(texts.newPassword)}
        hint={t(signInTexts.passwordHint)}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
};
