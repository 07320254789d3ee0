import type { Notice } from '@student-social/contract/notifications';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { Age } from '@/components/ui/age';
import { Avatar } from '@/components/ui/avatar';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { actorNames, NOTICE_VERBS } from '@/lib/notice-words';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, space } from '@/styles/tokens';

const ICONS: Record<Notice['kind'], IconName> = {
  comment: 'chatbubble',
  reaction: 'heart',
  thread: 'chatbubbles',
  event_cancelled: 'calendar',
};

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const go = useGo();
  const {
    kind,
    targetId,
    actors: [latest],
    excerpt,
    unread,
  } = notice;
  return (
    <Tap
      role="link"
      testID="notice"
      onPress={() => go.navigate(kind === 'event_cancelled' ? 'EventDetail' : 'PostDetail', { id: targetId })}
      style={[layout.card, styles.row, !unread && styles.read]}
    >
      <View>
        {latest && <Avatar person={latest} />}
        <View style={styles.kind}>
          <Icon name={ICONS[kind]} size="xs" color="surface" />
        </View>
      </View>
      <View style={[layout.fill, styles.words]}>
        <Text>
          <Text variant="strong">{actorNames(notice)}</Text> {NOTICE_VERBS[kind]}
        </Text>
        {excerpt !== '' && (
          <Text tone="muted" numberOfLines={2}>
            {excerpt.replace(/\s+/g, ' ')}
          </Text>
        )}
        <View style={[layout.wrap, styles.facts]}>
          {latest && <CampusTag campusId={latest.campusId} />}
          <View style={layout.row}>
            {unread && <Tag kind="accent" label="New" />}
            <Text variant="caption" tone="muted">
              <Age time={notice.createdAt} />
            </Text>
          </View>
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  read: { borderColor: colors.rule },
  kind: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: radii.full,
    borderWidth: borders.strong,
    borderColor: colors.surface,
    backgroundColor: colors.teal,
  },
  words: { gap: space.xs },
  facts: { rowGap: space.xs },
});
