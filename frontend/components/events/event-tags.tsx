import type { CampusEvent } from '@student-social/contract/events';
import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/tag';
import { isFull, statusNow } from '@/lib/event-facts';
import { labelOf } from '@/lib/format';

/** Its category, and whichever of "Cancelled", "Ended" and "Full" applies. */
export function EventTags({ event }: { event: CampusEvent }): ReactElement {
  const status = statusNow(event);
  return (
    <>
      {status !== 'scheduled' && <Tag kind="accent" label={labelOf(status)} />}
      {status === 'scheduled' && isFull(event) && <Tag kind="accent" label="Full" />}
      <Tag label={labelOf(event.category)} />
    </>
  );
}
