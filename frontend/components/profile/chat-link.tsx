import { formatCount } from '@student-social/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';

interface LinkProps {
  icon: IconName;
  text: string;
  /** Shown after the text, in a coral mark. */
  unread: number;
  onPress(): void;
}

/** The strip under a listing that leads to its chat or chats. */
export function ChatLink({ icon, text, unread, onPress }: LinkProps): ReactElement {
  return (
    <Tap role="link" onPress={onPress} style={[layout.row, styles.link]}>
      <Icon name={icon} size="sm" />
      <View style={[layout.wrap, layout.fill]}>
        <Text variant="label" tone="teal" style={layout.shrink}>
          {text}
        </Text>
        {unread > 0 && <Tag kind="accent" label={`${formatCount(unread)} unread`} />}
      </View>
      <Icon name="chevron-forward" size="sm" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radii.md, backgroundColor: colors.tag },
});
