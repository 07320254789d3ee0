import { create } from 'zustand';

interface ConnectionState {
  deviceOnline: boolean;
  serverAnswers: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ deviceOnline: true, serverAnswers: true }));

export function isOnline({ deviceOnline, serverAnswers }: ConnectionState): boolean {
  return deviceOnline && serverAnswers;
}

export function noteServerAnswers(serverAnswers: boolean): void {
  if (useConnectionStore.getState().serverAnswers !== serverAnswers) useConnectionStore.setState({ serverAnswers });
}
