import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { isOnline, useConnectionStore } from '@/stores/connection';
import { request } from './http';
import { syncSession } from './session';

const PROBE_EVERY_MS = 3000;

let probing = false;

/** Any answer marks the server as reachable again. */
async function probeServer(): Promise<void> {
  const { deviceOnline, serverAnswers } = useConnectionStore.getState();
  if (probing || !deviceOnline || serverAnswers) return;
  probing = true;
  await request('GET /health').catch(() => undefined);
  probing = false;
  setTimeout(() => void probeServer(), PROBE_EVERY_MS);
}

function noteNetwork({ isConnected }: NetworkState): void {
  useConnectionStore.setState({ deviceOnline: isConnected !== false });
}

function readNetwork(): void {
  void getNetworkStateAsync().then(noteNetwork);
}

/** Keeps the offline state true, and pauses and resumes reads with it. */
export function watchConnectivity(): void {
  // Replaces react-query's own listener, which knows nothing of an unreachable server.
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state, before) => {
      setOnline(isOnline(state));
      if (state.deviceOnline && !before.deviceOnline) void probeServer();
      else if (!state.serverAnswers && before.serverAnswers) setTimeout(() => void probeServer(), PROBE_EVERY_MS);
      if (isOnline(state) && !isOnline(before)) void syncSession();
    }),
  );
  addNetworkStateListener(noteNetwork);
  readNetwork();
  // After a sleep, Android's last event may wrongly say "no network": https://github.com/expo/expo/issues/47846
  setInterval(() => useConnectionStore.getState().deviceOnline || readNetwork(), PROBE_EVERY_MS);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
