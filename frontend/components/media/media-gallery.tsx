// PENDING
import type { MediaRef } from '@student-social/contract/common';
import type { ReactElement } from 'react';
/** 1 to 4 images or one video, as wide as its parent, holding its height before it loads. A tap opens the viewer or plays. */
export function MediaGallery(_props: { media: MediaRef[] }): ReactElement | null {
  return null;
}
