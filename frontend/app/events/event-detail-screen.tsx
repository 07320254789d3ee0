import type { MediaRef } from '@student-social/contract/common';
import type { CampusEvent } from '@student-social/contract/events';
import { isRemoved } from '@student-social/contract/removed';
import { useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusLabel } from '@/components/campuses/campus-label';
import { AnswerBar } from '@/components/events/answer-bar';
import { EventTags } from '@/components/events/event-tags';
import { Thumbnail } from '@/components/media/media-image';
import { Byline } from '@/components/people/byline';
import { DescriptionCard } from '@/components/posts/description-card';
import { SaveButton } from '@/components/saved/save-button';
import { LoadedPage, RemovedPage } from '@/components/shell/loaded-page';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useDetail } from '@/hooks/use-detail';
import { useEventChanges } from '@/hooks/use-event-changes';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useOpenChat } from '@/hooks/use-open-chat';
import { reportAction } from '@/hooks/use-safety';
import { attendance, eventTime, statusNow } from '@/lib/event-facts';
import type { ScreenProps } from '@/lib/screens';
import { openViewer } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';

function HeaderActions({ event }: { event: CampusEvent }): ReactElement {
  const own = useMe().id === event.organiserId;
  return (
    <>
      <SaveButton targetType="event" target={event} color="surface" />
      {!own && (
        <IconButton icon="flag-outline" color="surface" label="Report" onPress={reportAction('event', event.id).run} />
      )}
    </>
  );
}

function Cover({ cover }: { cover: MediaRef }): ReactElement {
  return (
    <Tap aria-label="Open the cover" onPress={() => openViewer([cover])} style={styles.cover}>
      <Thumbnail media={cover} />
    </Tap>
  );
}

function OrganiserCard({ event: { organiser } }: { event: CampusEvent }): ReactElement {
  const openChat = useOpenChat();
  const [busy, run] = useTransition();
  return (
    <View style={[layout.card, styles.organiser]}>
      <Byline person={organiser} note="Organiser" />
      <Button
        kind="outline"
        icon="chatbubble-outline"
        label="Message organiser"
        busy={busy}
        onPress={() => run(() => openChat({ userId: organiser.id }))}
      />
    </View>
  );
}

function OrganiserTools({ event }: { event: CampusEvent }): ReactElement {
  const { id } = event;
  const go = useGo();
  const { cancel } = useEventChanges();
  if (statusNow(event) !== 'scheduled') return <Fact icon="person-outline">You organised this</Fact>;
  return (
    <RowGroup title="You organise this">
      <ListRow icon="create-outline" label="Edit event" onPress={() => go.navigate('EventForm', { id })} />
      <ListRow
        icon="close-circle-outline"
        label="Cancel event"
        danger
        trailing={null}
        onPress={() => void cancel(id)}
      />
    </RowGroup>
  );
}

function EventBody({ event }: { event: CampusEvent }): ReactElement {
  const own = useMe().id === event.organiserId;
  return (
    <>
      <ScrollBody>
        {event.cover && <Cover cover={event.cover} />}
        <View style={styles.heading}>
          <View style={[layout.wrap, styles.heading]}>
            <EventTags event={event} />
          </View>
          <Text role="heading" aria-level={2} variant="heading" tone="teal" selectable>
            {event.title}
          </Text>
        </View>
        <View style={[layout.card, layout.stack]}>
          <Fact icon="time-outline">{eventTime(event)}</Fact>
          <Fact icon="people-outline">{attendance(event)}</Fact>
          <Fact icon="location-outline">{event.venue}</Fact>
          <View style={layout.row}>
            <Icon name="school-outline" />
            <CampusLabel campusId={event.campusId} />
          </View>
        </View>
        <DescriptionCard id={event.id} description={event.description} />
        {own ? <OrganiserTools event={event} /> : <OrganiserCard event={event} />}
      </ScrollBody>
      <AnswerBar event={event} />
    </>
  );
}

export function EventDetailView({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const query = useDetail('GET /events/:id', route.params.id);
  const { data, error } = query;
  return (
    <Screen title="Event" actions={data && !error && !isRemoved(data) && <HeaderActions event={data} />}>
      <LoadedPage query={query} skeleton={<DetailSkeleton />}>
        {(event) => (isRemoved(event) ? <RemovedPage /> : <EventBody event={event} />)}
      </LoadedPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: 16 / 9,
    maxHeight: 320,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.tag,
  },
  heading: { gap: space.sm },
  // Clear of the campus link's target, which reaches below the byline.
  organiser: { gap: space.xl },
});
