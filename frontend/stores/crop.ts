import type { Size } from '@student-social/contract/media-rules';
import { create } from 'zustand';
import type { Area } from '@/lib/zoom';

export interface CropRequest extends Size {
  uri: string;
  answer(area: Area | null): void;
}

export const useCropStore = create<{ request: CropRequest | null }>(() => ({ request: null }));

/** Lets the student choose a square of a photo. Only the web asks: a phone's picker has its own cropper. */
export function askToCrop(photo: Omit<CropRequest, 'answer'>): Promise<Area | null> {
  return new Promise<Area | null>((answer) => useCropStore.setState({ request: { ...photo, answer } })).finally(() =>
    useCropStore.setState({ request: null }),
  );
}
