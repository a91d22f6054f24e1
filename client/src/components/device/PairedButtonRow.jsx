import {useServices} from '../../hooks/useServices';
import {usePttButtonStore} from '../../stores/pttButtonStore';
import {colors} from '../../theme';
import Button from '../common/Button';
import StatusDot from '../common/StatusDot';
import SettingsRow from '../settings/SettingsRow';
import {PROBLEM_BY_BLUETOOTH_STATE, getDeviceName} from './pttButtonText';
import {useArmedKeysHint} from './useArmedKeysHint';

const PairedButtonRow = ({device}) => {
  const {pttButton} = useServices();
  const {bluetoothState, isConnected, isPressed} = usePttButtonStore();
  const hint = useArmedKeysHint();
  const detail = isConnected
    ? `${isPressed ? 'Pressed' : 'Connected'}\n${hint}`
    : (PROBLEM_BY_BLUETOOTH_STATE[bluetoothState] ??
      'Connecting. Press the button to wake it.');

  return (
    <SettingsRow label={getDeviceName(device)} detail={detail}>
      <StatusDot color={isConnected ? colors.green : colors.amber} />
      <Button
        label="Forget"
        variant="secondary"
        onPress={pttButton.forgetDevice}
      />
    </SettingsRow>
  );
};

export default PairedButtonRow;
