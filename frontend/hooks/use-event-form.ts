import { zodResolver } from '@hookform/resolvers/zod';
import type { CampusEvent, EventFields, EventOrRemoved } from '@student-social/contract/events';
import { emptyEvent, eventForm, eventValues, type EventOutput, type EventValues } from '@/lib/event-form';
import { noteEventSaved } from '@/services/event-cache';
import { callApi } from '@/services/http';
import { forgetFormDraft } from '@/stores/form-drafts';
import { showToast } from '@/stores/overlays';
import { useAttachments, type Attachments } from './use-attachments';
import { onlyEdited, useDraftForm, type DraftForm } from './use-draft-form';
import { useGo, useGoBack } from './use-go';
import { useMe } from './use-me';

interface EventFormState {
  draft: DraftForm<EventValues, EventOutput>;
  uploads: Attachments;
  discard(): void;
}

function edit(id: string, body: Partial<EventFields>): Promise<EventOrRemoved> {
  return callApi('PATCH /events/:id', { params: { id }, body });
}

const isScheduled = ({ status }: EventOrRemoved): boolean => status === 'scheduled';

async function create(body: EventFields, clientId: string, sent: boolean): Promise<EventOrRemoved> {
  const event = await callApi('POST /events', { body: { ...body, clientId } });
  // If an earlier try got through, this is its record, without what was changed since.
  return sent && isScheduled(event) ? edit(event.id, body) : event;
}

export function useEventForm(editing: CampusEvent | undefined): EventFormState {
  const go = useGo();
  const goBack = useGoBack();
  const { campusId } = useMe();
  const uploads = useAttachments('event');
  const key = `event:${editing?.id ?? 'new'}`;

  const draft = useDraftForm<EventValues, EventOutput>({
    key,
    resolver: zodResolver(eventForm(editing)),
    initial: editing ? eventValues(editing) : emptyEvent(campusId),
    async send({ cover, ...details }, { edited, sent, ...ids }) {
      const bodyWith = (paths: string[]): EventFields => ({ ...details, coverPath: paths[0] ?? null });
      const changed = edited.map((name) => (name === 'cover' ? 'coverPath' : name));
      const event = await (editing
        ? uploads.upload(cover).then((paths) => paths && edit(editing.id, onlyEdited(bodyWith(paths), changed)))
        : uploads.publish({
            ...ids,
            attachments: cover,
            create: (paths, clientId) => create(bodyWith(paths), clientId, sent),
            stands: isScheduled,
          }));
      if (!event) return false;

      uploads.discard(cover);
      noteEventSaved(event);
      showToast(editing ? 'Event saved' : 'Your event is up');
      if (!go.isFocused()) return true;
      if (editing) goBack();
      else go.replace('EventDetail', { id: event.id });
      return true;
    },
  });

  function discard(): void {
    uploads.discard(draft.form.getValues('cover'));
    forgetFormDraft(key);
  }

  return { draft, uploads, discard };
}
