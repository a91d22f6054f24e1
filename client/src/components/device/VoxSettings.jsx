import {View} from 'react-native';
import {MAX_VOX_THRESHOLD_DB, MIN_VOX_THRESHOLD_DB} from '../../domain/vox';
import {useServices} from '../../hooks/useServices';
import {useAudioStore} from '../../stores/audioStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {colors} from '../../theme';
import Button from '../common/Button';
import Label from '../common/Label';
import LevelSlider from '../common/LevelSlider';
import SegmentedControl from '../common/SegmentedControl';
import SettingsRow from '../settings/SettingsRow';
import SettingsSection from '../settings/SettingsSection';
import InputMeter from './InputMeter';
import {useArmedKeysHint} from './useArmedKeysHint';

const VOX_OPTIONS = [
  {value: false, label: 'Off'},
  {value: true, label: 'On'},
];

const VoxSettings = () => {
  const {microphone, talk, vox} = useServices();
  const isEnabled = useSettingsStore(settings => settings.vadEnabled);
  const thresholdDb = useSettingsStore(settings => settings.vadThresholdDb);
  const isSuspended = useTalkStore(state => state.isVoxSuspended);
  const isAccessDenied = useAudioStore(
    audio => audio.hasMicrophoneAccess === false,
  );
  const hint = useArmedKeysHint();

  return (
    <SettingsSection title="Voice-activated talk">
      <SettingsRow label="VOX" detail={hint}>
        <SegmentedControl
          label="VOX"
          options={VOX_OPTIONS}
          value={isEnabled}
          onChange={vox.setEnabled}
        />
      </SettingsRow>
      {isAccessDenied && (
        <SettingsRow label="Microphone access needed">
          <Button label="Open settings" onPress={microphone.openSettings} />
        </SettingsRow>
      )}
      {isEnabled && isSuspended && !isAccessDenied && (
        <SettingsRow
          label="VOX paused"
          detail="Your voice opens nothing until you resume.">
          <Button
            label="Resume"
            accessibilityLabel="Resume VOX"
            onPress={talk.resumeVox}
          />
        </SettingsRow>
      )}
      <View>
        <SettingsRow
          label="Threshold"
          detail="Only your voice should turn the meter green.">
          <Label color={colors.secondaryText}>−{-thresholdDb} dB</Label>
        </SettingsRow>
        <InputMeter thresholdDb={thresholdDb} />
        <LevelSlider
          label="VOX threshold"
          value={thresholdDb}
          minimumValue={MIN_VOX_THRESHOLD_DB}
          maximumValue={MAX_VOX_THRESHOLD_DB}
          step={1}
          onValueChange={vox.setThreshold}
        />
      </View>
    </SettingsSection>
  );
};

export default VoxSettings;
