// PENDING
import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import type { Attachment } from '@/lib/attachment';

export interface Attachments {
  /** Opens the library or camera (asks which, without `from`). Explains a denied permission, being offline or a bad file itself, and then resolves to none. An avatar is cropped square. */
  pick(options: { max: number; video?: boolean; from?: 'library' | 'camera' }): Promise<Attachment[]>;
  /** Uploads those not yet uploaded, and resolves to every path in order. Resolves to null when cancelled. Throws ApiFailure. */
  upload(attachments: Attachment[]): Promise<string[] | null>;
  /** Makes new attachments from media of the student's own, for "Sell again". */
  copy(refs: MediaRef[]): Promise<Attachment[]>;
  /** Deletes the device's copies, once they are sent or removed. */
  discard(attachments: Attachment[]): void;
  cancel(): void;
  /** From 0 to 1 while uploading. */
  progress: number | null;
}

export function useAttachments(_purpose: MediaPurpose): Attachments {
  return {
    pick: async () => [],
    upload: async () => [],
    copy: async () => [],
    discard() {},
    cancel() {},
    progress: null,
  };
}
