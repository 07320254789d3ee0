// PENDING
import type { MediaRef } from '@student-social/contract/common';

/** A file in a draft. Plain JSON, so that a draft can be stored. */
export interface Attachment {
  key: string;
  kind: MediaRef['kind'];
}

/** Media that a record already has, as part of its edit form. */
export function attachmentFromRef(ref: MediaRef): Attachment {
  return { key: ref.path, kind: ref.kind };
}
