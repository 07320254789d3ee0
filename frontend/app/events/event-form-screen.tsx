import type { CampusEvent } from '@student-social/contract/events';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { EventEditor } from '@/components/events/event-editor';
import { WithDrafts } from '@/components/shell/draft-frame';
import { LoadedPage, RemovedPage, Unavailable } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';
import { useDetail } from '@/hooks/use-detail';
import { useMe } from '@/hooks/use-me';
import type { ScreenProps } from '@/lib/screens';

function Editor({ editing }: { editing?: CampusEvent }): ReactElement {
  return <WithDrafts>{(restart) => <EventEditor editing={editing} onRestart={restart} />}</WithDrafts>;
}

function OwnEvent({ id }: { id: string }): ReactElement {
  const me = useMe();
  const query = useDetail('GET /events/:id', id);
  return (
    <LoadedPage query={query}>
      {(event) => {
        if (isRemoved(event)) return <RemovedPage />;
        if (event.organiserId !== me.id)
          return <Unavailable icon="lock-closed-outline" title="Only the organiser can change this event" />;
        return <Editor editing={event} />;
      }}
    </LoadedPage>
  );
}

export function EventFormView({ route }: ScreenProps<'EventForm'>): ReactElement {
  const id = route.params?.id;
  return <Screen title={id ? 'Edit event' : 'New event'}>{id ? <OwnEvent key={id} id={id} /> : <Editor />}</Screen>;
}
