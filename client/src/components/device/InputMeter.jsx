import {useFocusEffect} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {MAX_VOX_THRESHOLD_DB, MIN_VOX_THRESHOLD_DB} from '../../domain/vox';
import {useServices} from '../../hooks/useServices';
import {useAudioStore} from '../../stores/audioStore';
import {colors, spacing} from '../../theme';
import LevelMeter from '../common/LevelMeter';

const RANGE_DB = MAX_VOX_THRESHOLD_DB - MIN_VOX_THRESHOLD_DB;
const SEGMENT_DB = 2;

const selectLevelDb = ({inputLevelDb}) =>
  Math.min(
    MAX_VOX_THRESHOLD_DB,
    Math.max(MIN_VOX_THRESHOLD_DB, Math.round(inputLevelDb)),
  );

/** The microphone level, on the same scale as the threshold slider below it. */
const InputMeter = ({thresholdDb}) => {
  const {vox} = useServices();
  const levelDb = useAudioStore(selectLevelDb);
  const isAboveThreshold = useAudioStore(
    audio => audio.inputLevelDb > thresholdDb,
  );
  useFocusEffect(vox.observeInputLevel);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={MIN_VOX_THRESHOLD_DB}
      aria-valuemax={MAX_VOX_THRESHOLD_DB}
      aria-valuenow={levelDb}
      style={styles.meter}>
      <LevelMeter
        level={(levelDb - MIN_VOX_THRESHOLD_DB) / RANGE_DB}
        segmentCount={RANGE_DB / SEGMENT_DB}
        color={isAboveThreshold ? colors.green : colors.secondaryText}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {marginTop: spacing.sm},
});

export default InputMeter;
