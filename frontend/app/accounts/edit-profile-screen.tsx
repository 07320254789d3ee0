import type { ReactElement } from 'react';
import { ProfileFields } from '@/components/accounts/profile-fields';
import { Screen } from '@/components/shell/screen';
import { useGoBack } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useProfileForm } from '@/hooks/use-profile-form';
import { showToast } from '@/stores/overlays';

export function EditProfileView(): ReactElement {
  const goBack = useGoBack();
  const profile = useProfileForm(useMe(), () => {
    showToast('Profile saved');
    goBack();
  });
  return (
    <Screen title="Edit profile">
      <ProfileFields profile={profile} />
    </Screen>
  );
}
