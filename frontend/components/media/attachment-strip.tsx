// PENDING
import type { ReactElement } from 'react';
import type { Attachments } from '@/hooks/use-attachments';
import type { Attachment } from '@/lib/attachment';
/** Removable previews. */
export function AttachmentStrip(_props: {
  attachments: Attachment[];
  onRemove(attachment: Attachment): void;
}): ReactElement | null {
  return null;
}
/** One preview that fills its parent. */
export function AttachmentPreview(_props: { attachment: Attachment }): ReactElement | null {
  return null;
}
/** A bar with Cancel, while uploading. */
export function UploadProgress(_props: { uploads: Attachments }): ReactElement | null {
  return null;
}
