import { addNetworkStateListener } from 'expo-network';
import { useConnectionStore } from '@/stores/connection';
import { watchConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));
jest.mock('./session', () => ({ syncSession: jest.fn() }));
jest.useFakeTimers();

test('a last event that wrongly says "no network" does not keep the app offline', async () => {
  watchConnectivity();
  await jest.advanceTimersByTimeAsync(0);

  addNetworkStateListener.mock.calls[0][0]({ isConnected: false });
  expect(useConnectionStore.getState().deviceOnline).toBe(false);

  await jest.runOnlyPendingTimersAsync();
  expect(useConnectionStore.getState().deviceOnline).toBe(true);
});
