import {mdiBluetooth, mdiGestureTapButton, mdiLock, mdiPhone} from '@mdi/js';
import {useStore} from 'zustand';
import Icon from './Icon';
import MicrophoneAccessSwitch from './MicrophoneAccessSwitch';
import OptionGroup from './OptionGroup';
import Switch from './Switch';

const HEADSET_OPTIONS = [
  {value: null, label: 'None'},
  {value: 'wired', label: 'Wired'},
  {value: 'bluetooth', label: 'Bluetooth'},
];

const NETWORK_OPTIONS = [
  {value: 'connected', label: 'On'},
  {value: 'disconnected', label: 'Off', description: 'The phone tells the app'},
  {
    value: 'silentLoss',
    label: 'Silent loss',
    description: 'Traffic stops while the phone still reports a network',
  },
];

const SWITCHES = [
  {field: 'isLocked', label: 'Lock screen', icon: mdiLock},
  {field: 'hasPhoneCall', label: 'Phone call', icon: mdiPhone},
  {field: 'isBluetoothOn', label: 'Bluetooth', icon: mdiBluetooth},
];

const PhoneControls = ({phone: {hardware}}) => {
  const state = useStore(hardware);
  const pressButton = () => hardware.setState({isButtonPressed: true});
  const releaseButton = () => hardware.setState({isButtonPressed: false});
  return (
    <>
      <OptionGroup
        label="Headset"
        options={HEADSET_OPTIONS}
        value={state.headset}
        onChange={headset => hardware.setState({headset})}
      />
      <OptionGroup
        label="Network"
        options={NETWORK_OPTIONS}
        value={state.network}
        onChange={network => hardware.setState({network})}
      />
      <fieldset>
        <legend>Phone</legend>
        <MicrophoneAccessSwitch hardware={hardware} />
        {SWITCHES.map(({field, label, icon}) => (
          <Switch
            key={field}
            label={label}
            icon={icon}
            isOn={state[field]}
            onChange={isOn => hardware.setState({[field]: isOn})}
          />
        ))}
      </fieldset>
      <button
        className="button"
        aria-pressed={state.isButtonPressed}
        title="Pair PTT-Z in the app's Settings first"
        onPointerDown={pressButton}
        onPointerUp={releaseButton}
        onPointerLeave={releaseButton}
        onKeyDown={event => event.key === ' ' && pressButton()}
        onKeyUp={releaseButton}
        onBlur={releaseButton}>
        <Icon path={mdiGestureTapButton} />
        Hold Bluetooth button
      </button>
    </>
  );
};

export default PhoneControls;
