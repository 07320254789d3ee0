import { cleanHandle } from '@student-social/contract/text';
import { useState, type ReactElement } from 'react';
import { BlockedProfile } from '@/components/profile/blocked-profile';
import { ProfileSkeleton } from '@/components/profile/profile-banner';
import { OwnProfileTabs, ProfileTabs } from '@/components/profile/profile-tabs';
import { LoadedPage } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';
import { useMe } from '@/hooks/use-me';
import { useProfileByHandle } from '@/hooks/use-profile';
import type { ScreenParams, ScreenProps } from '@/lib/screens';

function ProfileOf({ handle, tab }: ScreenParams['Student']): ReactElement {
  const query = useProfileByHandle(handle);
  return (
    <LoadedPage query={query} skeleton={<ProfileSkeleton />}>
      {(profile) =>
        'blockedByMe' in profile ? <BlockedProfile profile={profile} /> : <ProfileTabs profile={profile} tab={tab} />
      }
    </LoadedPage>
  );
}

function Addressed({ handle, tab }: ScreenParams['Student']): ReactElement {
  const me = useMe();
  // Decided once, so that it stays one's own after a change of handle.
  const [own] = useState(handle === me.handle);
  return (
    <Screen title={`@${own ? me.handle : handle}`}>
      {own ? <OwnProfileTabs tab={tab} /> : <ProfileOf handle={handle} tab={tab} />}
    </Screen>
  );
}

export function StudentView({ route: { params } }: ScreenProps<'Student'>): ReactElement {
  const handle = cleanHandle(params.handle);
  return <Addressed key={handle} handle={handle} tab={params.tab} />;
}
