import {DeviceEventEmitter, NativeModules} from 'react-native';
import {findPttProfile} from '../domain/pttProfiles';
import {requestBluetoothButtonAccess} from './permissions';

jest.mock('./permissions', () => ({
  requestBluetoothButtonAccess: jest.fn(async () => true),
}));

const ANDROID_ID = 'C4:BE:84:00:00:01';
const IOS_ID = '6f0e1c52-93a1-4c8e-8a55-0d7d1b6a0001';

const createNativeMethod = (getCallbackArguments = () => []) =>
  jest.fn((...args) => args.at(-1)(...getCallbackArguments()));
const createNativeEvent = name => handler =>
  DeviceEventEmitter.addListener(name, handler);

// The library's JavaScript runs. Payloads are those of Peripheral.java and SwiftBleManager.swift.
const nativeModule = {
  start: createNativeMethod(),
  isStarted: createNativeMethod(() => [
    null,
    nativeModule.start.mock.calls.length > 0,
  ]),
  checkState: createNativeMethod(() => {
    DeviceEventEmitter.emit('state', {state: 'on'});
    return ['on'];
  }),
  scan: createNativeMethod(),
  stopScan: createNativeMethod(),
  connect: createNativeMethod(),
  disconnect: createNativeMethod(),
  startNotification: createNativeMethod(),
  retrieveServices: createNativeMethod(() => [
    null,
    {
      id: ANDROID_ID,
      services: [{uuid: '180f'}, {uuid: 'ffe0'}],
      characteristics: [
        {service: '180f', characteristic: '2a19', properties: {Read: 'Read'}},
        {
          service: 'ffe0',
          characteristic: 'ffe1',
          properties: {Notify: 'Notify'},
        },
      ],
    },
  ]),
  onDidUpdateState: createNativeEvent('state'),
  onDiscoverPeripheral: createNativeEvent('discover'),
  onDisconnectPeripheral: createNativeEvent('disconnect'),
  onDidUpdateValueForCharacteristic: createNativeEvent('value'),
};
NativeModules.BleManager = nativeModule;
const bluetooth = require('./bluetooth').createBluetooth();
const listener = jest.fn();
bluetooth.subscribe(listener);

beforeEach(() => jest.clearAllMocks());

test('makes no Bluetooth call without the permission', async () => {
  requestBluetoothButtonAccess.mockResolvedValueOnce(false);
  expect(await bluetooth.start()).toBe(false);
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('starts the library once, and reports the adapter state on every start', async () => {
  expect(await bluetooth.start()).toBe(true);
  await bluetooth.start();
  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  expect(listener.mock.calls.flat()).toEqual(
    Array(2).fill({type: 'adapterChanged', isOn: true}),
  );
});

test.each([
  'off',
  'turning_off',
  'turning_on',
  'resetting',
  'unauthorized',
  'unknown',
  'unsupported',
])('the adapter state %s is not on', state => {
  DeviceEventEmitter.emit('state', {state});
  expect(listener).toHaveBeenCalledWith({type: 'adapterChanged', isOn: false});
});

test.each([
  [
    'discover',
    {
      id: ANDROID_ID,
      name: 'PTT-Z',
      rssi: -60,
      advertising: {isConnectable: true},
    },
    {type: 'discovered', device: {id: ANDROID_ID, name: 'PTT-Z'}},
  ],
  [
    'discover',
    {id: IOS_ID, rssi: -60, advertising: {localName: 'APTT'}},
    {type: 'discovered', device: {id: IOS_ID, name: 'APTT'}},
  ],
  [
    'discover',
    {id: IOS_ID, rssi: -60},
    {type: 'discovered', device: {id: IOS_ID, name: null}},
  ],
  [
    'disconnect',
    {peripheral: ANDROID_ID, status: 8},
    {type: 'disconnected', deviceId: ANDROID_ID},
  ],
  [
    'disconnect',
    {peripheral: IOS_ID, domain: 'CBErrorDomain', code: 6},
    {type: 'disconnected', deviceId: IOS_ID},
  ],
  [
    'value',
    {peripheral: IOS_ID, service: 'ffe0', characteristic: 'ffe1', value: [1]},
    {type: 'value', deviceId: IOS_ID, bytes: [1]},
  ],
])('translates the %s payload %j', (eventName, payload, expectedEvent) => {
  DeviceEventEmitter.emit(eventName, payload);
  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test('scans for the given services until stopped', async () => {
  await bluetooth.startScan(['FFE0']);
  await bluetooth.stopScan();
  expect(nativeModule.scan.mock.lastCall[0]).toMatchObject({
    serviceUUIDs: ['FFE0'],
    seconds: 0,
  });
  expect(nativeModule.stopScan).toHaveBeenCalled();
});

test('connects, subscribes to the button characteristic and disconnects', async () => {
  const {serviceUuid, characteristicUuid} = findPttProfile(
    await bluetooth.connectDevice(ANDROID_ID),
  );
  await bluetooth.startNotifications(
    ANDROID_ID,
    serviceUuid,
    characteristicUuid,
  );
  await bluetooth.disconnectDevice(ANDROID_ID);
  expect(nativeModule.startNotification).toHaveBeenCalledWith(
    ANDROID_ID,
    'FFE0',
    'FFE1',
    expect.any(Function),
  );
  expect(nativeModule.disconnect).toHaveBeenCalledWith(
    ANDROID_ID,
    true,
    expect.any(Function),
  );
});
