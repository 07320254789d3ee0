// PENDING
import type { MediaRef } from '@student-social/contract/common';
/** Opens the full-screen image viewer. */
export function openViewer(_images: MediaRef[], _index = 0): void {}
