import type { CampusEvent } from '@student-social/contract/events';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { Thumbnail } from '@/components/media/media-image';
import { SaveButton } from '@/components/saved/save-button';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-layout';
import { attendance, eventTime } from '@/lib/event-facts';
import { labelOf } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { borders, colors, lines, radii, sizes, space } from '@/styles/tokens';
import { EventTags } from './event-tags';

function CalendarLeaf({ date }: { date: Date }): ReactElement {
  return (
    <View aria-hidden style={styles.leaf}>
      <Text variant="tag" tone="onTealMuted" centred>
        {date.toLocaleDateString('en-GB', { month: 'short' }).toUpperCase()}
      </Text>
      <Text variant="heading" tone="surface" centred>
        {date.getDate()}
      </Text>
    </View>
  );
}

/** An event in a list, with its save mark and any "Cancelled" or "Ended" tag. */
export function EventSummary({ event }: { event: CampusEvent }): ReactElement {
  const go = useGo();
  const wide = useIsWide();
  const { id, cover, myResponse } = event;
  return (
    <View testID="event-card" style={[layout.card, styles.card]}>
      <Tap role="link" onPress={() => go.navigate('EventDetail', { id })}>
        {cover && <Thumbnail media={cover} style={[styles.cover, wide && styles.wideCover]} />}
        <View style={styles.body}>
          <View style={styles.heading}>
            <CalendarLeaf date={new Date(event.startsAt)} />
            <View style={layout.fill}>
              <Text variant="title" tone="teal" numberOfLines={lines(2)}>
                {event.title}
              </Text>
              <Text variant="label">{eventTime(event)}</Text>
              <Text variant="caption" tone="muted" numberOfLines={lines(1)}>
                {event.venue}
              </Text>
            </View>
          </View>
          <View style={[layout.wrap, styles.tags]}>
            <EventTags event={event} />
            <CampusTag campusId={event.campusId} />
          </View>
        </View>
      </Tap>
      <View style={[layout.row, styles.foot]}>
        <View style={[layout.wrap, layout.fill, styles.counts]}>
          {myResponse && <Tag kind="solid" icon="checkmark" label={labelOf(myResponse)} />}
          <Text variant="caption" tone="muted" style={layout.shrink}>
            {attendance(event)}
          </Text>
        </View>
        <SaveButton targetType="event" target={event} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 2.4, backgroundColor: colors.tag },
  wideCover: { aspectRatio: 4 },
  body: { gap: space.md, padding: space.lg, paddingBottom: space.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  leaf: { minWidth: sizes.avatar.lg, padding: space.sm, borderRadius: radii.lg, backgroundColor: colors.teal },
  tags: { rowGap: space.xs },
  counts: { rowGap: space.xs, paddingVertical: space.sm },
  foot: {
    marginLeft: space.lg,
    marginRight: space.sm,
    paddingVertical: space.xxs,
    borderTopWidth: borders.thin,
    borderColor: colors.rule,
  },
});
