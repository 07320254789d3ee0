import type { Person } from '@student-social/contract/common';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useColumn } from '@/hooks/use-layout';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';

const BAND = 40;
const STRIPE = 22;
const RING = 3;

interface Props {
  person: Pick<Person, 'displayName' | 'handle' | 'avatarUrl'>;
  /** Beside the handle. */
  mark?: ReactNode;
  children?: ReactNode;
}

/** The teal band over its coral stripe, the avatar across both, the name, and whatever follows it. */
export function ProfileBanner({ person, mark, children }: Props): ReactElement {
  const { gutter } = useColumn(sizes.form);
  return (
    <View testID="profile-header">
      <View style={styles.band} />
      <View style={styles.stripe} />
      <View style={[styles.body, { paddingHorizontal: gutter + space.xs }]}>
        <View style={styles.ring}>
          <Avatar person={person} size="xl" />
        </View>
        <View style={styles.names}>
          <Text role="heading" aria-level={2} variant="heading" tone="teal" centred>
            {person.displayName}
          </Text>
          <View style={[layout.wrap, layout.centre]}>
            <Text tone="muted" centred selectable style={layout.shrink}>
              @{person.handle}
            </Text>
            {mark && <View style={layout.shrink}>{mark}</View>}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton style={layout.centre}>
      <Bone width={sizes.avatar.xl} style={styles.face} />
      <Bone width={180} />
      <Bone width={110} />
      <Bone width={220} />
      <Bone width={220} style={styles.button} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  band: { height: BAND, backgroundColor: colors.teal },
  stripe: { height: STRIPE, backgroundColor: colors.coral },
  body: { gap: space.sm, paddingBottom: space.sm },
  ring: {
    alignSelf: 'center',
    marginTop: -(STRIPE + sizes.avatar.xl / 2),
    padding: RING,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  face: { height: sizes.avatar.xl },
  button: { height: sizes.target, borderRadius: radii.lg },
  names: { gap: space.xxs },
});
