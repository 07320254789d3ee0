import { useState, type ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import type { FieldProps } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';

type Props<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  return <FormField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide characters' : 'Show characters'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
