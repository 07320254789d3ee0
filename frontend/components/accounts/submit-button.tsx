import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { WORTH_RETRYING, type ServerForm } from '@/hooks/use-server-form';
import { layout } from '@/styles/primitives';

interface Props {
  label: string;
  /** For a form whose fields may have scrolled out of sight. */
  pointToFields?: boolean;
}

/** A form's main button, under whatever went wrong that belongs to no field. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  submit,
  label,
  pointToFields,
}: ServerForm<Values, Output> & Props): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const pointer = pointToFields && Object.keys(errors).length > 0 ? 'Check the fields marked in red' : undefined;
  const problem = errors.root?.message ?? pointer;
  return (
    <>
      {problem !== undefined && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <ErrorText message={problem} />
          </View>
          {errors.root?.type === WORTH_RETRYING && <Button kind="outline" label="Retry" onPress={submit} />}
        </View>
      )}
      <Button label={label} busy={isSubmitting} onPress={submit} />
    </>
  );
}
