import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiFailure, messageOf } from './api-error';

/** Shows each refused field's message beside it, and anything else as the form's own (`root`) error. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
): void {
  const refused = Object.entries(error instanceof ApiFailure ? error.fields : {}).filter(
    ([name]) => name in form.getValues(),
  );
  refused.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (refused.length === 0) form.setError('root', { message: messageOf(error) });
}
