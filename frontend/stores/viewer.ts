import type { MediaRef } from '@student-social/contract/common';
import { create } from 'zustand';
import { onAccountChange } from '@/services/account-storage';

interface ViewerState {
  images: MediaRef[];
  index: number;
  /** The one video in a list that is playing. */
  playing: string | null;
}

export const useViewerStore = create<ViewerState>(() => ({ images: [], index: 0, playing: null }));

/** Opens the full-screen image viewer. */
export function openViewer(images: MediaRef[], index = 0): void {
  useViewerStore.setState({ images, index, playing: null });
}

export function closeViewer(): void {
  useViewerStore.setState({ images: [], index: 0 });
}

onAccountChange({ close: closeViewer });
