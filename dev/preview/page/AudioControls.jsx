import {mdiVolumeHigh, mdiVolumeOff} from '@mdi/js';
import {useStore} from 'zustand';
import OptionGroup from './OptionGroup';
import OutputMeter from './OutputMeter';
import {updateDevice} from './previewStore';
import Switch from './Switch';

const INPUT_OPTIONS = [
  {value: 'tone', label: 'Tone', description: 'Each device has its own pitch'},
  {value: 'microphone', label: 'Microphone', description: 'Use headphones'},
  {value: 'silence', label: 'Silence'},
];

const AudioControls = ({phone, device}) => {
  const input = useStore(phone.hardware, state => state.input);
  const {captureErrorMessage} = useStore(phone.indicators);
  return (
    <>
      <fieldset>
        <legend>What this device hears</legend>
        <OutputMeter readPeak={phone.audioGraph.readOutputPeak} />
        <Switch
          label="Play on this computer"
          icon={device.isSpeakerMuted ? mdiVolumeOff : mdiVolumeHigh}
          isOn={!device.isSpeakerMuted}
          onChange={isOn => updateDevice(device.id, {isSpeakerMuted: !isOn})}
        />
      </fieldset>
      <OptionGroup
        label="Voice"
        options={INPUT_OPTIONS}
        value={input}
        onChange={value => phone.hardware.setState({input: value})}
      />
      {captureErrorMessage && (
        <p role="alert">Could not use the microphone: {captureErrorMessage}</p>
      )}
    </>
  );
};

export default AudioControls;
