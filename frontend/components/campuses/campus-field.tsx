// PENDING
import type { ReactElement } from 'react';
/** A form field labelled "Campus" that opens a searchable list of campuses. Works before there is a profile. */
export function CampusField(_props: {
  value: string | undefined;
  onChange(campusId: string): void;
  error?: string;
}): ReactElement | null {
  return null;
}
