// PENDING
import type { CampusEvent } from '@student-social/contract/events';
import type { ReactElement } from 'react';
/** An event in a list, with its save mark and any "Cancelled" or "Ended" tag. */
export function EventSummary(_props: { event: CampusEvent }): ReactElement | null {
  return null;
}
