import {BluetoothState} from '../../stores/pttButtonStore';

const ID_SUFFIX_LENGTH = 4;

export const PROBLEM_BY_BLUETOOTH_STATE = {
  [BluetoothState.OFF]: 'Bluetooth is off',
  [BluetoothState.DENIED]: 'Bluetooth is not allowed',
  [BluetoothState.UNSUPPORTED]: 'Bluetooth is not available',
};

/** Includes the end of the id, because a crew's buttons all advertise the same name. */
export const getDeviceName = ({id, name}) => {
  const idSuffix = id.replace(/\W/g, '').slice(-ID_SUFFIX_LENGTH);
  return `${name ?? 'Unnamed device'} (${idSuffix.toUpperCase()})`;
};
