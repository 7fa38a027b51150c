import { addNetworkStateListener } from 'expo-network';

import { watchWakeSignals } from '@/services/sync/wake-signals.adapter';

test('a change of connection starts a sync, and a repeated report of the same one does not', () => {
  const wake = jest.fn();
  watchWakeSignals(wake);
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  const wakesAfter = (isConnected: boolean, isInternetReachable: boolean) => {
    report({ isConnected, isInternetReachable });
    return wake.mock.calls.length;
  };
  expect(wakesAfter(true, false)).toBe(1);
  expect(wakesAfter(true, false)).toBe(1);
  expect(wakesAfter(true, true)).toBe(2);
  expect(wakesAfter(false, false)).toBe(3);
});
