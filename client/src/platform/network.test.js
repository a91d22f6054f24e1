import {DeviceEventEmitter, NativeModules} from 'react-native';

// The library's JavaScript runs. Payloads are those of RNCNetInfo.mm and ConnectivityReceiver.java.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => ({
    type: 'cellular',
    isConnected: true,
    details: {isConnectionExpensive: true},
  }),
};
const {createNetwork} = require('./network');

const listener = jest.fn();

beforeAll(async () => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
  createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(60000);
});

test('reports the current state without a reachability request', () => {
  expect(listener).toHaveBeenNthCalledWith(1, {
    isConnected: true,
    type: 'cellular',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  {type: 'wifi', isConnected: true},
  {type: 'none', isConnected: false},
])('reports %j whether or not the internet is reachable', state => {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    ...state,
    isInternetReachable: false,
    isWifiEnabled: true,
    details: {},
  });
  expect(listener).toHaveBeenLastCalledWith(state);
});
