import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { failedWith } from '@/lib/api-error';
import { showFailure } from '@/lib/form-errors';

/** The `type` of a form's own error when sending the same again may work. */
export const WORTH_RETRYING = 'retry';

export interface ServerForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit(): void;
}

/** A form that is checked by its contract schema, sent once at a time, and shows a refusal beside its field. */
export function useServerForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Output) => Promise<unknown>,
): ServerForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const sending = useRef(false);

  function show(error: unknown): void {
    if (failedWith(error, 'unreachable', 'unavailable', 'internal'))
      form.setError('root', { type: WORTH_RETRYING, message: error.message });
    else showFailure(form, error);
  }

  function submit(): void {
    if (sending.current) return;
    sending.current = true;
    void form
      .handleSubmit((values) => send(values).catch(show))()
      .finally(() => (sending.current = false));
  }
  return { form, submit };
}
