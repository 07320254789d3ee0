import type Ionicons from '@expo/vector-icons/Ionicons';
import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; run: () => void };
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface MenuAction {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  danger?: boolean;
  run: () => void;
}

interface Overlays {
  toast: Toast | null;
  /** The page's host, then one for each open modal. The last is in front, and draws the toast. */
  toastHosts: string[];
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  menu: { title: string; actions: MenuAction[]; onCancel?: () => void } | null;
}

export const useOverlayStore = create<Overlays>(() => ({ toast: null, toastHosts: [], question: null, menu: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useOverlayStore.setState({ toast: { message, action } });
}

/** Asks in a dialog. Resolves to false when it is dismissed. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((answer) => {
    useOverlayStore.getState().question?.answer(false);
    useOverlayStore.setState({ question: { ...question, answer } });
  });
}

/** Opens a sheet of actions. Entries that are `false` are left out. */
export function showMenu(title: string, actions: (MenuAction | false)[], onCancel?: () => void): void {
  useOverlayStore.setState({ menu: { title, actions: actions.filter((action) => action !== false), onCancel } });
}
