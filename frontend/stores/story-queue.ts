import type { Place } from '@student-social/contract/common';
import { create } from 'zustand';

/** The stories row as it stood when the viewer was opened from it: whose stories play next, and from where. */
export const useStoryQueue = create<{ authorIds: string[]; place: Place }>(() => ({ authorIds: [], place: {} }));
