import {createEventChannel} from './eventChannel';

const BUTTON = {id: 'C4:0E:D1:A1:00:01', name: 'PTT-Z'};
const CHARACTERISTIC = {serviceUuid: 'FFE0', characteristicUuid: 'FFE1'};
const DISCOVERY_DELAY_MS = 300;

/** An adapter with one push-to-talk button in range, which sends 1 on press and 0 on release. */
export const createBluetooth = hardware => {
  const {emitEvent, subscribe} = createEventChannel();
  let isNotifying = false;
  let discoveryTimer;

  const assertAdapterOn = () => {
    if (!hardware.getState().isBluetoothOn) {
      throw new Error('Bluetooth adapter is off');
    }
  };

  // Like Android, it reports no disconnection when the adapter is switched off.
  hardware.subscribe(
    state => state.isBluetoothOn,
    isOn => {
      isNotifying = false;
      clearTimeout(discoveryTimer);
      emitEvent({type: 'adapterChanged', isOn});
    },
  );
  hardware.subscribe(
    state => state.isButtonPressed,
    isPressed => {
      if (isNotifying) {
        emitEvent({
          type: 'value',
          deviceId: BUTTON.id,
          bytes: [Number(isPressed)],
        });
      }
    },
  );

  return {
    subscribe,
    start: async () => {
      emitEvent({
        type: 'adapterChanged',
        isOn: hardware.getState().isBluetoothOn,
      });
      return true;
    },
    startScan: async () => {
      assertAdapterOn();
      discoveryTimer = setTimeout(emitEvent, DISCOVERY_DELAY_MS, {
        type: 'discovered',
        device: BUTTON,
      });
    },
    stopScan: async () => clearTimeout(discoveryTimer),
    connectDevice: async () => {
      assertAdapterOn();
      return [CHARACTERISTIC];
    },
    startNotifications: async () => {
      assertAdapterOn();
      isNotifying = true;
    },
    disconnectDevice: async deviceId => {
      isNotifying = false;
      emitEvent({type: 'disconnected', deviceId});
    },
  };
};
