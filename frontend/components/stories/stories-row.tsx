// PENDING
import type { Place } from '@student-social/contract/common';
import type { ReactElement } from 'react';
/** The top of Home. Its height never changes. One request. */
export function StoriesRow(_props: { place: Place }): ReactElement | null {
  return null;
}
