import { code, newPassword, type CodeSent } from '@student-social/contract/accounts';
import { SIGN_IN_CODE, TEXT_LIMITS } from '@student-social/contract/limits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { useServerForm } from '@/hooks/use-server-form';
import { messageOf } from '@/lib/api-error';
import { showToast } from '@/stores/overlays';
import { layout } from '@/styles/primitives';
import { colors, radii, space, typography } from '@/styles/tokens';
import { PasswordField } from './credential-fields';
import { Intro } from './intro';
import { SubmitButton } from './submit-button';
import { TextLink } from './text-link';

const optionalPassword = z
  .string()
  .transform((typed) => typed || undefined)
  .pipe(newPassword.optional());

const PASSWORD_FIELDS = {
  optional: { label: 'Password (optional)', hint: 'Without one, you sign in with a code each time' },
  required: { label: 'New password', hint: `At least ${TEXT_LIMITS.password.min} characters` },
};

export interface CodeEntry {
  code: string;
  password?: string;
}

export interface CodeFormProps {
  email: string;
  /** Unknown when the student already had a code. */
  delivery?: CodeSent['delivery'];
  password?: keyof typeof PASSWORD_FIELDS;
  submitLabel: string;
  requestCode(email: string): Promise<CodeSent>;
  onSubmit(entry: CodeEntry, email: string): Promise<void>;
  /** Another way out. */
  children?: ReactNode;
}

/** Takes the mailed code, and with it a password where one is being set. */
export function CodeForm({
  email,
  delivery,
  password,
  submitLabel,
  requestCode,
  onSubmit,
  children,
}: CodeFormProps): ReactElement {
  const schema: z.ZodType<CodeEntry, Required<CodeEntry>> = z.object({
    code,
    password: password === 'required' ? newPassword : optionalPassword,
  });
  const { form, submit } = useServerForm(schema, { code: '', password: '' }, (entry) => onSubmit(entry, email));
  const [resending, setResending] = useState(false);

  async function resend(): Promise<void> {
    if (resending) return;
    setResending(true);
    await requestCode(email).then(
      () => {
        form.resetField('code');
        showToast('We sent a new code');
      },
      (error: unknown) => form.setError('root', { message: messageOf(error) }),
    );
    setResending(false);
  }

  return (
    <>
      <Intro icon="mail-open-outline" title="Check your e-mail">
        Enter the {SIGN_IN_CODE.digits}-digit code we sent to <Text variant="strong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE.lifetimeMinutes} minutes.
      </Intro>
      {delivery === 'outbox' && (
        <Text variant="caption" tone="teal" style={styles.notice}>
          This server has no mail service yet. Look for the code in its terminal, or in the outbox folder inside its
          data folder.
        </Text>
      )}
      <FormField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onSubmitEditing={password === 'required' ? () => form.setFocus('password') : submit}
      />
      {password && (
        <PasswordField
          control={form.control}
          name="password"
          autoComplete="new-password"
          onSubmitEditing={submit}
          {...PASSWORD_FIELDS[password]}
        />
      )}
      <SubmitButton form={form} submit={submit} label={submitLabel} />
      <View style={[layout.wrap, layout.centre]}>
        <TextLink label={resending ? 'Sending…' : 'Send a new code'} onPress={() => void resend()} />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.md, backgroundColor: colors.tag },
  code: { fontSize: typography.heading.fontSize, fontWeight: '700', letterSpacing: space.sm, textAlign: 'center' },
});
