import {create} from 'zustand';

export const BluetoothState = Object.freeze({
  /** Bluetooth is started only for pairing or a paired button, because starting it prompts. */
  UNKNOWN: 'unknown',
  DENIED: 'denied',
  UNSUPPORTED: 'unsupported',
  OFF: 'off',
  ON: 'on',
});

/** The paired button itself is the `pttButton` setting. */
export const usePttButtonStore = create(() => ({
  bluetoothState: BluetoothState.UNKNOWN,
  isScanning: false,
  /** The `{id, name}` of each device that the last scan found; null before a scan. */
  discoveredDevices: null,
  isConnected: false,
  isPressed: false,
}));
