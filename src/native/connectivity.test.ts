import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import {setAppState} from '../../dev/testing/systemEvents';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('axios', () => ({head: jest.fn()}));

const API_URL = 'https://api.example';
const NO_INTERNET_STATE = {isConnected: true, isInternetReachable: false};

const subscribeListener = () => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);
  return listener;
};
const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);

beforeEach(() => {
  axios.head.mockRejectedValue(new Error('Network Error'));
});

it("checks reachability against the server's health route", () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example/health',
    useNativeReachability: false,
  });
});

it('reads the network state again on returning to the foreground', async () => {
  subscribeListener();

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('maps %j to isOnline=%s', async (state, isOnline) => {
  const listener = subscribeListener();

  await emitState(state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('is online when the server answers on a network without internet', async () => {
  const listener = subscribeListener();
  axios.head.mockResolvedValue({status: 204});

  await emitState(NO_INTERNET_STATE);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('ignores a health check that ends after a newer state', async () => {
  const listener = subscribeListener();

  await Promise.all([
    emitState(NO_INTERNET_STATE),
    emitState({isConnected: true, isInternetReachable: true}),
  ]);

  expect(listener.mock.calls).toEqual([[true]]);
});
