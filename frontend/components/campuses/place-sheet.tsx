// PENDING
import type { Place } from '@student-social/contract/common';
import type { ReactElement } from 'react';
/** A chip that names the place ("All campuses" for {}), and opens the searchable sheet of campuses, institutions and towns. */
export function PlaceChip(_props: { value: Place; onChange(place: Place): void }): ReactElement | null {
  return null;
}
