import { email } from '@student-social/contract/accounts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import { useServerForm } from '@/hooks/use-server-form';
import { CodeForm, type CodeFormProps } from './code-form';
import { EmailField } from './credential-fields';
import { SubmitButton } from './submit-button';
import { TextLink } from './text-link';

const addressFields = z.object({ email });

interface Props extends Omit<CodeFormProps, 'email' | 'delivery' | 'children'> {
  intro: ReactNode;
  emailLabel: string;
  emailHint?: string;
  initialEmail?: string;
}

/** Proves an address in two steps: ask for a code, then enter it. */
export function EmailThenCode({ intro, emailLabel, emailHint, initialEmail = '', ...codeForm }: Props): ReactElement {
  const [sent, setSent] = useState<Pick<CodeFormProps, 'email' | 'delivery'>>();
  const { form, submit } = useServerForm(addressFields, { email: initialEmail }, async (address) =>
    setSent({ ...address, ...(await codeForm.requestCode(address.email)) }),
  );

  if (sent) {
    return (
      <CodeForm {...codeForm} {...sent}>
        <TextLink label="Use another address" onPress={() => setSent(undefined)} />
      </CodeForm>
    );
  }
  return (
    <>
      {intro}
      <EmailField
        control={form.control}
        name="email"
        label={emailLabel}
        hint={emailHint}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} submit={submit} label="Send code" />
      {/* A phone short of memory closes the app while the student is in their mail. */}
      <TextLink label="I already have a code" onPress={() => void form.handleSubmit((address) => setSent(address))()} />
    </>
  );
}
