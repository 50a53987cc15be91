import { nameField } from '@footprint/core/contract/fields';
import { settingsTexts, signInTexts } from '@footprint/core/i18n/account';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormText } from '@/components/forms/FormText';
import { useApiForm } from '@/components/forms/useApiForm';
import { updateProfile } from '@/store/account';
import { useTranslate } from '@/store/language';

type Props = { displayName: string; onSaved: () => void; onClose: () => void };

const schema = z.object({ displayName: nameField });

export const ProfileSheet = ({ displayName, onSaved, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const form = useApiForm(schema, { displayName }, (profile) => updateProfile(profile).then(onSaved));
  return (
    <FormSheet title={t(settingsTexts.profile)} form={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="displayName"
        label={t(signInTexts.name)}
        hint={t(signInTexts.nameHint)}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
};
