import {PTT_SERVICE_UUIDS} from '../../domain/pttProfiles';
import {BluetoothState, usePttButtonStore} from '../../stores/pttButtonStore';
import {resetStore} from '../../stores/resetStore';
import {updateSettings, useSettingsStore} from '../../stores/settingsStore';
import {createPttButtonLink} from './pttButtonLink';

const SCAN_DURATION_MS = 15000;

const isBluetoothOn = () =>
  usePttButtonStore.getState().bluetoothState === BluetoothState.ON;

/** Pairs a Bluetooth push-to-talk button, which then acts as a momentary centre button. */
export const createPttButtonService = ({platform, talk, notices}) => {
  const {bluetooth, crashReporter} = platform;
  let link = null;
  /** True from `pairDevice` until the first connection. */
  let isPairing = false;
  let scanTimer = null;
  let unsubscribeBluetooth = null;

  const closeLink = () => {
    link?.close();
    link = null;
  };

  const forgetDevice = () => {
    closeLink();
    updateSettings({pttButton: null});
  };

  // For a button that has worked before, a missing characteristic is a failed service discovery.
  const handleUnsupportedDevice = () => {
    if (isPairing) {
      forgetDevice();
      notices.showNotice({
        title: 'Not a push-to-talk button',
        detail: 'Search again and choose another device.',
        tone: 'error',
      });
    }
  };

  const openLink = () => {
    const {pttButton} = useSettingsStore.getState();
    if (link || !pttButton || !isBluetoothOn()) {
      return;
    }
    link = createPttButtonLink({
      bluetooth,
      deviceId: pttButton.id,
      onConnectionChange: isConnected => {
        isPairing &&= !isConnected;
        usePttButtonStore.setState({isConnected});
      },
      onPressChange: isPressed => {
        talk.setButtonPressed(isPressed);
        usePttButtonStore.setState({isPressed});
      },
      onUnsupported: handleUnsupportedDevice,
    });
  };

  const stopScan = () => {
    if (scanTimer !== null) {
      clearTimeout(scanTimer);
      scanTimer = null;
      bluetooth.stopScan().catch(crashReporter.captureError);
    }
    usePttButtonStore.setState({isScanning: false});
  };

  /** A requested scan waits for the adapter to be on. */
  const runRequestedScan = () => {
    const {isScanning} = usePttButtonStore.getState();
    if (isScanning && scanTimer === null && isBluetoothOn()) {
      scanTimer = setTimeout(stopScan, SCAN_DURATION_MS);
      bluetooth.startScan(PTT_SERVICE_UUIDS).catch(error => {
        crashReporter.captureError(error);
        stopScan();
      });
    }
  };

  const eventHandlers = {
    adapterChanged({isOn}) {
      const wasOn = isBluetoothOn();
      usePttButtonStore.setState({
        bluetoothState: isOn ? BluetoothState.ON : BluetoothState.OFF,
      });
      if (isOn) {
        openLink();
        runRequestedScan();
      } else if (wasOn) {
        // The library may report no disconnection when the adapter is switched off.
        closeLink();
        stopScan();
      }
    },

    discovered({device}) {
      const {isScanning, discoveredDevices} = usePttButtonStore.getState();
      if (!isScanning) {
        return;
      }
      const devicesById = new Map(
        discoveredDevices.map(item => [item.id, item]),
      );
      // The name may arrive in a later advertisement than the first.
      if (!devicesById.get(device.id)?.name) {
        devicesById.set(device.id, device);
        usePttButtonStore.setState({
          discoveredDevices: [...devicesById.values()],
        });
      }
    },
  };

  /** Prompts for the Bluetooth permission unless it has been granted. */
  const startBluetooth = async () => {
    const failedState = await bluetooth.start().then(
      isGranted => (isGranted ? null : BluetoothState.DENIED),
      () => BluetoothState.UNSUPPORTED,
    );
    if (failedState && unsubscribeBluetooth) {
      usePttButtonStore.setState({bluetoothState: failedState});
      stopScan();
    }
  };

  return {
    startBluetooth,
    stopScan,
    forgetDevice,

    startScan() {
      usePttButtonStore.setState({isScanning: true, discoveredDevices: []});
      // Its adapter-state event runs the scan.
      startBluetooth();
    },

    pairDevice({id, name}) {
      stopScan();
      closeLink();
      usePttButtonStore.setState({discoveredDevices: null});
      updateSettings({pttButton: {id, name}});
      isPairing = true;
      openLink();
    },

    start() {
      isPairing = false;
      unsubscribeBluetooth = bluetooth.subscribe(event =>
        eventHandlers[event.type]?.(event),
      );
      if (useSettingsStore.getState().pttButton) {
        startBluetooth();
      }
    },

    stop() {
      unsubscribeBluetooth();
      unsubscribeBluetooth = null;
      stopScan();
      closeLink();
      resetStore(usePttButtonStore);
    },
  };
};
