import {
  advanceTime,
  startDeviceService,
} from '../../../testing/deviceServiceHarness';
import {usePttButtonStore} from '../../stores/pttButtonStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {createPttButtonService} from './pttButtonService';

const BUTTON = {id: 'button', name: 'PTT-Z'};
const CHARACTERISTICS = [{serviceUuid: 'ffe0', characteristicUuid: 'ffe1'}];

let harness;
let bluetooth;

const getButtonState = () => usePttButtonStore.getState();
const getPairedButton = () => useSettingsStore.getState().pttButton;

const emitEvent = (event, elapsedMs) => {
  bluetooth.emitEvent(event);
  return advanceTime(elapsedMs);
};
const setAdapterOn = (isOn, elapsedMs) =>
  emitEvent({type: 'adapterChanged', isOn}, elapsedMs);
const sendValue = (value, elapsedMs, deviceId = BUTTON.id) =>
  emitEvent({type: 'value', deviceId, bytes: [value]}, elapsedMs);

const startService = async settings => {
  harness = await startDeviceService(createPttButtonService, {settings});
  bluetooth = harness.platform.bluetooth;
  bluetooth.connectDevice.mockResolvedValue(CHARACTERISTICS);
};

describe('without a paired button', () => {
  beforeEach(() => startService({}));

  test('Bluetooth starts with the first scan, which waits for the adapter and ends by itself', async () => {
    expect(bluetooth.start).not.toHaveBeenCalled();
    harness.service.startScan();
    await setAdapterOn(false);
    expect(bluetooth.startScan).not.toHaveBeenCalled();

    await setAdapterOn(true, 15000);
    expect(bluetooth.startScan).toHaveBeenCalledTimes(1);
    expect(bluetooth.stopScan).toHaveBeenCalledTimes(1);
    expect(getButtonState()).toMatchObject({
      isScanning: false,
      discoveredDevices: [],
    });
  });

  test('a discovered device is listed once, and connected only when the user pairs it', async () => {
    harness.service.startScan();
    await setAdapterOn(true);
    for (const name of [null, BUTTON.name, null]) {
      await emitEvent({type: 'discovered', device: {...BUTTON, name}});
    }
    expect(getButtonState().discoveredDevices).toEqual([BUTTON]);
    expect(bluetooth.connectDevice).not.toHaveBeenCalled();

    harness.service.pairDevice(BUTTON);
    await advanceTime();
    expect(getPairedButton()).toEqual(BUTTON);
    expect(getButtonState()).toMatchObject({
      isConnected: true,
      isScanning: false,
    });
  });

  test('a device without a button profile is refused with a notice', async () => {
    bluetooth.connectDevice.mockResolvedValue([]);
    await setAdapterOn(true);
    harness.service.pairDevice(BUTTON);
    await advanceTime(5000);
    expect(getPairedButton()).toBeNull();
    expect(bluetooth.connectDevice).toHaveBeenCalledTimes(1);
    expect(harness.notices.showNotice).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['denied', async () => false],
    ['unsupported', () => Promise.reject('No bluetooth support')],
  ])('a scan ends if Bluetooth is %s', async (bluetoothState, start) => {
    bluetooth.start.mockImplementation(start);
    harness.service.startScan();
    await advanceTime();
    expect(getButtonState()).toMatchObject({bluetoothState, isScanning: false});
  });
});

describe('with a remembered button', () => {
  beforeEach(async () => {
    await startService({pttButton: BUTTON});
    await setAdapterOn(true, 500);
  });

  test('a press opens talk after 50 ms, and a quick release never latches', async () => {
    await sendValue(1, 49);
    expect(harness.isMicrophoneOpen()).toBe(false);
    await advanceTime(1);
    expect(harness.isMicrophoneOpen()).toBe(true);
    await sendValue(0);
    expect(harness.isMicrophoneOpen()).toBe(false);
  });

  test("a shorter press and another device's press are ignored", async () => {
    await sendValue(1, 49);
    await sendValue(0);
    await sendValue(1, 1000, 'other');
    expect(harness.isMicrophoneOpen()).toBe(false);
  });

  test.each([
    [
      'a disconnection',
      () => emitEvent({type: 'disconnected', deviceId: BUTTON.id}),
    ],
    ['switching the adapter off', () => setAdapterOn(false)],
    ['forgetting the button', () => harness.service.forgetDevice()],
    ['signing out', () => harness.stopService()],
  ])('%s releases a press', async (_name, endConnection) => {
    await sendValue(1, 50);
    await endConnection();
    expect(harness.isMicrophoneOpen()).toBe(false);
    expect(getButtonState().isConnected).toBe(false);
  });

  test('after an adapter toggle it reconnects and ignores presses for 500 ms', async () => {
    await setAdapterOn(false);
    await setAdapterOn(true, 499);
    await sendValue(1, 1000);
    expect(harness.isMicrophoneOpen()).toBe(false);
    await sendValue(1, 50);
    expect(harness.isMicrophoneOpen()).toBe(true);
  });

  test('the ignore window starts only when the subscription completes', async () => {
    bluetooth.startNotifications.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 2000)),
    );
    await setAdapterOn(false);
    await setAdapterOn(true, 1000);
    await sendValue(1, 1400);
    await sendValue(1, 1000);
    expect(harness.isMicrophoneOpen()).toBe(false);
  });

  test('it retries through a failed connection and a failed service discovery', async () => {
    bluetooth.connectDevice
      .mockRejectedValueOnce('Device disconnected')
      .mockResolvedValueOnce([]);
    await emitEvent({type: 'disconnected', deviceId: BUTTON.id}, 3000);
    expect(getPairedButton()).toEqual(BUTTON);
    expect(getButtonState().isConnected).toBe(true);
  });

  test('a button held through a safety closure must be pressed again', async () => {
    await sendValue(1, 50);
    harness.setOnline(false);
    harness.setOnline(true);
    await sendValue(1, 1000);
    expect(harness.isMicrophoneOpen()).toBe(false);
    await sendValue(0);
    await sendValue(1, 50);
    expect(harness.isMicrophoneOpen()).toBe(true);
  });
});
