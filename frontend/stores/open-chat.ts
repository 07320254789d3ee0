import { create } from 'zustand';

/** The chat that the student is looking at. Its messages raise no notification. */
export const useOpenChatStore = create<{ chatId: string | null }>(() => ({ chatId: null }));
