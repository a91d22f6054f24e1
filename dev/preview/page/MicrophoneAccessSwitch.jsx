import {mdiMicrophoneSettings} from '@mdi/js';
import {useStore} from 'zustand';
import Switch from './Switch';

const MicrophoneAccessSwitch = ({hardware}) => (
  <Switch
    label="Microphone access"
    icon={mdiMicrophoneSettings}
    isOn={useStore(hardware, state => state.hasMicrophoneAccess)}
    onChange={hasMicrophoneAccess => hardware.setState({hasMicrophoneAccess})}
  />
);

export default MicrophoneAccessSwitch;
