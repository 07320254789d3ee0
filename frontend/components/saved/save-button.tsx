// PENDING
import type { SavedType } from '@student-social/contract/enums';
import type { ReactElement } from 'react';
/** The save mark, named "Save" or "Unsave". */
export function SaveButton(_props: {
  targetType: SavedType;
  target: { id: string; saved: boolean };
}): ReactElement | null {
  return null;
}
