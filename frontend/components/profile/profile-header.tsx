import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusLabel } from '@/components/campuses/campus-label';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { ShownProfile } from '@/hooks/use-profile';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';
import { ProfileBanner } from './profile-banner';

function monthOf(time: string): string {
  return new Date(time).toLocaleDateString('en-GB', { month: 'long', year: 'numeric' });
}

/** Who a student is. `children` are the counts and the actions. */
export function ProfileHeader({ profile, children }: { profile: ShownProfile; children: ReactNode }): ReactElement {
  const mark = profile.verified && <Tag kind="solid" icon="shield-checkmark" label="Verified student" />;
  return (
    <ProfileBanner person={profile} mark={mark}>
      <View style={styles.campus}>
        <CampusLabel campusId={profile.campusId} />
      </View>
      <View>
        <Text variant="label" centred>
          {profile.studyField} · Year {profile.year}
        </Text>
        <Text variant="caption" tone="muted" centred>
          Joined {monthOf(profile.createdAt)}
        </Text>
      </View>
      {Boolean(profile.bio) && (
        <Text centred selectable>
          {profile.bio}
        </Text>
      )}
      <View style={[layout.stack, styles.foot]}>{children}</View>
    </ProfileBanner>
  );
}

const styles = StyleSheet.create({
  // Above the line after it, which the link's target reaches into.
  campus: { alignSelf: 'center', maxWidth: '100%', zIndex: 1 },
  foot: { paddingTop: space.xs },
});
