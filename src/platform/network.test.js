import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test("NetInfo's reachability requests are switched off", () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s gives isOnline=%s', async (isConnected, expectedIsOnline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });
  expect(await createNetwork().isOnline()).toBe(expectedIsOnline);
});
