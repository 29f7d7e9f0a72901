import { createPhoneNetworkStatus } from './phone-network-status';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

beforeEach(() => jest.resetAllMocks());

test('turns off reachability polling before any other use', () => {
  createPhoneNetworkStatus();
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(netInfo.fetch).not.toHaveBeenCalled();
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s gives isOffline %s', async (isConnected, expected) => {
  netInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createPhoneNetworkStatus().isOffline()).toBe(expected);
});

test('reports a change to a subscriber', () => {
  const listener = jest.fn();
  createPhoneNetworkStatus().subscribe(listener);
  netInfo.addEventListener.mock.calls[0][0]({ isConnected: false });
  expect(listener).toHaveBeenCalledWith(true);
});
