import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkedText } from '@/components/posts/linked-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { clockTime } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, space } from '@/styles/tokens';

const STATE_ICONS = {
  Sending: 'time-outline',
  Sent: 'checkmark',
  Read: 'checkmark-done',
  'Not sent': 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

interface Props {
  own: boolean;
  time: string;
  text?: string | null;
  state?: keyof typeof STATE_ICONS;
  /** Above the text: a photo, or what stands in for the content. */
  children?: ReactNode;
  /** Next to the bubble, towards the middle of the screen. */
  beside?: ReactNode;
}

export function Bubble({ own, time, text, state, children, beside }: Props): ReactElement {
  const quiet = own ? 'onTealMuted' : 'muted';
  return (
    <View testID="message" style={[styles.line, own && styles.ownLine]}>
      <View style={[styles.bubble, own ? styles.own : styles.other]}>
        {children}
        {text && own ? (
          <Text selectable tone="surface">
            {text}
          </Text>
        ) : null}
        {text && !own ? <LinkedText text={text} /> : null}
        <View style={styles.meta}>
          <Text variant="caption" tone={quiet} style={layout.shrink}>
            {[clockTime(time), state].filter(Boolean).join(' · ')}
          </Text>
          {state && <Icon name={STATE_ICONS[state]} size="sm" color={state === 'Read' ? 'coral' : quiet} />}
        </View>
      </View>
      {beside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    maxWidth: '75%',
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.bubble,
    borderWidth: borders.thin,
  },
  own: { borderBottomRightRadius: space.xs, borderColor: colors.teal, backgroundColor: colors.teal },
  other: { borderBottomLeftRadius: space.xs, borderColor: colors.rule, backgroundColor: colors.surface },
  meta: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
