// PENDING
import type { ReactElement } from 'react';
/** The students of a campus, as a paged list that fills its parent. */
export function CampusStudents(_props: { campusId: string }): ReactElement | null {
  return null;
}
