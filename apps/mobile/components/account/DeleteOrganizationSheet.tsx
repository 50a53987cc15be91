import { settingsTexts as texts } from '@footprint/core/i18n/account';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { deleteOrganization } from '@/store/account';
import { useTranslate } from '@/store/language';

type Props = { name: string; onClose: () => void };

export const DeleteOrganizationSheet = ({ name, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteOrganization });
  return (
    <Sheet title={t(texts.deleteOrganization)} onClose={onClose}>
      <Txt>{t(texts.deleteOrganizationMessage)}</Txt>
      <TextField label={t(texts.typeName, { name })} autoCorrect={false} value={typed} onChangeText={setTyped} />
      <FailureNotice error={error} />
      <Button
        variant="danger"
        label={t(texts.deleteOrganization)}
        disabled={!typed.trim()}
        busy={isPending}
        onPress={() => mutate(typed)}
      />
    </Sheet>
  );
};
