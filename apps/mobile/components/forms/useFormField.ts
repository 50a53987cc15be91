import { problemOf } from '@footprint/core/contract/fields';
import { problemTexts } from '@footprint/core/i18n/errors';
import { useController, type Control, type ControllerRenderProps, type FieldValues, type Path } from 'react-hook-form';
import { useTranslate } from '@/store/language';

export type FormFieldProps<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
};

/** One field of a form, with its problem worded in the user's language. */
export const useFormField = <Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ControllerRenderProps<Input> & { error?: string } => {
  const t = useTranslate();
  const { field, fieldState } = useController(props);
  return { ...field, error: fieldState.error && t(problemTexts[problemOf(fieldState.error.message)]) };
};
