import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import { useRef, useState } from 'react';
import type { Attachment } from '@/lib/attachment';
import { onAccountChange } from '@/services/account-storage';
import { chooseAttachments, type Choice } from '@/services/choose-attachments';
import { publishDraft, type Publication } from '@/services/publish-draft';
import { copyImages, discardAttachments, uploadAll } from '@/services/uploads';

export interface Attachments {
  /**
   * Opens the library or camera (a phone asks which, without `from`). Explains a denied permission, being offline or
   * a bad file itself, and then resolves to none. An avatar is cropped square.
   */
  pick(options: Choice): Promise<Attachment[]>;
  /** Uploads those not yet uploaded, and resolves to every path in order. Resolves to null when cancelled. Throws ApiFailure. */
  upload(attachments: Attachment[]): Promise<string[] | null>;
  /** The same, and then creates the record that shows them. */
  publish<Made>(publication: Publication<Made>): Promise<Made | null>;
  /** Makes new attachments from photos of the student's own, for "Sell again". Throws ApiFailure. */
  copy(refs: MediaRef[]): Promise<Attachment[]>;
  /** Deletes the device's copies, once they are sent or removed. */
  discard(attachments: Attachment[]): void;
  cancel(): void;
  /** From 0 to 1 while uploading. */
  progress: number | null;
}

/** An upload outlives its screen. It must not outlive the session, or its draft would go out as the next student's. */
const underWay = new Set<AbortController>();
onAccountChange({ close: () => underWay.forEach((run) => run.abort()) });

export function useAttachments(purpose: MediaPurpose): Attachments {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(undefined);

  async function upload(attachments: Attachment[]): Promise<string[] | null> {
    if (attachments.length === 0) return [];
    const run = new AbortController();
    running.current = run;
    const show = (fraction: number | null): void => {
      if (running.current === run) setProgress(fraction);
    };
    show(0);
    underWay.add(run);
    return uploadAll(attachments, { purpose, signal: run.signal, onProgress: show }).finally(() => {
      underWay.delete(run);
      show(null);
    });
  }

  function cancel(): void {
    running.current?.abort();
    running.current = undefined;
    setProgress(null);
  }

  return {
    pick: (choice) => chooseAttachments(purpose, choice),
    upload,
    publish: (publication) => publishDraft(publication, upload),
    copy: copyImages,
    discard: discardAttachments,
    cancel,
    progress,
  };
}
