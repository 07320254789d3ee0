import type { ReactElement } from 'react';
import { NotFoundView } from '@/app/navigation/not-found-screen';
import { EmailThenCode } from '@/components/accounts/email-then-code';
import { Intro } from '@/components/accounts/intro';
import { LegalLinks } from '@/components/accounts/legal-links';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { useAccountActions } from '@/hooks/use-account-actions';
import type { ScreenProps } from '@/lib/screens';
import { useTypedEmailStore } from '@/stores/typed-email';

const PURPOSES = {
  create: {
    title: 'Create account',
    heading: "What's your e-mail?",
    explanation: "We'll send you a code. Other students never see your address.",
    form: {
      emailHint: 'Any address works. A student address earns the "Verified student" mark',
      password: 'optional',
      submitLabel: 'Create account',
    },
  },
  'sign-in': {
    title: 'Sign in with a code',
    heading: 'No password needed',
    explanation: "We'll send a one-time code to your e-mail.",
    form: { submitLabel: 'Sign in' },
  },
  reset: {
    title: 'Reset password',
    heading: 'Forgot your password?',
    explanation: "We'll send you a code, and you can choose a new one.",
    form: { password: 'required', submitLabel: 'Save and sign in' },
  },
} as const;

export function EmailCodeView({ route }: ScreenProps<'EmailCode'>): ReactElement {
  const { requestCode, signInWithCode } = useAccountActions();
  const typedEmail = useTypedEmailStore(({ email }) => email);
  if (!Object.keys(PURPOSES).includes(route.params.purpose)) return <NotFoundView />;

  const { title, heading, explanation, form } = PURPOSES[route.params.purpose];
  return (
    <Screen title={title}>
      <ScrollBody narrow>
        <EmailThenCode
          {...form}
          intro={
            <Intro icon="mail-outline" title={heading}>
              {explanation}
            </Intro>
          }
          emailLabel="E-mail"
          initialEmail={typedEmail}
          requestCode={requestCode}
          onSubmit={(entry, email) => signInWithCode({ ...entry, email })}
        />
        {route.params.purpose === 'create' && <LegalLinks />}
      </ScrollBody>
    </Screen>
  );
}
