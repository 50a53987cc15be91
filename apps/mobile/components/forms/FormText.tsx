import { signInTexts } from '@footprint/core/i18n/account';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useTranslate } from '@/store/language';
import { useFormField, type FormFieldProps } from './useFormField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} as const;

type Props<Input extends FieldValues, Output> = FormFieldProps<Input, Output> &
  TextFieldProps & { kind?: keyof typeof KINDS };

export const FormText = <Input extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  ...rest
}: Props<Input, Output>): ReactElement => {
  const t = useTranslate();
  const { ref, value, error, onChange, onBlur } = useFormField({ control, name });
  const [shown, setShown] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <TextField
      {...KINDS[kind]}
      {...{ ref, value, error, onBlur }}
      onChangeText={onChange}
      secureTextEntry={secret && !shown}
      trailing={
        secret && (
          <IconButton
            icon={shown ? 'hide' : 'show'}
            size={20}
            tone="muted"
            label={t(signInTexts[shown ? 'hide' : 'show'])}
            onPress={() => setShown(!shown)}
          />
        )
      }
      {...rest}
    />
  );
};
