import type { ReactElement } from 'react';
import { ProfileFields } from '@/components/accounts/profile-fields';
import { Screen } from '@/components/shell/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useSignOut } from '@/hooks/use-sign-out';
import { useSetupDraftStore } from '@/stores/setup-draft';

function SetupForm(): ReactElement {
  const profile = useProfileForm(useMe());
  return (
    <ProfileFields profile={profile}>
      <Text tone="muted">One last step. This is how other students will know you, and you can change it later.</Text>
    </ProfileFields>
  );
}

export function ProfileSetupView(): ReactElement {
  const restored = useSetupDraftStore((state) => state.restored);
  const signOut = useSignOut();
  return (
    <Screen
      title="Profile setup"
      back={false}
      actions={<IconButton icon="log-out-outline" color="surface" label="Sign out" onPress={() => void signOut()} />}
    >
      {restored && <SetupForm />}
    </Screen>
  );
}
