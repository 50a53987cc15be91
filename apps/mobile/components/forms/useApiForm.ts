import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';

export type ApiForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submit: () => void;
  busy: boolean;
  /** Why the last call failed. The typed values stay. */
  failure: Error | null;
};

/** A form that is checked by one of the core's schemas, then sent. */
export const useApiForm = <Input extends FieldValues, Output>(
  schema: z.ZodMiniType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output) => Promise<void>,
): ApiForm<Input, Output> => {
  const form = useForm<Input, unknown, Output>({ resolver: standardSchemaResolver(schema), defaultValues });
  const { mutate, isPending, error } = useMutation({ mutationFn: send });
  const submit = (): void => {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  };
  return { ...form, submit, busy: isPending, failure: error };
};
