import { commonTexts } from '@footprint/core/i18n/common';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet } from '@/components/sheets/Sheet';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { useTranslate } from '@/store/language';
import type { ApiForm } from './useApiForm';

type Props<Input extends FieldValues, Output> = {
  title: string;
  form: ApiForm<Input, Output>;
  onClose: () => void;
  children: ReactNode;
};

export const FormSheet = <Input extends FieldValues, Output>({
  form,
  ...sheet
}: Props<Input, Output>): ReactElement => {
  const t = useTranslate();
  const footer = (
    <>
      <FailureNotice error={form.failure} />
      <Button label={t(commonTexts.save)} busy={form.busy} onPress={form.submit} />
    </>
  );
  return <Sheet dirty={form.formState.isDirty} footer={footer} {...sheet} />;
};
