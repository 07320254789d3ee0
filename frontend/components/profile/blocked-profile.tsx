import type { ClosedProfile } from '@student-social/contract/profiles';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { reportAction, unblockAction } from '@/hooks/use-safety';
import { ProfileBanner } from './profile-banner';

/** A name and no content. Only the one who blocked is told why. */
export function BlockedProfile({ profile }: { profile: ClosedProfile }): ReactElement {
  const report = (
    <Button kind="quiet" icon="flag-outline" label="Report" onPress={reportAction('user', profile.id).run} />
  );
  return (
    <ScrollView>
      <ProfileBanner person={{ ...profile, avatarUrl: null }} />
      {profile.blockedByMe ? (
        <EmptyState
          icon="ban-outline"
          title="You blocked this student"
          message="You can't see each other's posts, listings or events, or send each other messages."
        >
          <Button kind="outline" label="Unblock" onPress={unblockAction(profile).run} />
          {report}
        </EmptyState>
      ) : (
        <EmptyState icon="eye-off-outline" title="There's nothing to show here">
          {report}
        </EmptyState>
      )}
    </ScrollView>
  );
}
