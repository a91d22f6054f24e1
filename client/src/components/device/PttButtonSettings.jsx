import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../hooks/useServices';
import {BluetoothState, usePttButtonStore} from '../../stores/pttButtonStore';
import {useSettingsStore} from '../../stores/settingsStore';
import Button from '../common/Button';
import SettingsRow from '../settings/SettingsRow';
import SettingsSection from '../settings/SettingsSection';
import ButtonScanRow from './ButtonScanRow';
import PairedButtonRow from './PairedButtonRow';
import {getDeviceName} from './pttButtonText';

const PttButtonSettings = () => {
  const {microphone, pttButton} = useServices();
  const pairedDevice = useSettingsStore(settings => settings.pttButton);
  const discoveredDevices = usePttButtonStore(state => state.discoveredDevices);
  const isAccessDenied = usePttButtonStore(
    state => state.bluetoothState === BluetoothState.DENIED,
  );
  useFocusEffect(useCallback(() => pttButton.stopScan, [pttButton]));

  return (
    <SettingsSection title="Bluetooth talk button">
      {pairedDevice ? (
        <PairedButtonRow device={pairedDevice} />
      ) : (
        <ButtonScanRow />
      )}
      {isAccessDenied && (
        <SettingsRow label="Bluetooth access needed">
          <Button label="Open settings" onPress={microphone.openSettings} />
        </SettingsRow>
      )}
      {isAccessDenied && pairedDevice && (
        <Button
          label="Try again"
          variant="secondary"
          onPress={pttButton.startBluetooth}
        />
      )}
      {discoveredDevices?.map(device => (
        <SettingsRow key={device.id} label={getDeviceName(device)}>
          <Button
            label="Pair"
            accessibilityLabel={`Pair ${getDeviceName(device)}`}
            onPress={() => pttButton.pairDevice(device)}
          />
        </SettingsRow>
      ))}
    </SettingsSection>
  );
};

export default PttButtonSettings;
