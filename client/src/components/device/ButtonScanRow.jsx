import {ActivityIndicator} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {usePttButtonStore} from '../../stores/pttButtonStore';
import {colors} from '../../theme';
import Button from '../common/Button';
import SettingsRow from '../settings/SettingsRow';
import {PROBLEM_BY_BLUETOOTH_STATE} from './pttButtonText';

const describeScan = ({isScanning, discoveredDevices}) => {
  if (discoveredDevices?.length > 0) {
    return 'Choose your button below.';
  }
  if (isScanning) {
    return 'Searching. Press your button to wake it.';
  }
  return discoveredDevices
    ? 'None found. Wake your button and search again.'
    : 'Talk without touching the screen.';
};

const ButtonScanRow = () => {
  const {pttButton} = useServices();
  const isScanning = usePttButtonStore(state => state.isScanning);
  const detail = usePttButtonStore(
    state =>
      PROBLEM_BY_BLUETOOTH_STATE[state.bluetoothState] ?? describeScan(state),
  );

  return (
    <SettingsRow label="No button paired" detail={detail}>
      {isScanning && <ActivityIndicator color={colors.secondaryText} />}
      <Button
        label={isScanning ? 'Cancel' : 'Search'}
        variant="secondary"
        onPress={isScanning ? pttButton.stopScan : pttButton.startScan}
      />
    </SettingsRow>
  );
};

export default ButtonScanRow;
