import { signInInput } from '@student-social/contract/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmailField, PasswordField } from '@/components/accounts/credential-fields';
import { Intro } from '@/components/accounts/intro';
import { SubmitButton } from '@/components/accounts/submit-button';
import { TextLink } from '@/components/accounts/text-link';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useGo } from '@/hooks/use-go';
import { useServerForm } from '@/hooks/use-server-form';
import type { ScreenParams } from '@/lib/screens';
import { useTypedEmailStore } from '@/stores/typed-email';
import { layout } from '@/styles/primitives';

export function SignInView(): ReactElement {
  const go = useGo();
  const { signInWithPassword } = useAccountActions();
  const { form, submit } = useServerForm(signInInput, { email: '', password: '' }, signInWithPassword);

  function continueByCode(purpose: ScreenParams['EmailCode']['purpose']): void {
    useTypedEmailStore.setState({ email: form.getValues('email') });
    go.navigate('EmailCode', { purpose });
  }

  return (
    <Screen title="Sign in">
      <ScrollBody narrow>
        <Intro icon="school-outline" title="Welcome back">
          See what you missed on campus.
        </Intro>
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <SubmitButton form={form} submit={submit} label="Sign in" />
        <Button
          kind="outline"
          icon="mail-outline"
          label="Use a one-time code"
          onPress={() => continueByCode('sign-in')}
        />
        <View style={[layout.wrap, layout.centre]}>
          <TextLink label="Forgot password?" onPress={() => continueByCode('reset')} />
          <TextLink label="Create account" onPress={() => continueByCode('create')} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
