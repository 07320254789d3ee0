import { eventFields, scheduleErrors, type CampusEvent, type Schedule } from '@student-social/contract/events';
import { z } from 'zod';
import { attachmentFromRef, type Attachment } from './attachment';
import { fromLocalTime, toLocalTime } from './local-time';

type Times = Record<keyof Schedule, string>;

/** "1 500" and "1,500" are 1500. What is no whole number fails the API's rule, with its message. */
function readCapacity(typed: string): number | null | undefined {
  const text = typed.trim().replace(/[\s,](?=\d{3}(?!\d))/g, '');
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : Number.NaN;
}

const { shape } = eventFields;
const fields = eventFields.omit({ coverPath: true }).extend({
  category: z.string().pipe(shape.category),
  cover: z.array(z.custom<Attachment>()),
  capacity: z.string().transform(readCapacity).pipe(shape.capacity),
});
export type EventValues = z.input<typeof fields>;
export type EventOutput = z.output<typeof fields>;

function toSchedule({ startsAt, endsAt }: Times): Schedule {
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

/** The API's rules, over what the form holds: local times, a file and a typed capacity. */
export function eventForm(before?: Times): z.ZodType<EventOutput, EventValues> {
  const localTime = (name: keyof Times) =>
    z
      .string()
      // A time that was left alone keeps its seconds, or it would count as newly set.
      .transform((local) =>
        before && local === toLocalTime(before[name]) ? before[name] : (fromLocalTime(local)?.toISOString() ?? ''),
      )
      .pipe(shape[name]);

  return fields.extend({ startsAt: localTime('startsAt'), endsAt: localTime('endsAt') }).superRefine(
    (times, context) => {
      const errors = scheduleErrors(toSchedule(times), new Date(), before && toSchedule(before));
      for (const [name, message] of Object.entries(errors)) context.addIssue({ code: 'custom', path: [name], message });
    },
    // Also when other fields are refused, so that every fault shows at once.
    { when: ({ issues }) => !issues.some(({ path }) => path?.[0] === 'startsAt' || path?.[0] === 'endsAt') },
  );
}

export function emptyEvent(campusId: string): EventValues {
  return {
    title: '',
    category: '',
    startsAt: '',
    endsAt: '',
    venue: '',
    campusId,
    description: '',
    cover: [],
    capacity: '',
  };
}

export function eventValues({ title, category, venue, campusId, description, ...event }: CampusEvent): EventValues {
  return {
    title,
    category,
    venue,
    campusId,
    description,
    startsAt: toLocalTime(event.startsAt),
    endsAt: toLocalTime(event.endsAt),
    cover: event.cover ? [attachmentFromRef(event.cover)] : [],
    capacity: event.capacity?.toString() ?? '',
  };
}
