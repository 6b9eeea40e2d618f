import NetInfo from '@react-native-community/netinfo';
import { onReconnect } from '.';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('only a return from offline counts as reconnecting, and the probe is off from the start', () => {
  const { configure, addEventListener } = jest.mocked(NetInfo);
  const reconnected = jest.fn();
  onReconnect(reconnected);
  for (const isConnected of [null, true, true, false, false, true, true]) {
    addEventListener.mock.calls[0][0]({ isConnected } as never);
  }

  expect(reconnected).toHaveBeenCalledTimes(1);
  expect(configure.mock.calls[0][0].reachabilityShouldRun!()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});
