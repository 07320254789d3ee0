import type { CampusEvent } from '@student-social/contract/events';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { EventEditor } from '@/components/events/event-editor';
import { WithDrafts } from '@/components/shell/draft-frame';
import { Screen } from '@/components/shell/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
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
    <Loaded query={query}>
      {(event) => {
        if (isRemoved(event)) return <EmptyState icon="eye-off-outline" title="Content removed" />;
        if (event.organiserId !== me.id)
          return <EmptyState icon="lock-closed-outline" title="Only the organiser can change this event" />;
        return <Editor editing={event} />;
      }}
    </Loaded>
  );
}

export function EventFormView({ route }: ScreenProps<'EventForm'>): ReactElement {
  const id = route.params?.id;
  return <Screen title={id ? 'Edit event' : 'New event'}>{id ? <OwnEvent key={id} id={id} /> : <Editor />}</Screen>;
}
