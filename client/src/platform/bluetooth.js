import BleManager, {BleScanMode, BleState} from 'react-native-ble-manager';
import {requestBluetoothButtonAccess} from './permissions';
import {combineSubscriptions} from './subscriptions';

export function createBluetooth() {
  return {
    async start() {
      if (!(await requestBluetoothButtonAccess())) {
        return false;
      }
      // On iOS a second start() replaces the central manager and drops its connections.
      if (!(await BleManager.isStarted())) {
        await BleManager.start({showAlert: false});
      }
      // Emits the current state through onDidUpdateState.
      await BleManager.checkState();
      return true;
    },

    /** On Android this never settles while the adapter is off. */
    startScan: serviceUuids =>
      BleManager.scan({
        serviceUUIDs: serviceUuids,
        scanMode: BleScanMode.LowLatency,
      }),

    stopScan: () => BleManager.stopScan(),

    /** For a device out of range, Android rejects after a timeout and iOS waits indefinitely. */
    async connectDevice(deviceId) {
      await BleManager.connect(deviceId);
      const {characteristics = []} =
        await BleManager.retrieveServices(deviceId);
      return characteristics.map(({service, characteristic}) => ({
        serviceUuid: service,
        characteristicUuid: characteristic,
      }));
    },

    startNotifications: (deviceId, serviceUuid, characteristicUuid) =>
      BleManager.startNotification(deviceId, serviceUuid, characteristicUuid),

    disconnectDevice: deviceId => BleManager.disconnect(deviceId),

    subscribe: listener =>
      combineSubscriptions([
        BleManager.onDidUpdateState(({state}) =>
          listener({type: 'adapterChanged', isOn: state === BleState.On}),
        ),
        BleManager.onDiscoverPeripheral(({id, name, advertising}) =>
          listener({
            type: 'discovered',
            device: {id, name: name || advertising?.localName || null},
          }),
        ),
        BleManager.onDisconnectPeripheral(({peripheral}) =>
          listener({type: 'disconnected', deviceId: peripheral}),
        ),
        BleManager.onDidUpdateValueForCharacteristic(({peripheral, value}) =>
          listener({type: 'value', deviceId: peripheral, bytes: value}),
        ),
      ]),
  };
}
