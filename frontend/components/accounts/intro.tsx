import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';

/** Opens a short form: what it is for, in a heading and a sentence. */
export function Intro({ icon, title, children }: { icon: IconName; title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={[styles.disc, layout.centre]}>
        <Icon name={icon} size="lg" color="tealDeep" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" tone="teal" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingTop: space.sm },
  disc: {
    alignSelf: 'center',
    width: sizes.avatar.lg,
    height: sizes.avatar.lg,
    borderRadius: radii.full,
    backgroundColor: colors.coralTint,
  },
});
