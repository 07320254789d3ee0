import { existingPassword, newPassword, type CodeSent } from '@student-social/contract/accounts';
import { TEXT_LIMITS } from '@student-social/contract/limits';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { CodeForm } from '@/components/accounts/code-form';
import { PasswordField } from '@/components/accounts/credential-fields';
import { Intro } from '@/components/accounts/intro';
import { SubmitButton } from '@/components/accounts/submit-button';
import { TextLink } from '@/components/accounts/text-link';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useGoBack } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useServerForm } from '@/hooks/use-server-form';
import { showFailure } from '@/lib/form-errors';
import { showToast } from '@/stores/overlays';

const SAVE = 'Save password';

export function PasswordView(): ReactElement {
  const { email, hasPassword } = useMe();
  const goBack = useGoBack();
  const { requestCode, savePassword } = useAccountActions();
  const [sent, setSent] = useState<CodeSent>();

  async function save({ password = '', ...proof }: Partial<Parameters<typeof savePassword>[0]>): Promise<void> {
    await savePassword({ password, ...proof });
    showToast('Password saved');
    goBack();
  }

  const schema = z.object({
    password: newPassword,
    currentPassword: hasPassword ? existingPassword : existingPassword.optional(),
  });
  const { form, submit } = useServerForm(schema, { password: '', ...(hasPassword && { currentPassword: '' }) }, save);

  return (
    <Screen title="Password">
      <ScrollBody narrow>
        {sent ? (
          <CodeForm
            {...sent}
            email={email}
            password="required"
            submitLabel={SAVE}
            requestCode={requestCode}
            onSubmit={save}
          />
        ) : (
          <>
            <Intro icon="key-outline" title={hasPassword ? 'Change your password' : 'Set a password'}>
              {"You'll stay signed in here, and be signed out on your other devices."}
            </Intro>
            {hasPassword && (
              <PasswordField
                control={form.control}
                name="currentPassword"
                label="Current password"
                autoComplete="current-password"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
            )}
            <PasswordField
              control={form.control}
              name="password"
              label="New password"
              hint={`At least ${TEXT_LIMITS.password.min} characters`}
              autoComplete="new-password"
              onSubmitEditing={submit}
            />
            <SubmitButton form={form} submit={submit} label={SAVE} />
            {hasPassword && (
              <TextLink
                label="Forgot it? Use an e-mail code"
                onPress={() => void requestCode(email).then(setSent, (error: unknown) => showFailure(form, error))}
              />
            )}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
