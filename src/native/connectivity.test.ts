import NetInfo from '@react-native-community/netinfo';

import {setAppState} from '../../dev/testing/systemEvents';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const API_URL = 'https://api.example';

it("checks reachability against the server's health route", () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example/health',
    useNativeReachability: false,
  });
});

it('reads the network state again on returning to the foreground', async () => {
  createConnectivity(API_URL).subscribe(jest.fn());

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('maps %j to isOnline=%s', (state, isOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handler => handler(state));

  createConnectivity(API_URL).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
